import { sources } from './sources.js';

export const littleHelper = {
  id: 'little-helper',
  title: 'The little helper',
  icon: 'cleaning-services',
  fromMonths: 15,
  toMonths: 18,
  premium: true,
  summary: 'Carrying, climbing and copying everything that you do.',
  intro:
    'Your toddler has work to do. Shoes must be carried to the kitchen, the cupboard must be emptied, and if you are sweeping then they need the broom. Their ambition is far ahead of their judgement, which makes this one of the funniest and most tiring stretches of all.',
  sections: {
    movement:
      'Once walking is steady, it gains extras: squatting to pick something up, lugging things that are too big, a stiff-legged trot. Stairs are climbed on all fours and the sofa is conquered. Teach coming down backwards, feet first, and check that windows are locked and tall furniture is fixed to the wall.',
    senses:
      'Hands are getting precise enough to scribble, build a small tower and bring a spoon to the mouth with something still on it. Memory is longer too, so hiding the remote no longer works. Water, sand and mud hold attention for ages, though some children need to watch a while before they will touch.',
    language:
      'Spoken words often come slowly here: most children try at least three besides your names by eighteen months, and some have dozens. Understanding is the better guide. See whether your toddler can follow “Bring me your shoes” when you do not point. With two languages at home, count the words in both.',
    relationships:
      'Your toddler points at an aeroplane just so that you can enjoy it too. They venture further, looking back to check that you are there. They also meet real frustration, with no words to put it in, and the first tantrums may appear. Distraction still works well at this age, so use it while you can.',
  },
  tip: 'Give a real job with a clear end, such as carrying a sock to the washing basket, and say a proper thank you.',
  mention: [
    'Not walking alone by eighteen months',
    'No pointing to show you things',
    'No words, or no sign of following a simple request',
    'Your child does not copy what you do',
  ],
  guideIds: ['home-safety', 'talking', 'naps-wake-windows'],
  sources: [sources.secondYear, sources.checklists, sources.firstWords],
};
