import { sources } from './sources.js';

export const wordsTogether = {
  id: 'words-together',
  title: 'Words hold hands',
  icon: 'chat-bubble',
  fromMonths: 21,
  toMonths: 24,
  premium: true,
  summary: '“More milk.” “Daddy gone.” “Me do it.”',
  intro:
    'Somewhere on the way to the second birthday, two words meet and make a tiny sentence. At last you get to hear what has been going on in there. Much of it turns out to be instructions, and the commonest is that your child would like to do it themselves.',
  sections: {
    movement:
      'By two, most children run, kick a ball and manage a few stairs on their feet. Jumping is rehearsed with great effort and no lift-off. A spoon mostly arrives the right way up, and socks, hats and sometimes nappies come off with ease. Speed is well ahead of any sense of danger, so hold hands near roads and water.',
    senses:
      'The two hands now take different jobs, one holding the pot while the other works the lid. Your child may pause and think before acting, where once they would simply have tried. Play often has a theme that lasts for weeks, such as lining things up, wrapping them or moving them all to another room.',
    language:
      'Most children join two words by their second birthday, and can point to a few body parts or pictures when asked. Pronunciation is private: you may be the only interpreter. The same book every night is doing useful work, because knowing what comes next lets your child join in.',
    relationships:
      'Your child notices when someone is hurt, and may stop, look worried or bring their own comforter. Sharing is still beyond them, and snatching is not unkindness. Play beside other children goes best when it is short, with an adult close by and two of the most wanted thing.',
  },
  tip: 'Start a job and let your child finish it: you put the sock over the toes, and they pull it up.',
  mention: [
    'No two-word phrases by the second birthday',
    'Your child does not follow simple instructions',
    'No pretending, such as feeding a teddy',
    'Walking is still very unsteady, or always on tiptoe',
  ],
  guideIds: ['talking', 'child-checkups', 'potty-readiness'],
  sources: [sources.secondYear, sources.checklists, sources.firstWords],
};
