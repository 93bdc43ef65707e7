export const whoseHand = {
  number: 2,
  title: 'Whose hand is that?',
  startDay: 53,
  endDay: 67,
  summary: 'A fist drifts past, and your baby begins to suspect that it is theirs.',
  signs: [
    { id: 'wants-company', text: 'Protests as soon as your face goes away' },
    { id: 'comfort-sucking', text: 'Wants to suck long after the hunger has gone' },
    { id: 'hard-to-drop-off', text: 'Is plainly tired but cannot drop off' },
    { id: 'turns-away', text: 'Turns away or fusses in a busy room' },
    { id: 'studies-edges', text: 'Gets stuck gazing at stripes, shelves or shadows' },
  ],
  happening:
    'Newborn reflexes are starting to loosen their hold. Fists uncurl, and the first movements made on purpose appear among the accidental ones. Sight is sharpening too, though it is still easier to lock on to something than to look away from it. All this effort arrives just as crying is at its height; for most babies it lessens week by week from here.',
  afterwards: [
    'A hand held up and examined with great seriousness',
    'Soft “ooh” and “aah” sounds, with a pause for your answer',
    'Eyes that follow you as you cross the room',
    'A head that lifts a little higher in tummy time',
  ],
  help: [
    'Leave hands bare indoors, so that they can be seen, felt and sucked.',
    'When your baby looks away, wait. It is how they catch their breath.',
    'Start winding down at the first yawn or glazed look.',
    'First vaccinations often fall in these weeks. Ask what to expect afterwards, so that you can tell the two apart.',
  ],
  guideIds: ['crying-colic', 'newborn-sleep', 'baby-vaccinations'],
};
