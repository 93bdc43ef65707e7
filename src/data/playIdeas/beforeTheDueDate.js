export const beforeTheDueDate = [
  {
    id: 'still-hands',
    title: 'Still hands',
    minutes: 3,
    area: 'senses',
    steps: [
      'Warm your clean hands and say a quiet hello.',
      'Cup one around your baby’s head and the other around the feet.',
      'Stay quite still, then lift away slowly, one hand at a time.',
    ],
    nurtures:
      'Steady touch recalls the snugness of the womb, and is easier to take in than stroking.',
    care: 'On a neonatal unit, ask the nurse whether now is a good moment.',
  },
  {
    id: 'the-same-hello',
    title: 'The same hello',
    minutes: 1,
    area: 'language',
    steps: [
      'Choose a few words, such as “Hello, little one, it’s me.”',
      'Say them softly before you touch or lift.',
      'Wait for a few breaths and watch for a flicker of an answer.',
    ],
    nurtures: 'A greeting that never changes becomes the first thing that your baby can predict.',
  },
  {
    id: 'a-finger-to-hold',
    title: 'A finger to hold',
    minutes: 2,
    area: 'relationships',
    steps: [
      'Wash and warm your hands.',
      'Rest your little finger in your baby’s palm.',
      'If the fingers close, stay for as long as they hold on.',
    ],
    nurtures:
      'Grasping helps an early baby to feel steady, and lets them be the one who holds you.',
  },
  {
    id: 'one-low-hum',
    title: 'One low hum',
    minutes: 2,
    area: 'senses',
    steps: [
      'Settle close to your baby’s head.',
      'Hum three or four slow notes, no louder than a whisper.',
      'Pause, and go on only if the face and hands stay soft.',
    ],
    nurtures: 'Low, simple sound is close to what your baby heard before birth.',
  },
  {
    id: 'just-watching',
    title: 'Just watching',
    minutes: 4,
    area: 'relationships',
    steps: [
      'Sit where you can see your baby’s face and hands.',
      'Without touching, notice each stretch, frown and sigh.',
      'Pick out one thing that they do when comfortable.',
    ],
    nurtures:
      'You are learning a language that only your baby speaks, and will soon be its best reader.',
  },
  {
    id: 'a-wall-for-small-feet',
    title: 'A wall for small feet',
    minutes: 2,
    area: 'movement',
    steps: [
      'Rest your warm palm against the soles of both feet.',
      'Let the knees stay bent.',
      'When your baby pushes, give a little, then be there again.',
    ],
    nurtures:
      'Something to push against lets legs stretch and curl back, as they would have done inside.',
    care: 'On a neonatal unit, ask the nurse to show you how around any lines.',
  },
  {
    id: 'news-from-home',
    title: 'News from home',
    minutes: 3,
    area: 'language',
    steps: [
      'Lean in and lower your voice.',
      'Describe one room at home, or one person who is longing to meet them.',
      'Leave long gaps, and stop at a yawn or spread fingers.',
    ],
    nurtures: 'The rise and fall of your speech is laying the ground for language already.',
  },
  {
    id: 'shade-for-a-peek',
    title: 'Shade for a peek',
    minutes: 2,
    area: 'senses',
    steps: [
      'Wait for a moment when your baby is awake and calm.',
      'Hold your hand above their brow like the peak of a cap.',
      'If the eyes open, keep your face still and let them look.',
    ],
    nurtures:
      'Early babies open their eyes more readily in dim light, and a quiet face is plenty to see.',
  },
  {
    id: 'hands-to-chin',
    title: 'Hands to chin',
    minutes: 2,
    area: 'movement',
    steps: [
      'Notice when an arm has flung out and seems lost.',
      'With your palm, slowly guide it back towards the chin.',
      'Rest your hand lightly there until your baby settles.',
    ],
    nurtures: 'Hands near the face are the beginning of being able to calm oneself.',
    care: 'Never move a limb against resistance, or one with a line in it.',
  },
  {
    id: 'ten-slow-breaths',
    title: 'Ten slow breaths',
    minutes: 2,
    area: 'relationships',
    steps: [
      'Hold your baby, or rest a hand on them, in the way that you have been shown.',
      'Drop your shoulders and take ten slow breaths.',
      'Feel their small, quick ones alongside yours.',
    ],
    nurtures:
      'Your baby feels the softening in your hands, and you get two minutes of rest as well.',
    care: 'Keep their face clear, and put them back to bed if you feel sleepy.',
  },
];
