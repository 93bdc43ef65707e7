export default {
  id: 'signs-of-labour',
  title: 'Practice contractions and signs of labour',
  stage: 'pregnancy',
  ageFromDays: -112,
  ageToDays: 0,
  premium: false,
  keywords: [
    'am I in labour',
    'signs of labor',
    'labour starting',
    'early labour',
    'latent phase',
    'false labour',
    'prodromal',
    'Braxton Hicks',
    'practice contractions',
    'real contractions',
    'tightenings',
    'bump goes hard',
    'belly tight',
    'period pains',
    'surges',
    'timing contractions',
    'minutes apart',
    '5-1-1',
    'when to go to hospital',
    'when to go in',
    'mucus plug',
    'show',
    'bloody show',
    'jelly discharge',
    'waters breaking',
    'water broke',
    'trickle',
    'gush',
    'amniotic fluid',
    'baby dropped',
    'engaged',
    'pelvic pressure',
    'dilated',
    'cervix',
    'stages of labour',
    'how long does labour last',
    'contractions',
    'tighten and relax',
    'rock hard bump',
    'real thing',
    'how will I know it has started',
    'how far apart',
    'when to ring the unit',
    'head to hospital',
    'lost my plug',
    'snotty blob',
    'gloopy discharge',
    'waters go',
    'bump is lower',
    'crampy',
    'irregular',
    'come and go',
    'labour is close',
    'stay at home',
    'cm',
    'is this it',
    'niggles',
    'twinges',
    'stop and start',
    'fizzle out',
    'on and off all night',
    'every ten minutes',
    'lasting a minute',
    'getting stronger',
    'waves',
    'goes tight',
    'dull backache and cramps',
    'slug',
    'pink streaked mucus',
    'wee or waters',
    'damp',
    'pop',
    'clear out',
    'sitting lower',
    'bowling ball',
    'what do contractions feel like',
    'when to set off',
    'start timing',
  ],
  body: `## In short

Labour contractions grow longer, stronger and closer together, while practice contractions stay irregular and fade. Other signs are a show, a low backache and your waters breaking. Before 37 weeks, phone your maternity unit at once about any sign of labour, without waiting to time it.

## What is normal

Braxton Hicks, or practice contractions, make your bump go hard and then soften. They are irregular, often painless, and do not open the cervix.

Real contractions often begin like strong period pains in the tummy or lower back. Over time they settle into a rhythm and last about a minute each.

A show is the mucus plug coming away from the cervix, as a clear or pink-brown jelly. It means that your body is preparing, although labour may not be close; anything more than a streak of blood needs a call.

Waters can break as a gush or a slow trickle that you cannot hold back, and are usually clear or straw-coloured. Put on a pad, never a tampon, note the time and colour, and phone your maternity unit at once. Be sure to say if the waters are green or brown.

Early labour, the latent phase, opens the cervix to about 4 cm. It can stop and start over hours or days, and tends to be longest with a first baby.

## What helps

- Time contractions from the start of one to the start of the next, and note how long each lasts. Timing a handful whenever they change is enough.
- From 37 weeks, if all is well, early labour is usually easiest at home: eat lightly, keep drinking, doze if it is night and potter about if it is day.
- A warm bath, a back rub, low lights and slow breaths out help with early contractions.
- If you have given birth before or live far from the unit, ring earlier in labour, since later babies often come faster.

## When to ask for help

**Call an ambulance** if you see or feel the cord, bleed heavily, have a fit, have sudden severe tummy pain that does not let up, or the baby is coming. **Phone your maternity unit now** for possible labour before 37 weeks, broken waters, bleeding, fewer movements, constant pain, a contraction lasting over two minutes, or six or more in ten minutes. Ring too once contractions are regular, or whenever you are unsure.

**Mention it soon** to your midwife if a previous labour was very quick.`,
  countryNotes: {
    GB: `From 37 weeks, UK units ask you to phone once contractions come every five minutes or closer, or whenever you think that labour has begun.`,
    DE: `German clinics set their own rule for when to come in from 37 weeks. One example is strong contractions under ten minutes apart for an hour; ring the Kreißsaal sooner if in doubt.`,
    other: `Ask your birth place in advance how far apart contractions should be when you phone, and save its number.`,
  },
  sources: [
    {
      title: "Tommy's: Symptoms of labour",
      url: 'https://www.tommys.org/pregnancy-information/giving-birth/symptoms-labour',
    },
    {
      title: 'Somerset NHS: Early signs of labour',
      url: 'https://www.somersetft.nhs.uk/maternity-new/maternity/labour-and-birth/early-signs-of-labour/',
    },
    {
      title: 'Cambridge University Hospitals: Latent early labour',
      url: 'https://www.cuh.nhs.uk/rosie-hospital/rosie-birth-centre/latent-early-labour/',
    },
    {
      title: 'Northern Ireland Ambulance Service: Emergencies in pregnancy',
      url: 'https://nias.hscni.net/calling-999/999-and-pregnancy',
    },
  ],
};
