export default {
  id: 'rest-sharing-load',
  title: 'Rest, your relationship and sharing the load',
  stage: 'mother',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    "I'm exhausted",
    "I'm so tired",
    'shattered',
    'knackered',
    'zombie',
    'sleep deprived',
    'sleep deprivation',
    'running on empty',
    'burnt out',
    'burnout',
    'need a break',
    'time for myself',
    'me time',
    'share the nights',
    'shifts',
    'take turns',
    "partner doesn't help",
    'husband',
    'wife',
    'boyfriend',
    'other half',
    'do everything myself',
    'mental load',
    'unfair',
    'resent',
    'resentment',
    'arguing',
    'bickering',
    'fighting',
    'relationship',
    'marriage',
    'feel like roommates',
    'date night',
    'housework',
    'chores',
    'messy house',
    'dad feels left out',
    'ask for help',
    'single parent',
    'solo parenting',
    'no family nearby',
    'lonely',
    'isolated',
    'rest',
    'break',
    'split the nights',
    'divide',
    'fair',
    'who is more tired',
    'row',
    'snap at each other',
    'sleeps through it all',
    'never gets up',
    'pull his weight',
    'does nothing',
    'default parent',
    'partner back at work',
    'alone all day',
    'on my own',
    'no time to shower',
    'laundry',
    'cooking',
    'couple',
    'drifting apart',
    'cope on no sleep',
    'mum friends',
    'support',
    'flatmates',
    'housemates',
    'ships in the night',
    'keeping score',
    'lie-in',
    'waits to be told',
    'have to ask',
    'I remember everything',
    'all falls on me',
    'because he works',
    'snores while I',
    'his hobbies',
    'five minutes to myself',
    'hour off',
    'only talk about the baby',
    "at each other's throats",
    'criticise',
    'sleep when the baby sleeps',
    'house is a tip',
    'washing piling up',
    'works away',
    'no village',
    'accept help',
    'who does what',
    'nap when he naps',
    'nothing gets done',
  ],
  body: `## In short

Broken sleep makes everything harder, including being kind to each other, so treat rest as a need. Split the nights and the chores on purpose, lower your standards at home and accept help. If you are parenting alone, line up one or two people who can give you a regular break.

## What is normal

Months of interrupted nights leave most parents foggy, short-tempered or tearful at times. Problems look bigger on little sleep than they really are.

Even strong couples argue more after a baby. There is less time for each other, and one of you may feel invisible while the other feels shut out.

Two parents will soothe, dress and bath a baby differently. Confidence comes from doing it without being corrected.

## What helps

- Share the nights in shifts, so that each of you gets one unbroken stretch. If you breastfeed, your partner can do the nappies and settling, or take the baby in the morning.
- Lie down during one of your baby's naps, even if you do not sleep, and try a week of really early nights. If you feel yourself nodding off on a sofa or armchair, put your baby in the cot first.
- To share the mental load, list every job, including the planning and remembering, and give each one an owner. Look at the list again as things change.
- Raise resentment at a calm moment, with one specific request, and thank each other for small things. Ten minutes together without phones counts as time as a couple.
- Give friends and relatives a definite task: a meal, a load of washing or an hour's walk with the pram. A local parent and baby group helps with lonely days.
- Each parent needs a break that they can count on, so put it in the calendar.
- If you reach the end of your tether, lay your baby safely in the cot and step away for a few minutes. Never shake a baby.

## When to ask for help

**Phone a crisis line or the emergency services now** if you fear that you might hurt yourself or your baby, or if anyone at home frightens, threatens or hurts you.

**Mention it soon** to your midwife or doctor if you cannot sleep even when your baby does, rest makes no difference to the exhaustion, either of you feels low on most days, or the arguments are not easing.`,
  sources: [
    {
      title: 'Central and North West London NHS: Sleep and tiredness after having a baby',
      url: 'https://hillingdoncyp.cnwl.nhs.uk/0-4-years/parents-health/post-pregnancy/sleep-and-tiredness-after-having-baby',
    },
    {
      title: 'Buckinghamshire Healthcare: Working together',
      url: 'https://www.buckshealthcare.nhs.uk/birthchoices/your-newborn-baby/transition-to-parenthood/working-together/',
    },
    {
      title: 'NCT: Your relationship after having a baby',
      url: 'https://www.nct.org.uk/life-parent/your-relationship-couple/relationship-changes/your-relationship-after-having-baby-mums-perspective',
    },
    { title: 'COPE: Lack of sleep', url: 'http://cope.org.au/first-year/first-weeks/lack-sleep/' },
  ],
};
