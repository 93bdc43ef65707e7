import { soundsUnwell } from '../warnings/index.js';
import { describeLog } from './describeLog.js';
import { excerptWith, pointedPassage, readExcerpt } from './excerpts.js';
import { asksForATime, figuresAskedFor, figuresBeside, periodIn } from './figures.js';
import { namesASymptom } from './symptoms.js';

/** All that an answer may draw on, whether it is composed or worded by a model. */
export const gatherFacts = (request, { guides, usualRanges, country }) => {
  const { question, age, week } = request;
  const usualFor = (figure) => usualRanges[figure].find(({ untilDays }) => age.ageDays < untilDays);
  const hasSymptoms = namesASymptom(question) || soundsUnwell(question, age);

  // A question about the log is answered with the guide that explains its figure at this age.
  const askedFor = figuresAskedFor(question, week);
  const explaining = askedFor.length > 0 && !hasSymptoms && usualFor(askedFor[0]);
  const chosen = explaining ? [excerptWith(explaining, guides)] : request.excerpts;
  const excerpts = chosen
    .map((excerpt) => readExcerpt(excerpt, { guides, country }))
    .filter(Boolean);

  const [lead] = excerpts;
  const figures = askedFor.length > 0 ? askedFor : figuresBeside(lead?.guide.id, question, week);
  const period = asksForATime(question) ? 'today' : periodIn(question);

  return {
    question,
    age,
    hasSymptoms,
    isAboutTheLog: Boolean(explaining),
    excerpts,
    lead,
    pointed: lead && pointedPassage(lead, question, guides),
    figures: figures.map((figure) => ({
      own: describeLog(figure, week, period),
      usual: usualFor(figure),
      isLogged: week.totals[figure] > 0,
    })),
  };
};

/** The part of the facts that a model is shown. */
export const contextOf = ({ question, age, figures, excerpts }) => ({
  age,
  log: figures.map(({ own, usual }) => ({ own, usual: usual?.text })),
  guides: excerpts.map(({ guide, inShort, passages }) => ({
    title: guide.title,
    inShort,
    passages,
  })),
  question,
});
