import { sources } from './sources.js';

export const onTheMove = {
  id: 'on-the-move',
  title: 'Off and back again',
  icon: 'sync-alt',
  fromMonths: 8,
  toMonths: 10,
  premium: true,
  summary: 'Keen to get away, and appalled when you do.',
  intro:
    'Two strong urges arrive together: to explore everything, and to keep you in sight at all times. Your baby sets off across the floor, looks back, returns for a moment on your knee and sets off again. You have become the harbour.',
  sections: {
    movement:
      'There is no correct way to travel. Babies creep on their bellies, roll, shuffle on their bottoms or crawl, and about one in twenty-five never crawls on hands and knees at all. Most can get themselves into sitting by nine months, and some are hauling up on the furniture. Fit stair gates before you think that you need them.',
    senses:
      'Out of sight is no longer out of mind. Your baby looks over the side of the high chair for a dropped spoon, and pulls a cloth off a hidden toy. Thumb and finger are closing in on a pincer grip, which finds every speck on the carpet. Button batteries, magnets and coins need to be locked away.',
    language:
      'Babble comes in long strings with the tune of real speech. “Mamama” may not mean anyone yet, but your delight is what will make it a name. Gestures are the first true words: arms up for “carry me”, head turned for “no more”. Say the sentence for them each time, and they learn that the message got through.',
    relationships:
      'Your baby now knows that you go on existing when you leave, but not that you will be back in a minute. Tears at the bathroom door and extra waking at night often follow. Brief, cheerful goodbyes and reliable returns teach the rest. Peekaboo is so funny at this age because it is the same worry with a happy ending.',
  },
  tip: 'Make one corner of your home completely safe, so that there is somewhere you never have to say no.',
  mention: [
    'Not sitting without support by eight months',
    'No strings of babble',
    'Your baby does not look round at their name',
    'One side of the body does most of the work',
  ],
  guideIds: ['separation-childcare', 'home-safety', 'night-waking'],
  sources: [sources.secondHalfYear, sources.motorWindows, sources.separation],
};
