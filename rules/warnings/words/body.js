import { any, words } from '../concepts.js';

export const lips = words({
  en: 'lip, lips, mouth, tongue, gums',
  de: '*lippe, *lippen, mund, mundpartie, munddreieck, mundwinkel, zunge, schleimhäute',
});
export const face = words({
  en: 'face, facial, complexion',
  de: 'gesicht, gesichtsfarbe, gesichtshälfte',
});
export const eyes = words({
  en: 'eye, eyes, eyelid, eyelids, eyeballs, pupil, pupils, gaze',
  de: 'auge, augen, augenlid*, lider, pupille*, blick, augenweiß',
});
export const head = words({
  en: 'head, headfirst, forehead, skull, temple, temples, face first',
  de: 'kopf, köpfchen, hinterkopf, kopfüber, stirn, schädel, schläfe',
});
export const neck = words({ en: 'neck', de: 'nacken, hals, genick' });
export const throat = words({
  en: 'throat, windpipe, airway, airways',
  de: 'hals, kehle, rachen, luftröhre, speiseröhre',
});
export const earOrNose = words({
  en: 'ear, ears, nose, nostril',
  de: 'ohr, ohren, nase, nasenloch',
});
export const skin = words({
  en: 'skin, colour, color, body, torso, all over',
  de: 'haut, hautfarbe, farbe, körper, oberkörper, überall',
});
export const chest = words({
  en: 'chest, breastbone, sternum, lung, lungs',
  de: 'brustkorb, brustbein, lunge, in/auf der brust, brustbereich',
});
export const ribs = words({
  en: 'rib, ribs, ribcage, collarbone, collarbones',
  de: 'rippe, rippen*, schlüsselbein*, halsgrube, drosselgrube',
});
export const belly = words({
  en: 'belly, tummy, stomach, bump, abdomen, abdominal, abdo, womb, uterus',
  de: `bauch, *bauch, *bauchschmerz*, bauchweh, bauchkrämpfe, bauchdecke, unterleib*, gebärmutter,
    magen*`,
});
export const limbs = words({
  en: `arm, arms, leg, legs, limb, limbs, knee, elbow, wrist, ankle, ankles, thigh, thighs, hip,
    shins, knees`,
  de: `arm, arme, armen, ärmchen, bein, beine, beinen, beinchen, knie, ellbogen, handgelenk,
    knöchel, *schenkel, *schenkeln, gliedmaßen, unterarm, knien`,
});
export const handsOrFeet = words({
  en: 'hand, hands, foot, feet, finger, fingers, fingertips, toe, toes, palm, palms, sole, soles',
  de: `hand, hände, händen, händchen, fuß, füße, füßen, finger, fingern, zeh, zehe, zehen,
    handfläche*, handinnen*, *sohle, *sohlen`,
});
export const heart = words({
  en: 'heart, heartbeat, heartrate, pulse',
  de: 'herz, herzschlag, herztöne, puls, herzfrequenz',
});
export const nappy = words({
  en: 'nappy, nappies, diaper, diapers',
  de: 'windel, windeln, pampers, windelinhalt',
});
export const stool = words({
  en: `poo, poos, poop*, pooed, pooing, stool, stools, diarrh*, faeces, feces, bowel movement,
    number two/2, dirty/soiled nappy/nappies/diaper/diapers, shit, turd*, bm, bms, motions, poopy,
    hes/shes passing/passed what/something/stuff, out of his/her bum/bottom`,
  de: `stuhl, stuhlgang, stühle, kacka, kaka, kacke, gekackt, kackt, kot, *durchfall, häufchen,
    große/großes/großen geschäft, aa, stinker, stinki, kacki, kackwindel, stuhlwindel, haufen,
    geschissen, ausscheidung*, gaggi, gacki`,
});
export const urine = words({
  en: `wee, wees, weed, weeing, pee, pees, peed, peeing, urin*, passed water, tinkle, wee wee,
    piss*, voided`,
  de: `pipi, urin, *pinkel*, *pieselt, *pullert, wasser lassen/gelassen, wasserlassen,
    kleine/kleines geschäft, harn, lulu, bisi, pippi, *pischt, *pisst`,
});

export const anyPart = any(lips, face, eyes, head, neck, skin, chest, belly, limbs, handsOrFeet);
