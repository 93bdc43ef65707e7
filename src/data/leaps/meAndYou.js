export const meAndYou = {
  number: 10,
  title: 'Me, you and mine',
  startDay: 494,
  endDay: 529,
  summary: 'Your toddler is working out that they are someone, and that you are someone else.',
  signs: [
    { id: 'no-to-everything', text: 'Says or shakes “no”, even to favourite things' },
    { id: 'guards-things', text: 'Guards toys, and your lap, from other children' },
    { id: 'just-so', text: 'Needs the right cup and the usual chair' },
    { id: 'baby-again', text: 'Wants to be carried and fed like a baby again' },
    { id: 'new-fears', text: 'Is newly wary of the vacuum cleaner, the bath or dogs' },
    { id: 'calls-at-night', text: 'Calls for you at bedtime or in the night' },
  ],
  happening:
    'Around the middle of the second year, many children begin to recognise the face in the mirror. With a self come belongings, preferences and the unsettling discovery that you can want something different. Saying no is a way to feel that self from the inside. Rituals and extra babying are the counterweight: proof that the important things have stayed the same.',
  afterwards: [
    'Feeding a teddy or tucking it into bed',
    'A worried look, or a pat, when someone cries',
    'New words arriving faster, and later in pairs',
    'Open pride in a job done alone',
  ],
  help: [
    'Ask only when no is an acceptable answer. Otherwise tell: “It’s time for shoes.”',
    'Name the feeling and keep the limit: “You’re cross. We’re still going home.”',
    'Do not expect sharing yet. Show taking turns, and keep the turns short.',
    'Give the extra cuddles freely. Being allowed to be small makes it easier to be big.',
  ],
  guideIds: ['tantrums', 'settling-bedtime', 'siblings-pets'],
};
