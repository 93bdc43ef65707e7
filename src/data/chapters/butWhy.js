import { sources } from './sources.js';

export const butWhy = {
  id: 'but-why',
  title: 'But why?',
  icon: 'emoji-objects',
  fromMonths: 30,
  toMonths: 36,
  premium: true,
  summary: 'Questions, stories and the first real friends.',
  intro:
    'The baby who could only be understood by guesswork can now tell you about their day, make a joke and argue a case. As the third birthday approaches, your child’s world widens to take in friends, yesterday and tomorrow. They will still need your lap at the end of it.',
  sections: {
    movement:
      'Running now includes corners and stopping. Your child may balance for a moment on one leg, take the stairs with alternate feet and try the pedals of a tricycle. By three most can use a fork, pull on some loose clothes and copy a circle. Allow ten extra minutes, and accept the back-to-front trousers.',
    senses:
      'Time is taking shape, though “yesterday” may mean anything that has ever happened. Counting is a chant with a few numbers missing, and scribbles are given names once they are finished. Your child can remember a warning, such as that the oven is hot, but cannot be relied on to act on it when excited.',
    language:
      'By three, most children keep a short conversation going, ask who, what, where or why, and can be understood by other people most of the time. Slips like “I runned” show that they have worked out a rule. Stumbling over words is common while thoughts outrun the mouth; slow your own speech and let them finish.',
    relationships:
      'Your child joins other children’s games, and one name may start to come up at home. Taking turns is possible with help. They can begin to say “I’m sad” in place of showing it, at least on a good day. Talking over small events at bedtime helps them to make sense of their feelings, and of other people’s.',
  },
  tip: 'When the fifth “why?” arrives, try “What do you think?” The answers are worth writing down.',
  mention: [
    'People outside the family can rarely understand your child at three',
    'No short sentences or questions',
    'Stumbling over words that upsets your child or worries you',
    'Very frequent falls, or real trouble with stairs',
  ],
  guideIds: ['talking', 'potty-readiness', 'siblings-pets'],
  sources: [sources.checklists, sources.sentences],
};
