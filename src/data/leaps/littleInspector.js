export const littleInspector = {
  number: 6,
  title: 'The little inspector',
  startDay: 235,
  endDay: 263,
  summary: 'Every crumb needs examining, and every goodbye is taken personally.',
  signs: [
    { id: 'tears-at-goodbye', text: 'Cries when you leave the room' },
    { id: 'one-person-only', text: 'Wants one person, and nobody else will do' },
    { id: 'hides-face', text: 'Hides in your neck when someone says hello' },
    { id: 'checks-at-night', text: 'Wakes at night and needs to know that you are there' },
    { id: 'pokes-at-specks', text: 'Pokes at labels, buttons and specks on the floor' },
    { id: 'objects-to-losing', text: 'Objects loudly when something is taken away' },
  ],
  happening:
    'Memory has grown strong enough to hold on to things that cannot be seen. A spoon under a cloth is still a spoon, and a parent behind a door is a parent who could be here and is not. Meanwhile finger and thumb are learning to meet, so the smallest details are suddenly worth studying. Clinging and exploring belong together: your baby checks that you are there, then goes back to work.',
  afterwards: [
    'Searching for a toy that you have hidden',
    'Strings of babble, such as “bababa” and “mamama”',
    'Arms lifted to ask for a carry',
    'Some way of getting about, quite possibly backwards',
  ],
  help: [
    'Say a short, cheerful goodbye every time. Slipping away makes a baby keep watch.',
    'Play plenty of peekaboo. It is a rehearsal for leaving and coming back.',
    'If you are the parent out of favour, keep turning up. The preference moves around.',
    'Check the floor daily for coins, magnets and button batteries.',
  ],
  guideIds: ['separation-childcare', 'night-waking', 'home-safety'],
};
