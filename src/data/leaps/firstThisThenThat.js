export const firstThisThenThat = {
  number: 7,
  title: 'First this, then that',
  startDay: 291,
  endDay: 326,
  summary: 'Your baby knows what comes next, and has begun to have views on it.',
  signs: [
    { id: 'protests-early', text: 'Protests at the mere sight of the coat or sleeping bag' },
    { id: 'stands-in-cot', text: 'Sits or stands up in the cot instead of sleeping' },
    { id: 'grabs-spoon', text: 'Refuses the spoon unless they are holding it' },
    { id: 'up-and-down', text: 'Asks to be picked up, then at once to be put down' },
    { id: 'drops-on-purpose', text: 'Drops things on purpose and watches your face' },
  ],
  happening:
    'Your baby can now join two steps into a plan: move the cushion, then get the keys. The same skill lets them read the day, so running water means a bath and shoes mean that someone is leaving. Plans bring disappointments, because the hands cannot always manage them and you sometimes stop them. The urge to be upright can be strong enough to interrupt sleep.',
  afterwards: [
    'Putting things into a box, after weeks of only taking them out',
    'Waving, clapping or holding something up to show you',
    'Pushing an arm into a sleeve to help',
    'Pausing, briefly, when you say “no”',
  ],
  help: [
    'Say what is coming in the same few words each time: “Nappy, then milk.”',
    'Use two spoons at meals, one each.',
    'Practise getting down from standing in the daytime, so that it is easier at night.',
    'Lower the cot mattress, and fix shelves and drawers to the wall.',
  ],
  guideIds: ['movement-milestones', 'settling-bedtime', 'home-safety'],
};
