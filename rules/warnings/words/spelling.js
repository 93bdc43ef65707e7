import { wordSet } from './wordSet.js';

/** Words that are still understood with a letter wrong, missing or extra (two in a long word). */
export const KEY_WORDS = {
  en: wordSet(`breathe breathing breath struggling gasping grunting wheezing choking choked floppy
    unconscious unresponsive responding lethargic seizure convulsion convulsing twitching jerking
    purple mottled fever temperature vomit vomited vomiting projectile blood bleeding swallowed
    battery magnet bleach poisoned overdose fontanelle bulging sunken dehydrated diarrhoea jaundice
    swollen swelling allergic anaphylaxis meningitis blanching scalded contractions movement
    movements headache blurry vision preeclampsia itching haemorrhage suicide suicidal myself
    hallucinating strangled collapsed fainted paracetamol ibuprofen tablets stopped nappy nappies
    yellow dizzy stairs dropped tongue drowsy`),
  de: wordSet(`atmet atmen atmung atemnot atemaussetzer roechelt erstickt bewusstlos ohnmaechtig
    ansprechbar reagiert apathisch schlaff krampft krampfanfall fieberkrampf fieber temperatur
    erbricht erbrochen erbrechen blutet blutung blutungen verschluckt batterie knopfzelle tabletten
    fontanelle eingefallen ausschlag geschwollen gefallen gestuerzt geschuettelt verbrueht verbrannt
    fruchtwasser fruchtblase kindsbewegungen bewegungen kopfschmerzen schmerzen schwindelig
    schuettelfrost wochenfluss umbringen selbstmord wickeltisch durchfall marmoriert windel lippen`),
};

/** Real words that lie a slip away from a word in the tables. */
export const NOT_TYPOS = wordSet(`breadth cooking checking bloom brood fewer beach breach smelling
  spelling selling sweating breeding blending happy stars stepped tables lappen winkel`);
