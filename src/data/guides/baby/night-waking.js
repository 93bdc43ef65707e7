export default {
  id: 'night-waking',
  title: 'Night waking and early mornings',
  stage: 'baby',
  ageFromDays: 90,
  ageToDays: 730,
  premium: true,
  keywords: [
    'wakes at night',
    'night wakings',
    'wakes every hour',
    'hourly waking',
    'keeps waking',
    'frequent waking',
    'sleep through',
    'sleeping through the night',
    'sttn',
    'sleep regression',
    '4 month regression',
    '8 month regression',
    'used to sleep well',
    'broken nights',
    'bad nights',
    'split night',
    'wide awake at 2am',
    'middle of the night',
    'false start',
    'early waking',
    'early riser',
    'up at 5am',
    'wakes too early',
    'dawn',
    'blackout blind',
    'night feeds',
    'night weaning',
    'drop night feed',
    'bottle at night',
    'dream feed',
    'habit or hunger',
    'resettle',
    'back to sleep',
    'sleep cycles',
    'wakes crying',
    'nightmares',
    'night terrors',
    'snoring',
    'wakes',
    'wakes times a night',
    'up every two hours',
    'up all night',
    'waking again',
    'sleep has fallen apart',
    'starts the day at 5',
    'up for the day',
    'sleep later in the morning',
    'awake for hours at night',
    'wants to play at night',
    'still need milk at night',
    'stop night feeds',
    'wakes soon after bedtime',
    'clock change',
    'up with the birds',
    'crack of dawn',
    'lark',
    '5am',
    '4.30',
    '3am',
    '2am party',
    'whatever time he goes to bed',
    'like clockwork',
    'six times a night',
    'like a newborn again',
    'good sleeper until now',
    'gone backwards',
    'nights have got worse',
    'ever sleep a full night',
    'hour after going down',
    'wakes for milk',
    'out of habit',
    'chatting in the cot at night',
    'small hours',
  ],
  body: `## In short

Waking at night is normal throughout the first two years, and is not a sign that you have done something wrong. Children surface between sleep cycles and often need help to drop off again. Calm, dull, predictable responses make that easier over time.

## What is normal

- Many healthy babies do not sleep through the night. In one study of nearly 400, 57% did not sleep eight hours in a row at 6 months and 43% still did not at a year, with no link to their development.
- A baby who slept well may start waking often again, which parents call a sleep regression. Changing sleep cycles, a cold, teething or missing you can all play a part, and the timing differs from child to child.
- Babies under 6 months usually still need milk at night, and breastfed babies may want it for longer.
- Most older babies sleep 10 to 12 hours overnight, so a child who is asleep by 7 p.m. may simply be rested at 5 or 6 a.m.

## What helps

- When a baby over 6 months stirs or grumbles, give it a minute to see whether they resettle. If the crying builds, go in, soothe them quietly and lay them back in their own bed.
- If your child is wide awake in the middle of the night, keep the room dark and avoid play. When it keeps happening, look at whether naps have grown too long or too late.
- Children resettle more easily when they wake where they fell asleep, so practise dropping off in the cot at bedtime first.
- Night weaning can begin, if you want it to, once your baby is eating full meals and growing steadily, often at around 9 months. Shrink one night feed at a time and offer comfort in its place.
- For early waking, black out the window, check for morning noise or a cold room, and keep things night-like until getting-up time.

## When to ask for help

**Call an ambulance** if your child struggles for breath, has long pauses in breathing, or has a weak, shrill or unending cry. **Phone a doctor now** if they wake with a fever and seem unwell, or seem to be in pain.

**Mention it soon** to your paediatrician if your child snores loudly or gasps on most nights, seems woken by pain or itching, or is gaining weight slowly. Tell your own doctor if broken nights are wearing down your mood.`,
  sources: [
    {
      title: 'HSE: Helping your child get back to sleep, 6 months and older',
      url: 'https://www2.hse.ie/babies-children/sleep/child-back-to-sleep-0-6-months/child-back-to-sleep-6-months-plus/',
    },
    {
      title: 'HSE: Sleep needs at 6 months to 2 years',
      url: 'https://www2.hse.ie/babies-children/sleep/childs-sleep-needs-6-months-2-years/',
    },
    {
      title: 'Pediatrics (2018): Uninterrupted infant sleep, development, and maternal mood',
      url: 'https://pubmed.ncbi.nlm.nih.gov/30420470/',
    },
    {
      title: 'Healthier Together (NHS): Snoring and obstructive sleep apnoea',
      url: 'https://www.nenc-healthiertogether.nhs.uk/parentscarers/conditions/snoringobstructive-sleep-apnoea',
    },
  ],
};
