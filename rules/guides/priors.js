import { PREGNANCY_DAYS } from '../children/index.js';

const OTHER_SIDE_OF_BIRTH = { pregnancy: 0.25, baby: 0.35, mother: 0.3 };
const FAR_OUTSIDE_AGES = 0.3;
// For a guide to a later age whose title the question names: asking ahead is common.
const NAMED_AHEAD = 0.8;
const DAYS_TO_HALFWAY = 21;

const SUBJECT_FIT = {
  child: { pregnancy: 0.9, baby: 1, mother: 0.7 },
  parent: { pregnancy: 1, baby: 0.9, mother: 1.1 },
  unclear: { pregnancy: 1, baby: 1, mother: 1 },
};

const subjectOf = ({ namesChild, namesSelf }) => {
  if (namesChild === namesSelf) return 'unclear';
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
    if (pregnancyWeek != null) return ageFit(guide, pregnancyWeek * 7 - PREGNANCY_DAYS);
    return namesPregnancy ? 0.8 : OTHER_SIDE_OF_BIRTH.pregnancy;
  }
  if (pregnancyWeek == null || ageDays > 0) return ageFit(guide, ageDays);
  return OTHER_SIDE_OF_BIRTH[guide.stage] * ageFit(guide, 0);
};

/**
 * How likely each guide is before its words are compared, from the family's stage and whom the
 * question is about. It is never zero, since parents also read ahead and look back.
 */
export const priorFor = (question, { ageDays, pregnancyWeek }) => {
  const subjectFit = SUBJECT_FIT[subjectOf(question)];
  const stage = { ageDays, pregnancyWeek, namesPregnancy: question.namesPregnancy };

  const isAsked = (topic) => topic.every((term) => question.terms.includes(term));

  return (guide, topics) => {
    const readsAhead =
      guide.stage === 'baby' && (ageDays ?? 0) < guide.ageFromDays && topics.some(isAsked);
    return subjectFit[guide.stage] * Math.max(stageFit(guide, stage), readsAhead ? NAMED_AHEAD : 0);
  };
};
