export const aMindOfMyOwn = {
  number: 9,
  title: 'A mind of my own',
  startDay: 417,
  endDay: 452,
  summary: 'Big plans, few words, and a keen interest in what you will do about it.',
  signs: [
    { id: 'floor-protests', text: 'Arches or drops to the floor when stopped' },
    { id: 'tests-with-a-look', text: 'Looks straight at you, then does the forbidden thing' },
    { id: 'throws-or-bites', text: 'Throws, hits or bites when frustrated' },
    { id: 'refuses-help', text: 'Pushes your help away, then cries for it' },
    { id: 'climbs', text: 'Climbs on everything' },
    { id: 'bedtime-protest', text: 'Holds on tight at bedtime' },
  ],
  happening:
    'Your toddler has become an experimenter. If one way fails they try another, on lids, on furniture and on you. Doing the same forbidden thing ten times is a way of asking whether the rule is always true. Wanting is now very strong, while the ability to stop or wait is years from finished, so feelings come out through the whole body.',
  afterwards: [
    'Solving small problems, such as using a stick to reach a ball',
    'A few more words, with “no” among the favourites',
    'Clowning to make you laugh',
    'Wandering further off, with glances back to check on you',
  ],
  help: [
    'Have few rules, and keep those the same whoever is in charge.',
    'Say what to do: “Feet on the floor” is easier to follow than “Don’t climb”.',
    'Offer two choices that both suit you.',
    'In a meltdown, stay close and say little. Stop any hitting gently, and cuddle when it is wanted.',
  ],
  guideIds: ['tantrums', 'talking', 'home-safety'],
};
