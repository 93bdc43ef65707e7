export const strength = [
  {
    id: 'full-holds',
    stageId: 'strength',
    title: 'Ten-second holds',
    purpose: 'The one to keep for life. It fits into a queue or a boiling kettle.',
    steps: [
      'Stand, or walk slowly round the room.',
      'Lift your pelvic floor as high as you can and keep breathing.',
      'Relax all the way before you lift again.',
    ],
    caesareanNote: 'Numbness near the scar can last for months and need not stop you.',
    timer: {
      rounds: 10,
      hold: { seconds: 10, cue: 'Lift and hold' },
      release: { seconds: 6, cue: 'Let go' },
    },
  },
  {
    id: 'chair-squat',
    stageId: 'strength',
    title: 'Chair squat',
    purpose: 'Rehearses lifting with your legs while your pelvic floor joins in.',
    steps: [
      'Stand in front of a steady chair, with your feet a little apart.',
      'Send your hips back until you almost touch the seat.',
      'Breathe out, lift your pelvic floor and stand up.',
    ],
    caesareanNote: 'Sit right down between rounds until standing up feels easy.',
    timer: {
      rounds: 10,
      hold: { seconds: 3, cue: 'Lower and hover' },
      release: { seconds: 4, cue: 'Stand tall' },
    },
  },
  {
    id: 'opposite-reach',
    stageId: 'strength',
    title: 'Opposite arm and leg',
    purpose: 'Brings your back, tummy and balance together.',
    steps: [
      'Start on all fours with your lower tummy drawn in.',
      'Reach one arm forwards and the other leg back, keeping your hips level.',
      'Change sides each round. If your tummy domes, move only the arm.',
    ],
    caesareanNote: 'Slide your toes along the floor before you try lifting the leg.',
    timer: {
      rounds: 8,
      hold: { seconds: 5, cue: 'Reach' },
      release: { seconds: 4, cue: 'Come back' },
    },
  },
  {
    id: 'supported-lunge',
    stageId: 'strength',
    title: 'Supported lunge',
    purpose: 'Prepares each leg for getting up off the floor, and later for running.',
    steps: [
      'Hold a worktop and take a long step back with one foot.',
      'Bend both knees a little, with your body upright.',
      'Breathe out as you rise. Change legs after four rounds.',
    ],
    caesareanNote: 'Shorten the step if the front of your hip pulls on the scar.',
    timer: {
      rounds: 8,
      hold: { seconds: 3, cue: 'Sink down' },
      release: { seconds: 4, cue: 'Rise' },
    },
  },
];
