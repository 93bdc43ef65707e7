export default {
  id: 'postnatal-bleeding-stitches',
  title: 'Bleeding, afterpains and stitches',
  stage: 'mother',
  ageFromDays: 0,
  ageToDays: 84,
  premium: false,
  keywords: [
    'lochia',
    'bleeding after birth',
    'postpartum bleeding',
    'still bleeding',
    'how long will I bleed',
    'spotting',
    'brown discharge',
    'red again',
    'small clots',
    'maternity pads',
    'tampons',
    'menstrual cup',
    'afterpains',
    'after pains',
    'cramps when breastfeeding',
    'womb shrinking',
    'uterus',
    'stitches',
    'dissolve',
    'itchy stitches',
    'tear',
    'second degree tear',
    'episiotomy',
    'perineum',
    'graze',
    'sore down there',
    'sore down below',
    'hurts to sit',
    'stings when I wee',
    'burns when I pee',
    'peri bottle',
    'first poo after birth',
    'scared to poop',
    'sitz bath',
    'padsicle',
    'ice pack',
    'witch hazel',
    'piles after birth',
    'Wochenfluss',
    'bleeding',
    'blood',
    'pads',
    'discharge',
    'flow',
    'getting lighter',
    'stopped and started',
    'heavier after a walk',
    'cramps',
    'period pains when feeding',
    'contractions after birth',
    'heal',
    'stinging',
    'sitting down',
    'cushion',
    'swollen down there',
    'bruised',
    'vagina',
    'cut',
    'forceps',
    'keep stitches clean',
    'piles',
    'still need pads',
    'gone brown',
    'pinkish',
    'yellowish discharge',
    'tail off',
    'picks up when I do more',
    'gush when I feed',
    'tummy cramps during feeds',
    'thread',
    'bit of stitch',
    'knot',
    'tight and itchy down there',
    'burst my stitches',
    'first toilet trip',
    'jug of water',
    'rubber ring',
    "can't sit",
    'salt bath',
    'have a look down there',
  ],
  body: `## In short

Bleeding after birth, called lochia, starts out heavy and red and tails off over about two to six weeks. Afterpains fade within a week or so, and stitches dissolve by themselves within about six weeks. Everything should gradually get better, so bleeding or pain that increases needs a call.

## What is normal

Lochia follows both vaginal and caesarean births. It soaks a maternity pad every few hours on the first day, turns pink or brown during the first week or two, and ends creamy white.

Small clots are common in the first days after birth, but tell your midwife about any that you pass. The flow may be a little redder during a breastfeed or after a busy day, and should ease again when you rest.

Afterpains are cramps from the womb shrinking back. They are often stronger while you breastfeed and after a second or later baby.

Up to 9 in 10 women have a tear, graze or cut with a first vaginal birth. It is sore for days or sometimes weeks, and most tears and episiotomies have healed by six weeks.

## What helps

- Use maternity pads, change them often and wash your hands before and after. Put nothing inside, such as a tampon or cup, for the first six weeks, because of the risk of infection.
- Keep stitches clean with a daily shower or short bath in plain warm water, then pat dry. Soap, salt and creams do not speed up healing.
- For a sore perineum, hold a wrapped cold pack against it for ten minutes a few times a day, and lie on your side when sitting hurts.
- If weeing stings, pour warm water over the area as you go, and drink enough to keep your urine pale.
- The first poo after birth will not burst your stitches. Fibre and water keep it soft, so that you need not strain.
- Paracetamol or ibuprofen usually eases afterpains and sore stitches; check with your midwife which suits you.

## When to ask for help

**Call an ambulance** for sudden or very heavy bleeding, more than a pad soaked in an hour, large clots, faintness or a racing heart. Fever or shivering together with tummy pain or foul-smelling discharge is also an emergency. **Phone your midwife or doctor now** for any one of fever, shivering, a tender belly, a bad smell, bleeding that gets heavier, or stitches that gape, ooze or hurt more.

**Mention it soon** if you are still bleeding after six weeks or sore after three, and the same day if bleeding stays heavy and bright red beyond the first week.`,
  sources: [
    {
      title: 'NHS Healthier Together: Blood loss after birth',
      url: 'https://www.blackcountry0-18.nhs.uk/pregnant-women/after-you-have-had-your-baby-2/blood-loss-what-expect-after-birth',
    },
    {
      title: 'NHS Kent and Medway: Post-birth bleeding',
      url: 'https://www.kentandmedwaylms.nhs.uk/after-birth/recovering-birth/post-birth-bleeding',
    },
    {
      title: 'Somerset NHS: Perineal care',
      url: 'https://www.somersetft.nhs.uk/maternity-new/maternity/after-your-babys-birth/for-you/perineal-care/',
    },
    {
      title: 'Milton Keynes University Hospital: Important symptoms after birth',
      url: 'https://www.mkuh.nhs.uk/maternity-services/your-pregnancy-journey/postnatal-care/important-symptoms',
    },
  ],
};
