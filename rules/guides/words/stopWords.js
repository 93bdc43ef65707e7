const listOf = (words) => words.trim().split(/\s+/);

/** Words that say nothing about a question's topic. Apostrophes are left out. */
export const STOP_WORDS = listOf(`
  a about above actually advice ago ah almost already also although am an and another any anybody
  anyone anything anyway apparently are around as at basically bc be because been being bit both
  but by can could did do does doing done either else etc even ever few for from get gets getting
  go goes going gone gonna got gotten had has have having he hed hello her here hers hes hey hi him
  his honestly how however i id idea ideas if im in into is it its ive just kind kinda know let
  lets like literally loads lol lot lots may maybe me meant might mine must my now of oh ok okay
  omg on one ones onto or our ours please pls plz pretty probably question quite rather really
  said seem seemed seems seriously shall she shes should so some somehow someone something
  sometimes sort such super supposed sure tbh than thank thanks that thats the their them then
  there theres these they theyre theyve thing things think this those though till tips to today
  tomorrow tonight totally u until ur us very via was we went were weve what whats when whenever
  where whether which who whos whose why will with wonder wondering would yes yesterday you your
  youre monday tuesday wednesday thursday friday saturday sunday
`);

/** Words that any question might hold. They count as part of a phrase, and little on their own. */
export const WEAK_WORDS = listOf(`
  after again age ages all always away baby bad before best better between big child come day down
  during each early end enough every everyone everything find fine first five four give good half
  happen help hour keep last late later least less little long look make many mean minute month
  more most much need never new next normal not nothing number off often old once only other out
  over own past people put right safe same say see since six small soon start still stop suddenly
  take tell three through time told too try twice two under up use usual want way week well while
  whole without worry worse worth wrong year yet

  aunt cousin doctor friend grandparent health midwife neighbour uncle
`);

export const PORTION_WORDS = listOf('cup cups glass glasses mug mugs piece slice');
