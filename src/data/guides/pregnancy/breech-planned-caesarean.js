export default {
  id: 'breech-planned-caesarean',
  title: 'Breech position and planned caesarean',
  stage: 'pregnancy',
  ageFromDays: -84,
  ageToDays: 0,
  premium: false,
  keywords: [
    'breech',
    'breach',
    'bottom first',
    'bum down',
    'feet first',
    'head up',
    'head down',
    'not turned',
    'wrong way round',
    'upside down',
    'transverse',
    'lying sideways',
    "baby's position",
    'head under ribs',
    'turn the baby',
    'ECV',
    'external cephalic version',
    'moxibustion',
    'spinning babies',
    'vaginal breech birth',
    'planned caesarean',
    'planned c-section',
    'elective section',
    'scheduled cesarean',
    'booked csection',
    'ask for a caesarean',
    'spinal block',
    'awake during operation',
    'theatre',
    'how long does the operation take',
    'gentle caesarean',
    'low-lying placenta',
    'placenta praevia',
    'placenta previa',
    'caesarean',
    'flip',
    'still time to turn',
    'turn from the outside',
    'lying across',
    'sitting upright',
    'right way up',
    'oblique',
    'footling',
    'surgery',
    'operation',
    'on the day of the caesarean',
    'partner in theatre',
    'catheter',
    'fast before the operation',
    'wrong way up',
    'head at the top',
    'spin him round',
    'push on my bump to turn',
    'inversions',
    'date for my caesarean',
    'booked for theatre',
    'screen lowered',
    'drape',
    'feel them cutting',
    'numb but awake',
    'night before the operation',
    'choose a caesarean',
    'deliver naturally if breech',
    'head up by my ribs',
  ],
  body: `## In short

Many babies lie bottom first earlier in pregnancy, and all but 3 or 4 in 100 turn by full term. If yours is still breech at 36 weeks, the choices are an attempt to turn them, a planned caesarean or a vaginal breech birth. Planned caesareans are usually booked from 39 weeks.

## What is normal

At 28 weeks about 1 baby in 5 is breech, so the position at a mid-pregnancy scan says little about the birth. Staying breech is mostly chance, though a low placenta, twins or the amount of fluid can play a part.

In external cephalic version (ECV), offered from about 36 weeks, a doctor presses firmly on your bump to roll the baby head down. It works about half the time and can be uncomfortable; your baby is monitored, and about 1 in 200 needs an urgent caesarean afterwards.

For a breech baby, a planned caesarean is slightly safer around the birth, but it carries more risk for you and for later pregnancies. A vaginal breech birth can be a reasonable choice with a team experienced in it.

For most planned caesareans you are awake, numbed by a spinal anaesthetic, with your birth partner beside you. Your baby is lifted out through a cut along the bikini line, and the whole operation takes about 40 to 50 minutes.

A caesarean may also be planned for a low-lying placenta, a baby lying sideways or some twin pregnancies. If you would like one for your own reasons, say so early in pregnancy.

## What helps

- Ask the hospital how often its ECVs succeed and how many vaginal breech births it attends, and seek a second opinion if you want one.
- Studies of home methods for turning a breech baby, such as kneeling postures, are inconclusive. Talk to your midwife first, and never try to push the baby round yourself.
- Before a planned caesarean, follow the instructions on fasting, and ask about skin-to-skin contact and your own music in theatre. Arrange help at home for the following weeks.

## When to ask for help

**Call an ambulance** if you can see or feel the cord. **Phone your maternity unit now** if contractions start or your waters break, and say that your baby is breech or a caesarean is booked. After an ECV, phone at once for bleeding, pain or fewer movements.

**Mention it soon** to your midwife or doctor if you reach 36 weeks without knowing which way your baby is lying.`,
  sources: [
    {
      title: 'Hull University Teaching Hospitals: Breech presentation and turning a breech baby',
      url: 'https://www.hey.nhs.uk/patient-leaflet/breech-presentation-turning-breech-baby-womb-external-cephalic-version/',
    },
    {
      title: "Tommy's: C-sections",
      url: 'https://www.tommys.org/pregnancy-information/giving-birth/caesarean-section/c-sections-everything-you-need-know',
    },
    {
      title: 'Gateshead Health: Elective caesarean section',
      url: 'https://www.qegateshead.nhs.uk/resources/elective-caesarean-section/',
    },
    {
      title: 'North Bristol NHS Trust: Breech baby at the end of pregnancy and ECV',
      url: 'https://www.nbt.nhs.uk/maternity-services/pregnancy/pregnancy-complications/breech-baby-at-end-pregnancy-ecv',
    },
  ],
};
