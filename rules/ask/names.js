import { everydayWordsIn, isRole, readsAsName, wordsOf } from './nameWords.js';

const indexByName = ({ children, members, contacts }) => {
  // Later entries win, so a name that a child shares with a contact is the child's.
  const people = [
    ...contacts.map(({ id, label }) => ({ id, name: label, relation: 'contact' })),
    ...members.map(({ id, displayName }) => ({ id, name: displayName, relation: 'member' })),
    ...children.map(({ id, name }) => ({ id, name, relation: 'child' })),
  ];
  return new Map(
    people.flatMap((person) =>
      wordsOf(person.name)
        .filter(({ key }) => key.length > 1 && !isRole(key))
        .flatMap(({ spellings }) => spellings.map((spelling) => [spelling, person])),
    ),
  );
};

/** The name that a word spells, also as "Milas" for "Mila's". */
const lookUp = ({ spellings, isPossessive }, byName) => {
  const exact = spellings.find((spelling) => byName.has(spelling));
  const stems = spellings.map((spelling) => spelling.replace(/s$/, ''));
  const name = exact ?? stems.find((stem) => byName.has(stem));
  return name && { name, person: byName.get(name), isPossessive: isPossessive || !exact };
};

const continues = (name, word) =>
  name?.end === word.start - word.gap.length && !name.isPossessive && /^[ -]+$/.test(word.gap);

/**
 * Gives `findNames(text, {children, members, contacts})`: where a text names one of them.
 * The guides tell it which names are everyday words too. Those count only where they read as a name.
 */
export const createNameFinder = (guides) => {
  let everydayWords;

  return (text, people) => {
    everydayWords ??= everydayWordsIn(guides);
    const byName = indexByName(people);
    const words = wordsOf(text);
    const names = [];

    for (const [position, word] of words.entries()) {
      const match = lookUp(word, byName);
      if (!match) continue;

      const { person, isPossessive } = match;
      const before = words[position - 1]?.key ?? '';
      const [after] = text
        .slice(word.end, word.end + 30)
        .trim()
        .split(/\s/);
      const isEveryday = everydayWords.has(word.key) || everydayWords.has(match.name);
      const last = names.at(-1);

      if (continues(last, word) && (last.person === person || !isEveryday)) {
        Object.assign(last, { end: word.end, isPossessive });
      } else if (!isEveryday || readsAsName(word, before, after)) {
        const followsRole = isRole(before) && (word.gap === ' ' || before === 'dr');
        names.push({ person, start: word.start, end: word.end, isPossessive, followsRole });
      }
    }
    return names;
  };
};

const standInFor = ({ id, relation }, { childId, userId }) => {
  if (relation === 'child') return !childId || id === childId ? 'my baby' : 'my other child';
  if (relation === 'member') return id === userId ? 'the parent' : 'my partner';
  return 'someone';
};

/** Puts who someone is to the asker in place of each name. `childId` is the child asked about. */
export const replaceNames = (text, names, asker) =>
  names.reduceRight((rest, { person, start, end, isPossessive, followsRole }) => {
    const lead = rest.slice(0, start);
    const who = followsRole ? lead.trimEnd() : lead + standInFor(person, asker);
    return `${who}${isPossessive ? "'s" : ''}${rest.slice(end)}`;
  }, text);
