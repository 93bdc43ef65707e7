import { sources } from './sources.js';

export const firstSteps = {
  id: 'first-steps',
  title: 'Letting go',
  icon: 'directions-walk',
  fromMonths: 12,
  toMonths: 15,
  premium: true,
  summary: 'First steps and first words, each in its own good time.',
  intro:
    'You have both come through a whole year. Now everyone asks whether your child is walking yet, and the honest answer is that it matters very little: healthy children take their first steps alone anywhere between about eight and eighteen months. Some put their effort into feet first, and others into words or fingers.',
  sections: {
    movement:
      'Standing alone often happens by mistake, when both hands are busy. First steps are wide-legged, with arms held high and sitting down as the only brake. New walkers fall many times a day and mostly mind less than you do. When it is urgent, they will drop to all fours for a while yet.',
    senses:
      'Things now have purposes. A brush goes to the hair, a cup to the mouth and anything oblong to the ear. Your child may balance one block on another, and loves lids, doors and switches. Growth slows after the first year, so a smaller or choosier appetite is to be expected.',
    language:
      'By fifteen months most children try a word or two besides their names for you. “Ba” for ball counts, and so does “woof”. The pointing finger matters even more, since it asks for things and asks what they are called. There is no need to correct: just say the word back properly, as if you were agreeing.',
    relationships:
      'Affection becomes something that your child gives, in open-mouthed kisses and running hugs. Other children are fascinating, to be watched and played beside more than with. If childcare is starting, tears at the door and a collapse at pick-up are both usual. They save the biggest feelings for the safest person.',
  },
  tip: 'Let one short outing a day go at your child’s pace, even if you only reach the second drain cover.',
  mention: [
    'Not pulling up or moving along furniture',
    'No pointing to ask for things by fifteen months',
    'Your child does not seem to know any everyday words',
  ],
  guideIds: ['movement-milestones', 'toddler-eating', 'separation-childcare'],
  sources: [sources.secondYear, sources.motorWindows, sources.firstWords],
};
