import { sources } from './sources.js';

export const reachingOut = {
  id: 'reaching-out',
  title: 'Reach, grab, taste',
  icon: 'toys',
  fromMonths: 4,
  toMonths: 5,
  premium: false,
  summary: 'Nothing within arm’s length is safe, least of all your hair.',
  intro:
    'For the first time, your baby can see something, want it and get it. It is so absorbing that feeding and sleeping can seem like interruptions. If the nights have become more broken just as the days became more fun, you are in very large company.',
  sections: {
    movement:
      'Reaching starts as a two-armed scoop and slowly gains aim. Legs lift high enough for hands to find knees, and the weight of them may tip your baby on to one side. On their front they may lift arms and legs together, as if swimming. Free time on a firm floor gives more practice than any seat can.',
    senses:
      'Lips and tongue are your baby’s finest instruments, so everything that is caught goes to the mouth to be measured. The two eyes are learning to work together and show depth. From now on, hot drinks and anything small enough to swallow belong well beyond a reach that grows every week.',
    language:
      'This is the month of the volume control. Your baby tries shrieks, growls and whispers, often repeating one for days and then dropping it. They watch your mouth closely as you speak, and pick up your tone long before your meaning. Their own name is starting to stand out from the stream.',
    relationships:
      'Laughter arrives, and with it a sense of timing. After a few rounds of the same game, your baby will start to wriggle during the pause before the kiss. They may also expect different things from each of you, bouncing from one and songs from the other. You do not need to play alike.',
  },
  tip: 'When feeds turn into sightseeing, move to the dullest corner of your home.',
  mention: [
    'Your baby does not swipe at or hold a toy',
    'One hand does everything while the other stays closed',
    'Your baby often feels stiff or floppy (if this is sudden, call an ambulance)',
  ],
  guideIds: ['night-waking', 'home-safety', 'teething-tooth-care'],
  sources: [sources.firstHalfYear, sources.checklists, sources.earlyTalk],
};
