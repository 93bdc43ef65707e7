import { sectionsOf } from '../guides/passages.js';
import { describeLog } from './describeLog.js';
import { asksForATime, figuresAskedFor, figuresBeside, periodIn } from './figures.js';
import { reassures } from './replyCheck.js';
import { describesSymptoms } from './symptoms.js';
import { WORDING } from './wording.js';

const QUOTED_PASSAGES = 2;

const plain = (markdown) => markdown.replaceAll('**', '');

/** Keeps only what our own copy of a guide says, so an outdated app cannot revive old advice. */
const checkExcerpts = (excerpts, guides) =>
  excerpts.flatMap(({ guideId, passages }) => {
    const guide = guides.find(({ id }) => id === guideId);
    const ownPassages = guide?.body.split('\n').map((line) => plain(line).replace(/^- /, ''));
    return guide
      ? [
          {
            guide,
            passages: passages.map(plain).filter((text) => text && ownPassages.includes(text)),
          },
        ]
      : [];
  });

const describeFigures = (figures, { question, week }, usualFor) => {
  if (figures.length === 0) return [];

  const period = asksForATime(question) ? 'today' : periodIn(question);
  const paragraphs = figures.map((figure) =>
    [describeLog(figure, week, period), usualFor(figure)?.text].filter(Boolean).join(' '),
  );
  return [
    asksForATime(question) && WORDING.timesAreOnToday,
    ...paragraphs,
    figures.some((figure) => week.totals[figure] > 0) && WORDING.onlyWhatWasLogged,
  ].filter(Boolean);
};

/** All that an answer may draw on, whether it is composed here or worded by a model. */
export const gatherFacts = (request, { guides, usualRanges, country }) => {
  const { question, age, week } = request;
  const usualFor = (figure) => usualRanges[figure].find(({ untilDays }) => age.ageDays < untilDays);
  const hasSymptoms = describesSymptoms(question);

  const askedFor = figuresAskedFor(question, week);
  const ownGuideId = askedFor.length > 0 && usualFor(askedFor[0])?.guideId;
  const found = checkExcerpts(
    ownGuideId && !hasSymptoms ? [{ guideId: ownGuideId, passages: [] }] : request.excerpts,
    guides,
  );
  const lead = found[0]?.guide;
  const figures = askedFor.length > 0 ? askedFor : figuresBeside(lead?.id, question, week);
  const sections = lead && sectionsOf(lead, country);

  return {
    hasSymptoms,
    log: describeFigures(figures, request, usualFor),
    excerpts: found.map(({ guide, passages }) => ({
      title: guide.title,
      inShort: plain(sectionsOf(guide, country).inShort),
      passages,
    })),
    guideIds: found.map(({ guide }) => guide.id),
    isForOlder: lead?.stage === 'baby' && age.ageDays !== null && age.ageDays < lead.ageFromDays,
    countryNote: askedFor.length === 0 && sections?.countryNote,
    whenToAsk: sections?.whenToAsk ?? WORDING.whenToAsk,
  };
};

const answerWith = (facts, paragraphs) => ({
  text: [
    facts.hasSymptoms && WORDING.cannotJudge,
    facts.isForOlder && WORDING.forOlderChildren,
    ...paragraphs,
    facts.countryNote,
  ]
    .filter(Boolean)
    .join('\n\n'),
  whenToAsk: facts.whenToAsk,
  sourceGuideIds: facts.guideIds,
  helpComesFirst: facts.hasSymptoms,
  isDeclined: false,
});

const adviceFrom = ({ excerpts: [lead], hasSymptoms }) => {
  if (!lead) return [];
  const mayQuote = (text) => !hasSymptoms || !reassures(text);
  const passages = lead.passages.filter(mayQuote).slice(0, QUOTED_PASSAGES);
  return passages.length > 0 ? passages : [lead.inShort].filter(mayQuote);
};

export const composeAnswer = (facts) => {
  if (facts.log.length > 0 || facts.excerpts.length > 0) {
    return answerWith(facts, [...facts.log, ...adviceFrom(facts)]);
  }
  return { ...answerWith(facts, []), text: WORDING.noGuide, isDeclined: true };
};

export const withModelText = (facts, text) => answerWith(facts, [text]);
