const FULL_TERM_WEEKS = 40;

const OTHER_SIDE_OF_BIRTH = { pregnancy: 0.3, baby: 0.55, mother: 0.45 };
const FAR_OUTSIDE_AGES = 0.5;
const DAYS_TO_HALFWAY = 45;

const CHILD_WORDS = /\b(he|hes|him|his|she|shes|her|baby|babys|newborn|toddler|son|daughter)\b/;
const OWN_WORDS = /\b(i|im|ive|my|me|myself)\b/;
const PREGNANCY_WORDS = /\b(pregnant|pregnancy|trimester|expecting)\b/;

const SUBJECT_FIT = {
  child: { pregnancy: 0.9, baby: 1, mother: 0.7 },
  parent: { pregnancy: 1, baby: 0.85, mother: 1.1 },
  unclear: { pregnancy: 1, baby: 1, mother: 1 },
};

const subjectOf = (sentence) => {
  const namesChild = CHILD_WORDS.test(sentence);
  if (namesChild === OWN_WORDS.test(sentence)) return 'unclear';
  return namesChild ? 'child' : 'parent';
};

const ageFit = ({ ageFromDays, ageToDays }, days) => {
  const daysOutside = Math.max(0, ageFromDays - days, days - ageToDays);
  const nearness = DAYS_TO_HALFWAY / (DAYS_TO_HALFWAY + daysOutside);
  return FAR_OUTSIDE_AGES + (1 - FAR_OUTSIDE_AGES) * nearness;
};

const stageFit = (guide, { ageDays, pregnancyWeek, namesPregnancy }) => {
  if (ageDays == null && pregnancyWeek == null) return 1;

  if (guide.stage === 'pregnancy') {
    if (pregnancyWeek != null) return ageFit(guide, (pregnancyWeek - FULL_TERM_WEEKS) * 7);
    return namesPregnancy ? 0.8 : OTHER_SIDE_OF_BIRTH.pregnancy;
  }
  if (pregnancyWeek == null || ageDays > 0) return ageFit(guide, ageDays);
  return OTHER_SIDE_OF_BIRTH[guide.stage] * ageFit(guide, 0);
};

/**
 * How likely each guide is before its words are compared, from the family's stage and whom the
 * question is about. It is never zero, since parents also read ahead and look back.
 */
export const priorFor = (words, { ageDays, pregnancyWeek }) => {
  const sentence = words.join(' ');
  const subjectFit = SUBJECT_FIT[subjectOf(sentence)];
  const stage = { ageDays, pregnancyWeek, namesPregnancy: PREGNANCY_WORDS.test(sentence) };

  return (guide) => subjectFit[guide.stage] * stageFit(guide, stage);
};
