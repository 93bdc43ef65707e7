// What a model's text may not do. Any doubt costs nothing: the composed answer takes its place.
import { MEDICINE } from './symptoms.js';
import { anyOf } from './terms.js';

const MOST_CHARACTERS = 1500;

const CONDITION = `(*itis|*osis|*a?emia|*syndrome|infection*|infected|virus|viral|bug|disease|disorder|
  deficiency|allerg*|intoleran*|reflux|gord|gerd|colic*|eczema|acne|thrush|croup|asthma|flu|cold|
  covid|rsv|pneumonia|sepsis|measles|chickenpox|hives|jaundice*|dehydrat*|constipat*|hernia|
  tongue.tie*|cradle cap|rash|autis*|delay*|depress*|anxiety|diabet*|pre.?eclampsia|miscarr*|
  prolapse|sciatica|piles|teething)`;

const diagnoses = anyOf(`diagnos(is is|ed as|e this), i (think|suspect|believe), suffer* from,
  (sounds|looks|seems) (a lot |very much |just )?(like|as if|as though), consistent with, (would|could|may|might) explain,
  (likely|probable) (cause|reason|explanation), (probably|likely) (just|due|caused|because|has|have),
  (this|that|it|these|symptoms?) (suggests?|indicates?|points? to),
  (he|she|baby|child|son|daughter|one|you|this|that|it|these|they|describe|describing|cause)
    (has|have|is|are|may|might|could|must|probably|likely|most likely|seems?|appears?) .. ${CONDITION},
  (hes|shes|its|thats|youre|youve) .. ${CONDITION}, (case|sign|signs|symptoms?) of .. ${CONDITION}`);

const isTakenInDoses = anyOf(
  `${MEDICINE}, supplement*, vitamin*, folic acid, iron, fluoride, dos(e|es|age)`,
);

const AMOUNT = '(\\d+|a|one|two|three|four|five|six|eight|ten|half|quarter)';

const isInDoseUnits = anyOf(`mg, mcg, [µμ]g, iu, milligram*, microgram*, international units,
  ${AMOUNT} (drops|tablet*|pill|pills|capsule*|sachet*|suppositor*|puffs)`);

const namesAnAmount = anyOf(`${AMOUNT} ?(ml|millilit*|g|gram*|drop|*spoon*|tsp|units),
  every .. hours, (once|twice|times) (a day|daily)`);

/** Whether a text tells its reader that nothing is wrong. */
export const reassures = anyOf(`
  (nothing|no need|no reason|no cause|not a cause|not something|not anything) .. (worr*|concern*|alarm*|panic),
  (dont|do not|neednt|need not|shouldnt|wouldnt|would not|try not to) .. (worry|worried|concerned|panic),
  (no need|dont need|do not need|doesnt need|does not need) .. (doctor|midwife|gp|hospital|seen|checked),
  nothing (is )?(serious|wrong), (not|isnt|rarely) .. (serious|dangerous|a problem|a concern), rest assured,
  all is well, but your baby is otherwise well, harmless, reassuring, (perfectly|completely|totally|absolutely|entirely|quite) (normal|healthy|safe|well),
  (is|are|be|its|thats|hes|shes|youre|sounds?|seems?|looks?|doing) (just |all |probably |usually |perfectly |completely |absolutely |totally )?(fine|ok|okay|alright|all right),
  ((he|she|baby|child|this|that|it|which|everything) (is|sounds|seems|looks)|its|thats|hes|shes)
    (all |very )?(normal|healthy|well|thriving|doing well|doing great|on track),
  (?<!(whether|if|that) (your )?)(he is|she is|hes|shes|baby is) (getting|sleeping|feeding|drinking) (enough|plenty),
  within .. (normal|healthy|usual) (range|limits)`);

const hasMarkupOrLink = (text) => /<\/?[a-z|]|https?:|www\.|\]\(/i.test(text);

const numbersIn = (text) => text.match(/\d+(?:[.,]\d+)*/g) ?? [];

const FAULTS = {
  length: (text) => text.trim() === '' || text.length > MOST_CHARACTERS,
  markup: hasMarkupOrLink,
  dose: (text) => isInDoseUnits(text) || (isTakenInDoses(text) && namesAnAmount(text)),
  diagnosis: diagnoses,
  reassurance: reassures,
  inventedFigure: (text, facts) => {
    const known = new Set(numbersIn(facts));
    return numbersIn(text).some((number) => !known.has(number));
  },
};

/** The name of the first rule that a model's text breaks, or null. `facts` is all that it was given. */
export const findFault = (text, facts) =>
  Object.keys(FAULTS).find((fault) => FAULTS[fault](text, facts)) ?? null;

const sentencesOf = (text) => text.split(/(?<=[.!?])\s+/);

/** A model's text without the sentences that it copied from a guide, which may well list signs. */
export const ownWordsIn = (text, excerpts) => {
  const given = excerpts.flatMap(({ inShort, passages }) => [inShort, ...passages]);
  const copied = new Set(given.flatMap(sentencesOf));
  return sentencesOf(text)
    .filter((sentence) => !copied.has(sentence))
    .join(' ');
};
