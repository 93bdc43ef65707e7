export const reconnecting = [
  {
    id: 'longer-holds',
    stageId: 'reconnecting',
    title: 'Longer holds',
    suitsPregnancy: true,
    purpose: 'Builds the staying power that supports you through a day on your feet.',
    steps: [
      'Sit tall on a firm chair, with your feet flat.',
      'Lift your pelvic floor from back to front and keep it there while you breathe.',
      'If the lift fades early, let go and rest. It will lengthen with practice.',
    ],
    caesareanNote: 'Lie on your side if sitting upright still presses on the scar.',
    timer: {
      rounds: 8,
      hold: { seconds: 6, cue: 'Lift and hold' },
      release: { seconds: 6, cue: 'Let go' },
    },
  },
  {
    id: 'deep-tummy',
    stageId: 'reconnecting',
    title: 'Deep tummy draw',
    purpose: 'Wakes the muscle that wraps round your middle like a wide belt.',
    steps: [
      'Lie on your side with your knees bent, and let your tummy sag.',
      'As you breathe out, draw the part below your navel gently towards your spine.',
      'Hold it lightly enough that you could still talk, then soften.',
    ],
    caesareanNote: 'Use about half your effort. It should never sting along the scar.',
    timer: {
      rounds: 6,
      hold: { seconds: 5, cue: 'Draw in' },
      release: { seconds: 5, cue: 'Soften' },
    },
  },
  {
    id: 'pelvic-tilt',
    stageId: 'reconnecting',
    title: 'Pelvic tilt',
    purpose: 'Loosens a stiff lower back and gives your tummy some easy work.',
    steps: [
      'Lie on your back with your knees bent and a pillow under your head.',
      'Breathe out and roll your pelvis so that the small of your back meets the bed.',
      'Roll slowly back to where you began.',
    ],
    caesareanNote: 'To get up afterwards, roll on to your side and push up with your arms.',
    timer: {
      rounds: 8,
      hold: { seconds: 3, cue: 'Flatten your back' },
      release: { seconds: 4, cue: 'Roll back' },
    },
  },
  {
    id: 'heel-slides',
    stageId: 'reconnecting',
    title: 'Heel slides',
    purpose: 'Teaches your middle to stay steady while a leg moves.',
    steps: [
      'Lie on your back with your knees bent, and draw in your lower tummy.',
      'Slide one heel away, only as far as your back stays still.',
      'Slide it home, and change legs each round.',
    ],
    caesareanNote: 'Go halfway at first, and stop before you feel a stretch at the scar.',
    timer: {
      rounds: 8,
      hold: { seconds: 4, cue: 'Slide away' },
      release: { seconds: 4, cue: 'Slide home' },
    },
  },
];
