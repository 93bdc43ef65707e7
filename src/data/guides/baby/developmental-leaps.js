export default {
  id: 'developmental-leaps',
  title: 'Leaps and unsettled phases',
  stage: 'baby',
  ageFromDays: 21,
  ageToDays: 600,
  premium: true,
  keywords: [
    'leap',
    'leaps',
    'mental leap',
    'developmental leap',
    'in a leap',
    'next leap',
    'leap dates',
    'how long does a leap last',
    'are leaps real',
    'developmental spurt',
    'brain development',
    'fussy phase',
    'fussy period',
    'unsettled',
    'cranky week',
    'grumpy',
    'whiny',
    'whingy',
    'moody',
    'out of sorts',
    'not himself',
    'not herself',
    'suddenly different',
    'just a phase',
    'rough patch',
    'needy',
    'wants holding all day',
    'regression',
    'learning new skill',
    'practising at night',
    'due date or birth date',
    'adjusted age',
    'no sign of a leap',
    'schub',
    'entwicklungssprung',
    'stormy',
    'storm cloud',
    'sunny week',
    'fussy spell',
    'clingy and cranky',
    'like a different baby',
    'fussy all week',
    'grumpy for days',
    'suddenly fussy',
    'developmental',
    'growth in the brain',
    'how long will this phase last',
    'thundercloud',
    'app says',
    'science',
    'Wonder Weeks',
    'leap 4',
    'count from due date',
    'born late',
    'born early',
    'off for a week',
    'whingy all week',
    'nothing pleases him',
    'swapped my baby',
    'personality change',
    'before a new skill',
    'brain is busy',
    'going through something',
    'comes in waves',
    'not ill just grumpy',
    'next rough bit',
  ],
  body: `## In short

Many babies have spells of being clingier, more tearful and harder to settle, often called leaps, and parents sometimes notice a new skill afterwards. The evidence that these come in fixed weeks is thin, so treat any dates as a rough guide. A leap never explains a fever or a baby who seems ill.

## What is normal

- In an unsettled phase, a baby may cry more, want constant holding, sleep in shorter stretches and feed differently, while still having content, alert moments each day.
- Leap calendars place ten fussy spells at about 5, 8, 12, 19, 26, 37, 46, 55, 64 and 75 weeks. They count from the due date, so the dates fall later for a baby born early.
- On those calendars a leap lasts a week or two in the early months and up to about five weeks later on. Real babies often start, finish or skip one regardless.
- The idea of timed leaps comes from mothers' reports on just 15 babies. One small follow-up study found no such pattern and another found some support, so researchers still disagree.
- A baby who stays cheerful through a predicted leap has missed nothing. Skills arrive across wide age ranges, with or without a fussy spell first.

## What helps

- Before deciding that it is a leap, look for an everyday cause such as hunger, tiredness, sore gums, a cold or a change at home. Take a temperature if your baby feels warm.
- Give the extra closeness that your baby is asking for during a fussy phase. A sling, a walk or a quiet room can ease the day for you both.
- Keep feeds, naps and bedtime familiar through a rough patch, and leave big changes for a calmer week.
- Offer relaxed chances to practise whatever is new, such as reaching, rolling or babbling, and stop when your baby turns away.
- Expect less of yourself in unsettled weeks, and accept help with meals, chores and nights.

## When to ask for help

**Phone a doctor now**, whatever the calendar says, if your baby has a fever, refuses feeds, has fewer wet nappies, cries in an unfamiliar way or loses a skill. **Get emergency help** for 38 °C or more under 3 months, a weak or shrill cry, or a baby who is limp, hard to wake or struggling to breathe.

**Mention it soon** to your midwife or paediatrician if the fussiness goes on for weeks with no good days, or if anything about your baby's development is nagging at you.`,
  sources: [
    {
      title: 'Harrogate and District NHS: Child development',
      url: 'https://hdftchildrenshealthservice.co.uk/useful-information/child-development/',
    },
    {
      title: 'Healthier Together (NHS): My baby is crying excessively',
      url: 'https://www.what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/my-baby-crying-excessively',
    },
    {
      title: 'University of Girona: Regression periods in infancy, a study of 18 babies',
      url: 'https://dugi-doc.udg.edu/handle/10256/1720',
    },
    {
      title: 'Taylor & Francis: Regressive periods in Swedish infants',
      url: 'https://www.taylorfrancis.com/books/9781410609144/chapters/10.4324/9781410609144-10',
    },
  ],
};
