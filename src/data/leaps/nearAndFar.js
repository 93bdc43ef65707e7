export const nearAndFar = {
  number: 5,
  title: 'Near and far',
  startDay: 158,
  endDay: 186,
  summary: 'Things can be out of reach, it turns out. So can you.',
  signs: [
    { id: 'calls-you-back', text: 'Calls out when you walk away' },
    { id: 'solemn-with-strangers', text: 'Gives new faces a long, solemn look' },
    { id: 'strains-to-reach', text: 'Strains and grumbles at things just out of reach' },
    { id: 'night-practice', text: 'Practises rolling in the middle of the night' },
    { id: 'fights-changes', text: 'Will not lie still for a nappy change' },
  ],
  happening:
    'Both eyes now work together well enough to judge depth, and the room has opened out. Your baby can see exactly what they want and exactly how far away you are, but cannot yet cross the gap. That frustration is what will drive rolling, pivoting and, in time, crawling. They also know by now who their people are, and who is not one of them.',
  afterwards: [
    'Passing things from one hand to the other',
    'Sitting for a moment, propped on both hands',
    'Raspberries, growls and the first “ba” or “ma”',
    'Leaning over to see where something fell',
  ],
  help: [
    'Keep talking when you go out of sight, so that your voice stays in the room.',
    'Let your baby work for a toy a little, and nudge it closer before the tears come.',
    'Ask visitors to say hello to you first and leave the cuddle for later.',
    'Lie on the floor and look around. Move the cables and small things that you see from there.',
  ],
  guideIds: ['separation-childcare', 'home-safety', 'starting-solids'],
};
