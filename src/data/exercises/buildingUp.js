export const buildingUp = [
  {
    id: 'standing-holds',
    stageId: 'building-up',
    title: 'Standing holds',
    purpose: 'Works your pelvic floor against gravity, where you need it most.',
    steps: [
      'Stand with your feet hip-width apart and your knees soft.',
      'Lift your pelvic floor without clenching your bottom or holding your breath.',
      'Let go fully. The release matters as much as the lift.',
    ],
    caesareanNote: 'Check that you are standing tall and not curling over the scar.',
    timer: {
      rounds: 10,
      hold: { seconds: 8, cue: 'Lift and hold' },
      release: { seconds: 6, cue: 'Let go' },
    },
  },
  {
    id: 'bridge',
    stageId: 'building-up',
    title: 'Bridge',
    purpose: 'Strengthens your bottom, which takes strain off your back and pelvis.',
    steps: [
      'Lie on your back with your knees bent and your feet flat.',
      'Breathe out, lift your pelvic floor and raise your hips.',
      'Lower yourself slowly, from the top of your spine down.',
    ],
    caesareanNote: 'A lift of a few centimetres is plenty to begin with.',
    timer: {
      rounds: 8,
      hold: { seconds: 4, cue: 'Hips up' },
      release: { seconds: 5, cue: 'Lower and rest' },
    },
  },
  {
    id: 'clam',
    stageId: 'building-up',
    title: 'Clam',
    purpose: 'Steadies your pelvis for walking and stairs.',
    steps: [
      'Lie on your side with your hips and knees bent.',
      'Keep your heels together and raise the top knee, without rolling backwards.',
      'Lower it with control. Turn over after five rounds.',
    ],
    caesareanNote: 'A small cushion under your tummy stops it dragging sideways.',
    timer: { rounds: 10, hold: { seconds: 3, cue: 'Open' }, release: { seconds: 4, cue: 'Close' } },
  },
  {
    id: 'all-fours-draw',
    stageId: 'building-up',
    title: 'Tummy draw on all fours',
    purpose: 'Asks more of your deep tummy muscles, with no strain down the middle.',
    steps: [
      'Kneel with your hands under your shoulders and your knees under your hips.',
      'Breathe out and lift your lower tummy, keeping your back as flat as a table.',
      'Breathe normally as you hold, then let it sink.',
    ],
    caesareanNote: 'If kneeling pulls, stand and lean your hands on a worktop.',
    timer: {
      rounds: 8,
      hold: { seconds: 6, cue: 'Draw up' },
      release: { seconds: 5, cue: 'Soften' },
    },
  },
];
