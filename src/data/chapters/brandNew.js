import { sources } from './sources.js';

export const brandNew = {
  id: 'brand-new',
  title: 'Brand new',
  icon: 'child-friendly',
  fromMonths: 0,
  toMonths: 1,
  premium: false,
  summary: 'Feeding, sleeping and learning the smell of home.',
  intro:
    'Until a moment ago, your baby had never been hungry, cold or still. The first month is about getting used to all three, and it is done mostly asleep and mostly on you. There is nothing to teach. Every feed and every cuddle is already the lesson: when I need something, someone comes.',
  sections: {
    movement:
      'Newborns stay folded up, and reflexes do most of the moving. A touch on the cheek turns the head towards milk, a finger in the palm is gripped, and a sudden noise flings both arms wide. The head is heavy and always needs your hand. Lying on your chest while you are both awake is all the tummy time needed at first.',
    senses:
      'The world is a blur, except at about the distance from the crook of your arm to your face. Your baby looks longest at faces, and at places where dark meets light, such as your hairline or a window frame. Hearing and smell are much further along: a voice heard all through pregnancy is familiar from the first day.',
    language:
      'Crying is the loud end of a quieter vocabulary. Stirring, mouthing and turning the head usually come before the hungry cry; a glazed look comes before the tired one. Nobody can read these at once, and you will learn by guessing. Talk through the nappy changes in whichever language comes most naturally.',
    relationships:
      'You cannot spoil a newborn by holding them. Closeness steadies them, and being picked up when they cry is how trust begins. Some parents fall in love in the delivery room, and many others do so over weeks of ordinary care. Both are good beginnings.',
  },
  tip: 'Watch for the few calm, wide-eyed minutes after a feed. Hold your baby close, say hello, and wait.',
  urgent:
    'Call an ambulance if your baby has a temperature of 38 °C or more, is struggling to breathe, or is floppy or hard to wake. Phone now if they will not feed.',
  mention: [
    'Loud sounds never make your baby startle or blink',
    'One arm or leg moves much less than the other',
  ],
  guideIds: ['newborn-sleep', 'milk-supply', 'safe-sleep'],
  sources: [sources.firstHalfYear, sources.earlyTalk],
};
