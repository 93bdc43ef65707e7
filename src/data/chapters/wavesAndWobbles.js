import { sources } from './sources.js';

export const wavesAndWobbles = {
  id: 'waves-and-wobbles',
  title: 'Waves and wobbles',
  icon: 'waving-hand',
  fromMonths: 10,
  toMonths: 12,
  premium: true,
  summary: 'Up on two feet, with plenty to say by hand.',
  intro:
    'As the first birthday comes near, your baby makes a quiet but enormous discovery: the two of you can think about the same thing. They hold up a crust for you to admire, follow your finger to the cat, and check your face to see whether you saw it too.',
  sections: {
    movement:
      'By their birthday most babies pull themselves up and edge sideways along the sofa. Getting down again is a separate skill, and you may be called to several rescues before it is learnt. A few walk already, while many will wait for months yet. Bare feet help with balance, and shoes can wait until there is walking to do outside.',
    senses:
      'A neat finger-and-thumb grip can now collect a single crumb, and a forefinger explores every hole. Having learnt to let go on purpose, your baby drops things, posts things and at last puts things into a box as well as tipping them out. Doing it forty times is how they make sure that it always works.',
    language:
      'Understanding is racing ahead. Your baby may pause at “no”, look for the dog when you name it, and wave on hearing “bye-bye”. One sound may settle on one person or thing. Naming whatever they are already looking at teaches more than trying to draw their eyes to something else.',
    relationships:
      'Your baby has found out that they can be funny, and will repeat anything that got a laugh. They offer you things and then decline to let go. Before touching something new they often look at you first, and a calm nod or a worried frown really does decide what happens next.',
  },
  tip: 'Stop just before the last word of a favourite rhyme, and see what your baby does to make you finish it.',
  mention: [
    'No gestures, such as waving or lifting the arms, by the first birthday',
    'Your baby takes no weight on their legs when held',
    'No searching for something that they saw you hide',
    'No interest in to-and-fro games',
  ],
  guideIds: ['movement-milestones', 'talking', 'child-checkups'],
  sources: [sources.secondHalfYear, sources.checklists, sources.babble],
};
