export const wakingUp = {
  number: 1,
  title: 'Waking up',
  startDay: 32,
  endDay: 39,
  summary: 'The newborn haze lifts, and everything is suddenly rather a lot.',
  signs: [
    { id: 'evening-crying', text: 'Cries more, above all towards evening' },
    { id: 'only-in-arms', text: 'Settles in your arms and wakes when put down' },
    { id: 'feeds-in-runs', text: 'Asks for one feed on top of another' },
    { id: 'startles', text: 'Jumps at sounds that used to pass unnoticed' },
    { id: 'long-stares', text: 'Stares at a window or a face, then dissolves into tears' },
  ],
  happening:
    'For the first weeks, sleepiness kept the world at arm’s length. Now your baby is awake for longer and takes in more light, noise and movement, with no way yet to turn any of it down. Crying is also climbing towards its usual peak at six to eight weeks. Your smell, warmth and heartbeat are what they know best, so that is where they want to be.',
  afterwards: [
    'Longer, steadier looks into your eyes',
    'A first smile that is clearly meant for you',
    'Going still to listen when you speak',
    'Small, throaty sounds of contentment',
  ],
  help: [
    'Make evenings dull on purpose: one lamp, low voices, no visitors.',
    'Feed when your baby asks, even if the last feed has only just ended.',
    'Stay with one kind of soothing for a few minutes. Each change is one more thing to take in.',
    'If the crying gets to you, lay your baby on their back in the cot and step out for a few minutes. Never shake a baby.',
  ],
  guideIds: ['crying-colic', 'feeding-rhythm', 'rest-sharing-load'],
};
