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

export const ENDINGS = { en: ['s'], de: ['e', 'n', 'en', 'm', 's'] };

/** Real words that lie a slip away from a word in the tables. */
export const NOT_TYPOS = wordSet(`angel angles bakterie barley batter beach beds begegnungen
  bewerbungen bewertungen blending blond bloods bloom blues breaching breadth breeding brood brunt
  bugging butt buttery camera camps cashed choke colds collapse collapses confusing confusion
  consulting contraption conversion cooked cooking crams cups diary dies drains einfallen
  eingefangen fasst fats fewer fieser fits fiver fliessen form fruchtbar fruchtbare gassing gazed
  geschmolzen geschwommen geschworen gestuetzt grasping greens hase hiess holy hopping image
  inching kaempfe kills kuchen kuechen lallen lappen lieblos lisp mark mist nett nippy overdo
  overdone painting pant pile planting potting breach trick spritze spritzen platt bought backed treat packing dating paying storing cured projection protective puddles putze quite reds
  scarred schall scherzen scolded selling shopped sizing slur smelling snuggling spelling stair
  stars stepped stomped symptom unconsciously verfrueht verirrt verschickt verschlucken
  verschreckt vices wandel wave weise wheeling whites winkel wood`);
