import { wordSet } from './wordSet.js';

/** Frequent words that exist in only one of the two languages. */
export const COMMON_WORDS = {
  en: wordSet(`the and is my she he his shes hes it its to of with for has have had not what how
    when can do does i ive are but on at this that from should been me we they if or just going
    keeps cant wont`),
  de: wordSet(`der das und ist ich sie er nicht mein meine ein eine mit seit wie wann kann hab
    habe auf bei zu es sich aber noch nach vom dem ihr ihm ihn soll darf ganz beim mir mich haben
    sind wir uns den ins oder wenn dass nur schon sein seine ihre wird kein keine heute
    jetzt immer ohne fuer von aus zum zur einen einem muss geht viel warum welche`),
};

export const CONJUNCTIONS = wordSet('and but because though although und aber weil sondern denn');

export const ALTERNATIVES = wordSet('or nor oder noch');

/** After a comma, these go on with the same thought. */
export const CARRYING_ON =
  wordSet(`if when like such or what whats how which where who dass damit wenn
  falls ob bevor oder was wie welche welcher welches wo woran wann`);

/** These deny only the very next word, since "never had a headache like it" reports one. */
export const NEVER = wordSet('never nie');
export const BECOMING = wordSet('goes turns gets');

export const DENIALS = wordSet(`no not without neither zero isnt arent wasnt werent hasnt havent
  hadnt doesnt dont didnt nothing kein keine keinen keinem keiner keinerlei nicht nichts nix ohne
  weder`);

export const LATE_DENIALS = wordSet('nicht keins keines keine keinen nix nichts');

/** What may stand between a denial and the thing denied. */
export const SMALL_WORDS = {
  before: wordSet(`a an any got had have has having been being feel feeling look looking seem
    seems chest leg calf tummy belly head im to be goes gone turned thoughts gedanken running
    really actually very too even at all sign signs of in more other obvious real anzeichen von
    fuer mehr wirklich sehr besonders hohes erhoehte starken`),
  after: wordSet(`hat hab habe hatte ist sind bin war er sie es ich aber auch zum glueck bisher
    gar ueberhaupt dabei`),
};

export const BEFORE_A_NOUN = wordSet('vom den die');

/** Longer words that mean something else in the other language. */
export const FALSE_FRIENDS = wordSet('blank blister gross handy kinder liquid still stuck warmer');

export const WITHOUT = wordSet('without ohne');
export const CANNOT = wordSet('cant cannot couldnt barely hardly nicht kaum');
