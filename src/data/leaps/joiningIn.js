export const joiningIn = {
  number: 8,
  title: 'Joining in',
  startDay: 354,
  endDay: 382,
  summary: 'Whatever you are doing, your child would like to do it too.',
  signs: [
    { id: 'wants-your-things', text: 'Wants your cup, your keys and your dinner' },
    { id: 'points-and-shouts', text: 'Reaches or points, and wails if you guess wrong' },
    { id: 'holds-your-legs', text: 'Hangs on to your legs while you are busy' },
    { id: 'resists-a-nap', text: 'Fights one of the day’s naps' },
    { id: 'uneven-appetite', text: 'Eats heartily one day and picks the next' },
  ],
  happening:
    'After a year of watching, your child understands what everyday things are for and wants a part in using them. They know far more words than they can say, which makes for many misunderstandings. Standing and stepping take up a great deal of energy, and for many families childcare starts about now as well. It is a lot of change for one small person.',
  afterwards: [
    'Wiping, stirring and brushing, just as you do',
    'A sound or word that always means the same thing',
    'Fetching something familiar when you ask and point',
    'Hugs that are their own idea',
  ],
  help: [
    'Hand over a small piece of the real job: a sock to drop in the machine, a cloth for the table.',
    'Give the word for whatever is being pointed at, even when the answer is no.',
    'Keep offering the refused nap for a while. It often comes back.',
    'After time apart, sit on the floor together for five minutes before you do anything else.',
  ],
  guideIds: ['toddler-eating', 'naps-wake-windows', 'separation-childcare'],
};
