export default {
  id: 'pelvic-floor',
  title: 'Your pelvic floor and bladder',
  stage: 'mother',
  ageFromDays: 0,
  ageToDays: 730,
  premium: true,
  keywords: [
    'pelvic floor',
    'kegels',
    'kegel exercises',
    'squeezes',
    'leaking urine',
    'leak wee',
    'pee myself',
    'wet myself',
    'wee when I sneeze',
    'pee when I laugh',
    'leak when I cough',
    'trampoline',
    'dribble',
    'incontinence',
    'stress incontinence',
    'weak bladder',
    'bladder control',
    "can't hold it",
    'urgency',
    "don't make it to the toilet",
    "can't feel my bladder",
    "can't hold wind",
    'bowel control',
    'heaviness',
    'dragging',
    'bulge',
    'something coming down',
    'prolapse',
    'feel loose',
    "women's health physio",
    'pelvic physio',
    'pelvic trainer',
    'panty liners',
    'Tena',
    'Beckenboden',
    'bladder',
    'wee comes out',
    'leak when I jump',
    'leak when I run',
    'damp knickers',
    'rush to the loo',
    'need the toilet all the time',
    'right muscles',
    'clench',
    'wind slips out',
    'heavy down there',
    'pressure down below',
    'tampon falling out',
    'cross my legs',
    'little accident',
    'wet myself a bit',
    'every time I sneeze',
    'star jumps',
    'key in the door',
    'only just make it',
    "can't stop mid flow",
    'no warning',
    'am I squeezing right',
    "can't feel the squeeze",
    'how many squeezes',
    'those exercises',
    'forget to do them',
    'falling out',
    'everything feels low',
    'fanny farts',
    'still wearing liners',
  ],
  body: `## In short

About 1 woman in 3 leaks urine after having a baby, because pregnancy and birth stretch the muscles that support the bladder. Daily pelvic floor exercises usually bring a clear improvement within three months. Leaking that carries on is treatable, so you do not have to live with it.

## What is normal

The pelvic floor is a hammock of muscle under your bladder, womb and bowel. It carried the weight of the whole pregnancy, so it needs attention after a caesarean as well.

Small leaks when you cough, sneeze, laugh or lift are common in the first weeks after birth, and should steadily lessen.

At first you may barely feel a pelvic floor squeeze, or notice less of a signal that your bladder is full. Feeling and strength generally return with practice.

Heaviness, dragging or a bulge in the vagina can mean that the pelvic organs have less support than before. It deserves an examination, and physiotherapy often helps.

## What helps

- To find your pelvic floor, imagine holding in wind and urine at once, and lift upwards and forwards. Keep breathing, with your buttocks and thighs relaxed.
- Hold each squeeze for a few seconds, building up to ten, and let go fully in between. Do up to ten long holds and ten quick squeezes, three times a day.
- You can begin gentle pelvic floor exercises soon after the birth, once any catheter is out and you have passed urine. They help with swelling, even if you have stitches.
- Link the exercises to something that you do anyway, such as feeding your baby, and tighten just before you cough, sneeze or lift.
- Do not practise by stopping your urine in mid-flow, as that can upset the way the bladder empties.
- Spare your pelvic floor by avoiding constipation and heavy lifting, and by leaving high-impact sport for at least three months.

## When to ask for help

**Phone your midwife or doctor now** if you cannot pass urine, suddenly lose control of your bladder or bowel, have numb or weak legs or buttocks, or have burning when you wee together with fever or back pain. Say if you had an epidural or spinal anaesthetic.

**Mention it soon** if you are still leaking at your postnatal check, cannot hold wind or poo, feel a bulge, or find sex painful. Ask to see a pelvic health physiotherapist, however long ago the birth was.`,
  sources: [
    {
      title: 'Northamptonshire Maternity Services: Pelvic floor exercises',
      url: 'https://www.northamptonshirematernityservices.co.uk/pelvic-health/perineal-health-in-pregnancy-birth-beyond/pelvic-floor-exercises',
    },
    {
      title: 'Wye Valley NHS: Pelvic floor health',
      url: 'https://wyevalley.nhs.uk/visitors-and-patients/county-hospital-acute/a-z-departments/maternity/postnatal/pelvic-floor-health.aspx',
    },
    {
      title: 'Aneurin Bevan University Health Board: Postnatal physiotherapy',
      url: 'https://abuhb.nhs.wales/hospitals/a-z-of-services/physiotherapy/pelvic-health-physiotherapy/physiotherapy-maternity-postnatal/',
    },
    {
      title: 'North Bristol NHS Trust: Discharge advice after an epidural or spinal anaesthetic',
      url: 'https://www.nbt.nhs.uk/maternity-services/after-birth/discharge-advice-after-an-epidural-or-spinal-anaesthetic',
    },
  ],
};
