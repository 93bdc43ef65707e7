export default {
  id: 'baby-movements',
  title: "Getting to know your baby's movements",
  stage: 'pregnancy',
  ageFromDays: -182,
  ageToDays: 0,
  premium: false,
  keywords: [
    'kicks',
    'kicking',
    'first kicks',
    'feel the baby move',
    'movements',
    'fetal movement',
    'foetal movement',
    'flutters',
    'fluttering',
    'bubbles',
    'quickening',
    'wriggling',
    'rolls',
    'jabs',
    'somersaults',
    'kick count',
    'counting kicks',
    'count to ten',
    'how many kicks',
    'pattern',
    'anterior placenta',
    'placenta at the front',
    'hiccups in the womb',
    'bump hiccups',
    'rhythmic twitching',
    'active at night',
    'kicks in ribs',
    'partner feel',
    'feel from outside',
    'doppler',
    'heartbeat monitor',
    'cold drink',
    'running out of room',
    'quiet day',
    'feel him move',
    'not felt anything yet',
    'popping',
    'butterflies',
    'flicks',
    'thumps',
    'punches',
    'nudges',
    'tapping',
    'jolts',
    'squirming',
    'moves after I eat',
    'see my bump move',
    'parties at night',
    'moving a lot',
    'wind or the baby',
    'listen at home',
    'when will I feel',
    'should I feel her by now',
    'was that the baby',
    'little pops',
    'goldfish',
    'regular little jumps',
    'pulsing',
    'ticking',
    'elbow',
    'foot sticking out',
    'lively',
    'busy at bedtime',
    'wakes up when I lie down',
    'stops when he puts his hand on',
    'feel it on the outside',
    'more rolls than kicks',
    'keep track of kicks',
    'low down',
    'her routine in there',
    'does she sleep in there',
    'home heartbeat',
  ],
  body: `## In short

Most women first feel movements between 16 and 24 weeks. No number of kicks counts as normal: what matters is your own baby's usual pattern. If movements slow down, stop or change, phone your maternity unit straight away, by day or night.

## What is normal

First movements feel like flutters, bubbles or wind, and come and go. In a first pregnancy you may not recognise them until after 20 weeks, while second-time mothers often notice them sooner.

Movements build up until about 32 weeks and then stay roughly the same. Babies do not move less near the birth; kicks may feel more like rolls, but you should feel them right up to and during labour.

With the placenta at the front of the womb (anterior), movements can be felt later and more softly. Never assume that the placenta explains a change from what you usually feel.

Unborn babies sleep in spells of about 20 to 40 minutes, and many are liveliest in the afternoon and evening.

Small rhythmic jerks in your bump are usually your baby's hiccups, which are common but do not count as movements.

As kicks grow stronger, a partner can often feel them with a hand on your bump, and from around 28 weeks you may see them too.

## What helps

- Get to know your baby's pattern by pausing a few times a day, sitting or lying on your side, and noticing when and how they move.
- A kick log can help you to describe what is usual for your baby. Reaching a particular count does not show that all is well, so trust your sense that something is different.
- Do not use a home doppler or phone app to check on your baby. Hearing a heartbeat does not mean that they are well, and it can delay the care you need.
- If your baby seems quieter, do not spend time on cold drinks or snacks to prompt a kick. Maternity units are staffed around the clock and want you to ring.

## When to ask for help

**Phone your midwife or maternity unit now** if movements are fewer, weaker, have stopped or feel different from usual. Do not wait until morning or your next appointment. Phone again every time it happens, even if the last check was fine.

**Mention it soon** if you are nearing 24 weeks and have not yet felt anything; at 24 weeks, phone that day.`,
  sources: [
    {
      title: 'Kicks Count: The basics of baby movements',
      url: 'https://www.kickscount.org.uk/the-basics-baby-movement-information',
    },
    {
      title: 'BSW Together: Problems in pregnancy',
      url: 'https://bswtogether.org.uk/maternity/pregnancy/problems-in-pregnancy/',
    },
    {
      title: 'Kingston Hospital: Baby movements in pregnancy',
      url: 'https://kingstonhospital.nhs.uk/information/baby-movements-in-pregnancy/',
    },
    {
      title: 'Betsi Cadwaladr University Health Board: Fetal movements',
      url: 'https://bcuhb.nhs.wales/health-advice/best-start/fetal-movements/',
    },
  ],
};
