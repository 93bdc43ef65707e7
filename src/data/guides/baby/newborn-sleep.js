export default {
  id: 'newborn-sleep',
  title: 'Sleep in the first three months',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 90,
  premium: false,
  keywords: [
    'newborn sleep',
    'how much sleep',
    'hours of sleep',
    'sleeps all day',
    'sleeps too much',
    'awake all night',
    'up all night',
    'day night confusion',
    'days and nights mixed up',
    'nocturnal',
    'body clock',
    'only sleeps on me',
    'only sleeps when held',
    "won't be put down",
    'wakes when put down',
    'hates the moses basket',
    "won't sleep in bassinet",
    'transfer to crib',
    'noisy sleeper',
    'squirms in sleep',
    'twitching in sleep',
    'smiles in sleep',
    'restless',
    'active sleep',
    'startle reflex',
    'moro',
    'wakes every two hours',
    'longer stretches',
    'wake to feed',
    'no pattern',
    'newborn routine',
    'newborn schedule',
    'fourth trimester',
    'first weeks',
    'week old',
    'grunts in sleep',
    'noises at night',
    'sleeps hours a day',
    'hardly awake',
    'thinks night is day',
    'wide awake at night',
    'eyes ping open',
    'moment I put her down',
    'arms fling out',
    'jerks awake',
    'flails',
    'short bursts',
    'longest stretch',
    'sleep longer at night',
    'eyelids flutter',
    'only sleeps in my arms',
    'only sleeps on a person',
    'sleeps on us',
    'in arms',
    'back touches the mattress',
    'ten minutes in the basket',
    'farm animal',
    'snorts and squeaks',
    'so loud at night',
    'parties all night',
    'back to front days',
    'upside down',
    '18 hours a day',
    'all she does is sleep',
    'startles himself awake',
    'too early for a routine',
    'two hours at a time',
    'when do nights get longer',
    'eyes half open',
  ],
  body: `## In short

Newborns usually sleep 14 to 17 hours in every 24, in short stretches spread across day and night. They wake because they need to feed, and are too young for a schedule. Longer night stretches tend to appear by about 3 months.

## What is normal

- Sleep needs vary widely in the first three months, and anything from 11 to 19 hours a day can be fine for a baby who feeds well and is alert when awake.
- A newborn commonly sleeps one to three hours between feeds. By 3 months many manage four or five hours in a row at night, and most still wake once or twice.
- Babies are born unable to tell day from night, so dozing all day and being lively at 3 a.m. is common. The body clock takes a few months to settle.
- Young babies are restless sleepers who twitch, wriggle, suck and smile, and stir about every 40 minutes.
- Many newborns sleep best on a parent and wake when put down. Comforting them does not spoil them.

## What helps

- To sort out mixed-up days and nights, keep daytime bright with ordinary household noise, and nights dim and quiet.
- At night feeds, use a low, warm light, speak softly and change the nappy only if it is dirty or very wet.
- When your baby squirms with closed eyes, watch for a moment before lifting them, as they may still be asleep. Go to them if they cry.
- If your baby only sleeps in your arms, keep trying the cot when they are fed and drowsy, resting a hand on their chest for a minute. Take shifts with another adult so that whoever is holding the baby stays awake.
- In the first weeks a baby needs at least eight feeds a day, so wake a sleepy newborn who would otherwise miss them.

## When to ask for help

**Get emergency help** if your baby has a temperature of 38 °C or more or below 36 °C, is hard to wake, limp or blue, grunts with each breath, has long pauses in breathing, has jerks that continue when you hold the limb, or is yellow and too sleepy to feed. **Phone your midwife or doctor now** if your baby keeps missing feeds or has fewer wet nappies.

**Mention it soon** if sleep is regularly far outside the usual range, or you are too exhausted to cope.`,
  sources: [
    {
      title: "HSE: Newborn's sleep needs at 0 to 3 months",
      url: 'https://www2.hse.ie/babies-children/sleep/newborns/',
    },
    {
      title: 'HSE: Helping your child get back to sleep, 0 to 6 months',
      url: 'https://www2.hse.ie/babies-children/sleep/child-back-to-sleep-0-6-months/',
    },
    {
      title: 'West Yorkshire Healthier Together (NHS): Sleep',
      url: 'https://wyhealthiertogether.nhs.uk/parentscarers/keeping-your-child-safe-and-healthy/sleep',
    },
    {
      title: 'Healthy WA: Sleep at 0 to 3 months',
      url: 'https://www.health.wa.gov.au/sitecore/content/Healthy-WA/Articles/S_T/Sleep-0-3-months',
    },
  ],
};
