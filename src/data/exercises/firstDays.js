export const firstDays = [
  {
    id: 'deep-breathing',
    stageId: 'first-days',
    title: 'Deep breathing',
    suitsPregnancy: true,
    purpose: 'Your pelvic floor moves with your breath, so this is the softest way to find it.',
    steps: [
      'Sit propped up or lie on your side, with a hand on your lower ribs.',
      'Sigh the air out slowly and feel your tummy sink.',
      'Breathe in through your nose, letting your ribs widen and everything below go soft.',
    ],
    caesareanNote: 'Hold a folded towel over your wound if a deep breath pulls at it.',
    timer: {
      rounds: 6,
      hold: { seconds: 5, cue: 'Breathe out' },
      release: { seconds: 4, cue: 'Breathe in' },
    },
  },
  {
    id: 'gentle-squeeze',
    stageId: 'first-days',
    title: 'Gentle squeeze',
    suitsPregnancy: true,
    purpose:
      'Finds the muscles that support your bladder, womb and bowel. Feeling very little at first is common.',
    steps: [
      'Lie on your side or sit comfortably, with your thighs and bottom relaxed.',
      'Squeeze as if holding in wind, then bring the lift forwards as if stopping a wee.',
      'Keep breathing, then let go completely.',
    ],
    caesareanNote:
      'Pregnancy itself stretches these muscles, so this is for you too. Wait until the catheter is out and you are weeing normally.',
    timer: {
      rounds: 5,
      hold: { seconds: 3, cue: 'Squeeze and lift' },
      release: { seconds: 5, cue: 'Let go' },
    },
  },
  {
    id: 'quick-squeezes',
    stageId: 'first-days',
    title: 'Quick squeezes',
    suitsPregnancy: true,
    purpose: 'Trains the fast reaction that stops a leak when you cough or laugh.',
    steps: [
      'Settle in any position that takes the weight off sore places.',
      'Lift your pelvic floor in one brisk movement.',
      'Release it fully before the next one, and stop when the muscles tire.',
    ],
    caesareanNote: 'Keep your tummy soft, so that nothing tugs at the wound.',
    timer: {
      rounds: 10,
      hold: { seconds: 1, cue: 'Squeeze' },
      release: { seconds: 2, cue: 'Let go' },
    },
  },
  {
    id: 'ankle-pumps',
    stageId: 'first-days',
    title: 'Ankle pumps',
    suitsPregnancy: true,
    purpose: 'Keeps the blood moving in your legs and eases puffy feet.',
    steps: [
      'Rest with your legs out in front of you, uncrossed.',
      'Pull your toes up towards you, then point them away.',
      'If one calf is painful, red or swollen, leave this out and get medical help now.',
    ],
    caesareanNote: 'Do these often while you are spending much of the day in bed.',
    timer: {
      rounds: 10,
      hold: { seconds: 2, cue: 'Toes up' },
      release: { seconds: 2, cue: 'Toes away' },
    },
  },
];
