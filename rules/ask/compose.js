import { asksAboutAnAmount, asksForATime } from './figures.js';
import { reassures } from './replyCheck.js';
import { asksForADose } from './symptoms.js';
import { WORDING } from './wording.js';

const QUOTED_PASSAGES = 2;

const fromTheLog = ({ question, figures, lead, isAboutTheLog }) => {
  const isSaidByGuide = (usual) => !isAboutTheLog && usual?.statedIn?.includes(lead?.guide.id);
  const lastLogged = figures.findLast(({ isLogged }) => isLogged);

  const paragraphs = figures.map((figure) =>
    [
      figure.own,
      !isSaidByGuide(figure.usual) && figure.usual?.text,
      figure === lastLogged && WORDING.onlyWhatWasLogged,
    ]
      .filter(Boolean)
      .join(' '),
  );
  return [isAboutTheLog && asksForATime(question) && WORDING.timesAreOnToday, ...paragraphs];
};

const fromTheGuide = ({ lead, pointed, figures, isAboutTheLog, hasSymptoms }) => {
  if (!lead) return [];
  if (isAboutTheLog) return lead.passages;

  const isUnfit = (text) => hasSymptoms && reassures(text);
  const passages = [...new Set([pointed, ...lead.passages])]
    .filter((passage) => passage && !isUnfit(passage))
    .slice(0, figures.length > 0 ? 1 : QUOTED_PASSAGES);

  return passages.includes(pointed) ? [...passages, lead.inShort] : [lead.inShort, ...passages];
};

// Some advice is only in the note, so it is left out only where something else has answered.
const countryNoteFor = ({ lead, pointed, figures }) =>
  lead && (lead.noteBearsOnQuestion || (!pointed && figures.length === 0)) && lead.countryNote;

const isForOlderChildren = ({ lead, age: { ageDays } }) =>
  lead?.guide.stage === 'baby' && ageDays !== null && ageDays < lead.guide.ageFromDays;

/** Sets paragraphs, composed or a model's, between the parts that no model may word. */
export const frameAnswer = (facts, paragraphs) => ({
  text: [
    facts.hasSymptoms && WORDING.cannotJudge,
    asksForADose(facts.question) && WORDING.noDoses,
    isForOlderChildren(facts) && WORDING.forOlderChildren,
    ...paragraphs,
    countryNoteFor(facts),
    facts.lead?.guide.id === 'growth-percentiles' && WORDING.curveIsInGrowth,
  ]
    .filter(Boolean)
    .join('\n\n'),
  whenToAsk: facts.lead?.whenToAsk ?? WORDING.whenToAsk,
  sourceGuideIds: facts.excerpts.map(({ guide }) => guide.id),
  helpComesFirst: facts.hasSymptoms,
  isDeclined: false,
});

export const composeAnswer = (facts) => {
  if (!facts.lead && facts.figures.length === 0) {
    return { ...frameAnswer(facts, []), text: WORDING.noGuide, isDeclined: true };
  }

  const parts = [fromTheLog(facts), fromTheGuide(facts)];
  const logComesFirst = facts.isAboutTheLog || asksAboutAnAmount(facts.question);
  return frameAnswer(facts, (logComesFirst ? parts : parts.reverse()).flat());
};
