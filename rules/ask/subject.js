// Whom a question is about. The selected child is only a hint: nobody switches child before asking.
import { isBorn, stageOn } from '../children/index.js';
import { findWarning } from '../warnings/index.js';
import { anyOf } from './terms.js';

const speaksOfAChild = anyOf('he, hes, him, his, she, shes, her, toddler, son, daughter');

const findPregnancy = (children) => children.find((child) => !isBorn(child));

/**
 * The warning that a text holds for any of `children`, so that a newborn's fever counts beside a
 * toddler. Where it names some, their brothers and sisters are left out. A pregnancy always counts.
 */
export const findFamilyWarning = (text, { children, named = [], date }) => {
  const pregnancy = findPregnancy(children);
  const pregnancyWeek = pregnancy ? stageOn(pregnancy, date).pregnancyWeek : null;
  const stages = (named.length > 0 ? named : children).map((child) => ({
    ...stageOn(child, date),
    pregnancyWeek,
  }));

  const warnings = (stages.length > 0 ? stages : [{}])
    .map((stage) => findWarning(text, stage))
    .filter(Boolean);
  return warnings.find(({ help }) => help !== 'urgent') ?? warnings[0] ?? null;
};

/** With both a child and a pregnancy, the guide that fits best tells which of them is meant. */
export const childOrPregnancy = (question, { selected, children, searchGuides, date }) => {
  const pregnancy = findPregnancy(children);
  const child = selected && isBorn(selected) ? selected : children.find(isBorn);
  if (!pregnancy || !child || (child === selected && speaksOfAChild(question))) return selected;

  const { ageDays } = stageOn(child, date);
  const [guide] = searchGuides(question, { ...stageOn(pregnancy, date), ageDays });
  if (guide?.stage === 'pregnancy') return pregnancy;

  const isForChildAlone = guide?.ageFromDays > 0 && ageDays <= guide.ageToDays;
  return isForChildAlone ? child : selected;
};
