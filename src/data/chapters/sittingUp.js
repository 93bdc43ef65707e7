import { sources } from './sources.js';

export const sittingUp = {
  id: 'sitting-up',
  title: 'A seat at the table',
  icon: 'restaurant',
  fromMonths: 6,
  toMonths: 8,
  premium: true,
  summary: 'Upright, hands free and covered in carrot.',
  intro:
    'Sitting changes everything. The room is the right way up, both hands are free for work, and your baby can join you at meals as one of the company. Expect more noise, more washing and the first clear signs of a personality with likes and dislikes.',
  sections: {
    movement:
      'Balance comes a few seconds at a time, and healthy babies first sit alone anywhere from about four to nine months. Hands start to shoot out to stop a topple. On their front, your baby may swivel like a clock hand or push themselves backwards under the sofa. Small things are raked up with all the fingers and passed from hand to hand.',
    senses:
      'Food is a whole new field of study, and squashing it is as instructive as eating it. A screwed-up face usually means “that’s new” more than “that’s horrible”, so offer the same taste again another day. Away from the table, everything gets banged on everything else to compare the sounds. Always stay with your baby while they eat.',
    language:
      'Real babble begins: the same syllable, again and again. Your baby is tuning in to the particular sounds of the languages spoken at home, and two languages are no harder for them than one. They may look round at their name, and brighten at a few words that they hear daily, such as “milk” or “bath”.',
    relationships:
      'The baby who smiled at everyone may now inspect a visitor gravely, or burst into tears at a grandparent not seen for a month. It is a sign of how well they know you. Let them look from the safety of your arms for as long as they need; curiosity generally wins in the end.',
  },
  tip: 'Eat something yourself at your baby’s mealtimes. Watching you chew is the best demonstration there is.',
  mention: [
    'Your baby cannot stay upright even with your support',
    'No rolling in either direction',
    'Your baby has gone quiet, or never answers your sounds',
    'A strong preference for one hand',
  ],
  guideIds: ['starting-solids', 'allergens-foods-to-avoid', 'drinks-cups'],
  sources: [sources.secondHalfYear, sources.motorWindows, sources.babble],
};
