import { wordSet } from './wordSet.js';

/** Words that are still understood with a letter wrong, missing or extra (two in a long word). */
export const KEY_WORDS = {
  en: [
    ...wordSet(`breathe breathing breath struggling gasping grunting wheezing choking choked floppy
    unconscious unresponsive responding lethargic seizure convulsion convulsing twitching jerking
    purple mottled fever temperature vomit vomited vomiting projectile blood bleeding swallowed
    battery magnet bleach poisoned overdose fontanelle bulging sunken dehydrated diarrhoea jaundice
    swollen swelling allergic anaphylaxis meningitis blanching scalded contractions movement
    movements headache blurry vision preeclampsia itching haemorrhage suicide suicidal myself
    hallucinating strangled collapsed fainted paracetamol ibuprofen tablets stopped nappy nappies
    yellow dizzy stairs dropped tongue drowsy`),
  ],
  de: [
    ...wordSet(`atmet atmen atmung atemnot atemaussetzer roechelt erstickt bewusstlos ohnmaechtig
    ansprechbar reagiert apathisch schlaff krampft krampfanfall fieberkrampf fieber temperatur
    erbricht erbrochen erbrechen blutet blutung blutungen verschluckt batterie knopfzelle tabletten
    fontanelle eingefallen ausschlag geschwollen gefallen gestuerzt geschuettelt verbrueht verbrannt
    fruchtwasser fruchtblase kindsbewegungen bewegungen kopfschmerzen schmerzen schwindelig
    schuettelfrost wochenfluss umbringen selbstmord wickeltisch durchfall marmoriert windel lippen`),
  ],
};

/** Real words that lie a slip away from a word in the tables. */
export const NOT_TYPOS =
  wordSet(`angel beds blues camera colds cups dies drains greens image kills mark
  pant pile reds symptom wave whites wood
  angles barley batter beach blending blond bloods bloom breaching
  breadth breeding brood brunt bugging butt buttery choke collapse collapses confusing confusion
  consulting contraption cooked diary fats fewer fits fiver form gassing grasping holy hopping
  inching lisp nippy overdone projection protective quite scarred scolded selling shopped smelling
  snuggling spelling stair stars stepped stomped unconsciously wheeling bakterie begegnungen
  bewerbungen bewertungen einfallen eingefangen fasst fieser fliessen fruchtbar fruchtbare
  geschmolzen geschwommen geschworen gestuetzt hase hiess lappen mist nett scherzen verfrueht
  verschickt verschlucken verschreckt wandel weise winkel`);
