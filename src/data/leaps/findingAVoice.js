export const findingAVoice = {
  number: 3,
  title: 'Finding a voice',
  startDay: 81,
  endDay: 88,
  summary: 'Squeals, bubbles and a steadier head: there is a lot to try out.',
  signs: [
    { id: 'pulls-off', text: 'Breaks off a feed to look at you or the room' },
    { id: 'wants-upright', text: 'Complains when lying down and cheers up when upright' },
    { id: 'chews-fists', text: 'Chews both fists and dribbles' },
    { id: 'short-naps', text: 'Wakes from naps sooner than before' },
    { id: 'quick-moods', text: 'Goes from chatty to tearful within a minute' },
  ],
  happening:
    'With a stronger neck, your baby can choose what to look at, and turn to find a sound. Breath, lips and tongue are coming under control as well, so the voice becomes the first toy. Being sociable is hard work at this size: a few minutes of delighted chat can use up everything they have.',
  afterwards: [
    'Squeals, gurgles and perhaps a first chuckle',
    'Hands that meet over the chest and hold on to each other',
    'Hopeful swipes at anything that dangles',
    'Whole-body wriggling when you appear',
  ],
  help: [
    'Answer each sound as if it were news, then leave a gap for the next.',
    'Carry your baby against your shoulder for a tour of the room, with a hand ready behind the head.',
    'Offer several short spells on the floor in place of one long one.',
    'End a game while it is still fun, and follow it with a quiet cuddle.',
  ],
  guideIds: ['talking', 'naps-wake-windows', 'tummy-time-head-shape'],
};
