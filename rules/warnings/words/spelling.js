import { wordSet } from './wordSet.js';

/** Words that are still understood with a wrong letter, or with two slips if they are long. */
export const KEY_WORDS = {
  en: wordSet(`breathe breathing breath struggling gasping grunting wheezing choking choked floppy
    unconscious unresponsive responding lethargic seizure convulsion convulsing twitching jerking
    purple mottled fever temperature vomit vomited vomiting projectile blood bleeding swallowed
    battery magnet bleach poisoned overdose fontanelle bulging sunken dehydrated diarrhoea jaundice
    swollen swelling allergic anaphylaxis meningitis blanching scalded contractions movement
    movements headache blurry vision preeclampsia itching haemorrhage suicide suicidal myself
    hallucinating strangled collapsed fainted paracetamol ibuprofen tablets stopped nappy nappies
    yellow dizzy stairs dropped tongue drowsy moving kicking haemorrhaging hemorrhage
    miscarrying`),
  de: wordSet(`atmet atmen atmung atemnot atemaussetzer roechelt erstickt bewusstlos ohnmaechtig
    ansprechbar reagiert apathisch schlaff krampft krampfanfall fieberkrampf fieber temperatur
    erbricht erbrochen erbrechen blutet blutung blutungen verschluckt batterie knopfzelle tabletten
    fontanelle eingefallen ausschlag geschwollen gefallen gestuerzt geschuettelt verbrueht verbrannt
    fruchtwasser fruchtblase kindsbewegungen bewegungen kopfschmerzen schmerzen schwindelig
    schuettelfrost wochenfluss umbringen selbstmord wickeltisch durchfall marmoriert windel lippen`),
};

/** German prefixes that give a verb a direction and leave its meaning alone. */
export const DIRECTION =
  /^(runter|herunter|hinunter|raus|heraus|rein|hinein|drauf|hin|weg|hoch)(?=ge)/;

/** The simple past of German verbs that change their stem, with the forms that the tables use. */
export const STRONG_VERBS = new Map(
  Object.entries({
    bekam: ['bekommt', 'bekommen'],
    biss: ['beisst', 'gebissen'],
    brach: ['bricht', 'gebrochen'],
    fand: ['gefunden'],
    griff: ['gegriffen'],
    hielt: ['haelt', 'gehalten'],
    hing: ['haengt'],
    nahm: ['nimmt', 'genommen'],
    riss: ['gerissen'],
    schlug: ['schlaegt', 'geschlagen'],
    schrie: ['schreit', 'geschrien'],
    schwoll: ['schwillt', 'geschwollen'],
    stach: ['sticht', 'gestochen'],
    stiess: ['gestossen'],
    trank: ['trinkt', 'getrunken'],
    trat: ['tritt', 'getreten'],
    uebergab: ['uebergeben'],
    verlor: ['verloren'],
    warf: ['wirft', 'geworfen'],
  }),
);

export const ENDINGS = { en: ['s', 'es'], de: ['e', 'n', 'en', 'm', 'em', 's', 'es'] };

/** Real words that lie a slip away from a word in the tables. */
export const NOT_TYPOS = wordSet(`angel angles backed bakterie barley batter beach beds
  begegnungen bewerbungen bewertungen blending blond bloods bloom blues bought braving breach
  breaching breadth breeding brood brunt bugging bumping butt buttery camera camps cashed choke
  cleanser cleansing colds collapse collapses confusing confusion consulting contraption
  conversion cooked cooking crams cups cured dating diary dies drains einfallen eingefangen fasst
  fats fewer fieser fits fiver fliessen form fruchtbar fruchtbare gassing gazed geschmolzen
  geschwommen geschworen gestuetzt grasped grasping greens hase hiess holy hopping image inching
  kaempfe kills kuchen kuechen lallen lappen lieblos lisp mark mist nett nippy overdo overdone
  packing painting pant paying peeping pile planting platt potting projection protective puddles
  putze quite reagiere reds remove scarred schall scherzen scolded seated selling shopped sizes
  sizing slur smelling snuggling spelling spritze spritzen stair stars stepped stomped storing
  symptom tied treat trick unconsciously verfrueht verirrt verschickt verschlucken verschreckt
  vices wandel wave weise wheeling whisk whites winkel wood`);
