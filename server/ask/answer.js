import { composeAnswer, frameAnswer } from '../../rules/ask/compose.js';
import { contextOf, gatherFacts } from '../../rules/ask/facts.js';
import { findFault, ownWordsIn } from '../../rules/ask/replyCheck.js';
import { findWarning } from '../../rules/warnings/index.js';
import { guides } from '../../src/data/guides/index.js';
import { usualRanges } from '../../src/data/usualRanges/index.js';
import { promptFor } from './prompt.js';

const withoutEmphasis = (text) => text.replace(/\*\*|^#+ /gm, '').trim();

/**
 * Resolves to `{answer}`, or to `{warning}` if the model's text holds a warning sign.
 * The composed answer stands whenever the model is absent, fails or breaks a rule.
 */
export const answerQuestion = async (request, { country, model, log }) => {
  const facts = gatherFacts(request, { guides, usualRanges, country });
  const composed = { answer: composeAnswer(facts) };
  if (!model || composed.answer.isDeclined) return composed;

  const context = contextOf(facts);
  let text;
  try {
    text = withoutEmphasis(await model.complete(promptFor(context)));
  } catch (error) {
    log.warn({ err: error }, 'The model gave no answer');
    return composed;
  }

  const warning = findWarning(ownWordsIn(text, context.guides), request.age);
  if (warning) return { warning };

  const fault = findFault(text, JSON.stringify(context));
  if (!fault) return { answer: frameAnswer(facts, [text]) };
  log.warn({ fault }, "The model's answer was set aside");
  return composed;
};
