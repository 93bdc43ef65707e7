import { sources } from './sources.js';

export const bigFeelings = {
  id: 'big-feelings',
  title: 'Small person, big feelings',
  icon: 'favorite',
  fromMonths: 18,
  toMonths: 21,
  premium: true,
  summary: '“No”, “mine” and a banana that broke in the wrong place.',
  intro:
    'Your toddler now has a clear picture of how things ought to be, and almost no way to cope when they are not. Tantrums usually start around here. They are not a plan to get the better of you, and they are no verdict on your parenting. The joy is just as outsized as the fury.',
  sections: {
    movement:
      'Walking turns into something like running, with steering to follow later. Your toddler may go upstairs upright while holding your hand, back into a small chair, and dance by bobbing at the knees. They need to move for much of the day, and a bad mood indoors often disappears on the doorstep.',
    senses:
      'Many children now realise that the face in the mirror is their own. They start to match like with like, turn pages and notice the smallest change in a familiar thing. That sharp eye can make new food look suspicious. Keep putting a little on the plate beside something trusted, with no pressure to eat it.',
    language:
      'For many toddlers the trickle of words becomes a stream in these months, and for others that comes a bit later. One word does the job of a sentence, and one name may cover a whole family, so that every animal is a dog. Hand back what they said with one word added: “Bus.” “Yes, big bus!”',
    relationships:
      'In a tantrum your child cannot listen to reasons, so save your breath, keep them safe and stay near. Your calm is what they borrow until they grow their own. Afterwards, a cuddle and a few words are enough: “You wanted to stay. That was hard.” When you lose your own temper, saying sorry teaches something too.',
  },
  tip: 'Give notice before a change, in things that can be counted: “Two more slides, then the buggy.”',
  mention: [
    'Your child is not walking alone',
    'New words are not appearing',
    'Your child rarely looks at you to share something',
    'The tantrums frighten you, or someone is getting hurt',
  ],
  guideIds: ['tantrums', 'toddler-eating', 'settling-bedtime'],
  sources: [sources.secondYear, sources.tantrums, sources.firstWords],
};
