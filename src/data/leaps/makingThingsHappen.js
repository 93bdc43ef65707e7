export const makingThingsHappen = {
  number: 4,
  title: 'Making things happen',
  startDay: 102,
  endDay: 137,
  summary: 'Reach, grab, taste, repeat. Sleep often changes at the same time.',
  signs: [
    { id: 'more-night-waking', text: 'Wakes more often at night than a month ago' },
    { id: 'distracted-feeds', text: 'Is too curious to finish a daytime feed' },
    { id: 'catnaps', text: 'Naps in short snatches' },
    { id: 'cross-at-misses', text: 'Gets cross when a grab misses' },
    { id: 'bored-quickly', text: 'Wants a new view every few minutes' },
    { id: 'twists-over', text: 'Twists to one side on the changing mat' },
  ],
  happening:
    'Eyes and hands have started to work as a team, and your baby is finding out that what they do has results: a kick shakes the pram, a shout brings you. Sleep is maturing too, into cycles with lighter stretches between them, so a baby who slept well may surface again and again. This is a long window. Expect good days scattered through it, not five hard weeks in a row.',
  afterwards: [
    'Reaching for something and getting it',
    'Everything going to the mouth for a proper look',
    'Pushing up on the forearms, and maybe a surprise roll',
    'Laughing before the tickle has even arrived',
  ],
  help: [
    'Feed somewhere boring. A dim, quiet room often rescues a distracted feed.',
    'Keep bedtime to the same three or four small steps, in the same order.',
    'Change nappies on the floor, and stop swaddling at the first sign of rolling.',
    'Share out the nights if you can. Broken sleep now is not a habit that you caused.',
  ],
  guideIds: ['night-waking', 'settling-bedtime', 'safe-sleep'],
};
