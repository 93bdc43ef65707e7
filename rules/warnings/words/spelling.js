import { wordSet } from './wordSet.js';

/** Words that are still understood with a wrong letter, or with two slips if they are long. */
export const KEY_WORDS = {
  en: wordSet(`breathe breathing breath struggling gasping grunting wheezing choking choked
    floppy unconscious unresponsive responding lethargic seizure convulsion convulsing twitching
    jerking purple mottled fever temperature vomit vomited vomiting projectile blood bleeding
    swallowed battery magnet bleach poisoned overdose fontanelle bulging sunken dehydrated
    diarrhoea jaundice swollen swelling allergic anaphylaxis meningitis blanching scalded
    contractions movement movements headache blurry vision preeclampsia itching haemorrhage
    suicide suicidal myself hallucinating strangled collapsed fainted paracetamol ibuprofen
    tablets stopped nappy nappies yellow dizzy stairs dropped tongue drowsy moving kicking
    haemorrhaging hemorrhage miscarrying`),
  de: wordSet(`atmet atmen atmung atemnot atemaussetzer roechelt erstickt bewusstlos ohnmaechtig
    ansprechbar reagiert apathisch schlaff krampft krampfanfall fieberkrampf fieber temperatur
    erbricht erbrochen erbrechen blutet blutung blutungen verschluckt batterie knopfzelle
    tabletten fontanelle eingefallen ausschlag geschwollen gefallen gestuerzt geschuettelt
    verbrueht verbrannt fruchtwasser fruchtblase kindsbewegungen bewegungen kopfschmerzen
    schmerzen schwindelig schuettelfrost wochenfluss umbringen selbstmord wickeltisch durchfall
    marmoriert windel lippen`),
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
export const NOT_TYPOS = wordSet(`aches angel angle angles arching backed bakterie barley batter
  beach beds bedside begegnungen believe bewerbungen bewertungen bleiben blending blond bloods bloom
  blues bought bras braving breach breaching breadth breeding brood brunt buckling budge bugging
  bumping butt buttery camera camps cases cashed charge choke choose cleanser cleansing cloud colds
  collapse collapses confuse confusing confusion consulting contraption conversion cooing cooked
  cooking crams cups cured dating deaths decide descale diary dies diese diving drains einfallen
  eingefangen etwa faerben fasst fats fester fewer fieser fits fiver fliessen fling force form
  fruchtbar fruchtbare gaps gassing gazed geraete geschlecht geschmolzen geschwommen geschworen
  gestuetzt grasped grasping greens haben halo handed handle hase having health heave hiess holy
  hopping image inching kaempfe kasse kills kleiner kochen kuchen kuechen lallen lappen late
  lautstark legen leise lieblos liking lingers lisp lodge lounger manage mark match mist mousse
  muetter naechste nett nippy noon overdo overdone packing painting pant paying peeping pilates pile
  planting platt platz potting powders power projection promise propped protective puddles pure
  putze quit quite raise ratty reagiere reds reduce relieve remove roses sacked salon scarred schall
  scherzen schiebe schneiden scolded sealed seated seats seife selling settling shopped shots
  sichere sing sipping sizes sizing slim slur smelling snuggling sollen sorts spelling spoiled
  spritze spritzen stage stair stars starved stattdessen steak steaks steaming stehen stepped
  stimulation stomped storing stringy stuerze supper swaying symptom tabu taste thorough though tied
  treat trick unconsciously verbrennt verfrueht verirrt verschickt verschieben verschlucken
  verschreckt verseucht vices wagen wandel wandern wave wedge weise west wheeling whiny whisk whites
  windet winkel wolle wood`);
