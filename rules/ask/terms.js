/**
 * Turns a list of terms with commas between into a test for whole words, whatever their case and
 * apostrophes. A term is a regular expression in which `*` stands for the rest of a word, and `..`
 * for a few words of the same sentence.
 */
export const anyOf = (list) => {
  const terms = list
    .split(/,\s/)
    .map((term) => term.trim().replace(/\s+/g, ' ').replaceAll('| ', '|'))
    .map((term) => term.replaceAll('*', '[a-zäöüß]{0,20}'))
    .map((term) => term.replaceAll(' .. ', ',? (?:[^\\s.!?]{1,30} ){0,5}'));
  const pattern = new RegExp(`(?:^|[^a-zäöüß])(?:${terms.join('|')})(?![a-zäöüß])`);

  return (text) => pattern.test(text.toLowerCase().replace(/['’]/g, '').replace(/\s+/g, ' '));
};
