export default {
  id: 'child-checkups',
  title: 'Routine check-ups and newborn screening',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'check-up',
    'checkup',
    'well baby visit',
    'well child visit',
    'routine appointment',
    'baby check',
    'newborn exam',
    '6 week check',
    '8 week check',
    'one year review',
    'two year review',
    'development review',
    'health visitor',
    'pediatrician visit',
    'what happens at the check',
    'what to bring',
    'red book',
    'yellow book',
    'gelbes heft',
    'u1',
    'u2',
    'u3',
    'u4',
    'u5',
    'u6',
    'u7',
    'u-untersuchung',
    'eltern-kind-pass',
    'heel prick',
    'blood spot',
    'guthrie',
    'metabolic screening',
    'newborn screening',
    'hearing test',
    'failed hearing screen',
    'retest',
    'audiology',
    'hip scan',
    'hip ultrasound',
    'clicky hips',
    'hip dysplasia',
    'heart murmur',
    'undescended testicle',
    'missed check',
    'check',
    'review',
    'appointment',
    'what will the doctor look at',
    'questionnaire',
    'ASQ',
    'screening results',
    'ear test',
    'no clear response',
    'hips checked',
    'heel test',
    'clinic',
    'weigh-in',
    'eye check',
    'next check',
    'health visitor coming',
    'what do they do at',
    'what will they ask',
    'what are they testing',
    'form to fill in',
    'tick boxes',
    'nine month review',
    'ten month',
    'two year check',
    'prick his heel',
    'blood from the foot',
    'card',
    'day five test',
    'repeat the hearing test',
    "one ear didn't pass",
    'shine a light',
    'wiggle hips',
    'scan because breech',
    'letter',
    'results',
  ],
  body: `## In short

Every baby is offered a full examination, a hearing test and a heel-prick blood test in the first days or weeks, then regular checks of growth and development. They are meant for healthy children, and find the few problems that are easier to treat early.

## What is normal

- The newborn examination is a top-to-toe check within about three days of birth, with special attention to the eyes, heart, hips and, in boys, the testicles. It is repeated some weeks later because certain conditions take time to show.
- The heel-prick test takes a few drops of blood to screen for rare but serious conditions, such as cystic fibrosis and thyroid or metabolic disorders. It stings briefly.
- For the hearing test, a soft earpiece plays clicks into your baby's ear. Being asked back for a second try is very common, often because of fluid in the ear, background noise or a restless baby.
- Hips are checked because a joint that has not formed properly can affect walking. Some babies also have an ultrasound scan, and only a few need treatment.
- A screening result is not a diagnosis. It only picks out the babies who need a closer look, and most with a heart murmur, for example, turn out to be well.
- At later check-ups your child is weighed and measured, and you talk about feeding, sleep, movement, speech and vaccinations. There is nothing to practise or pass.

## What helps

- Take your child's health record book, the vaccination record, a spare nappy and a feed to each check-up.
- Write your questions down beforehand, and film anything that worries you, since children rarely do it on cue.
- Holding or feeding your baby during the heel prick is comforting, and the hearing test is easiest while they sleep.
- Before you leave, ask how screening results will reach you and when the next visit is due. If you miss a check, rebook promptly.

## When to ask for help

**Phone a doctor now** if your child seems ill or has lost a skill that they had; never save that for the next check-up. Respond the same day if you are contacted about a heel-prick result.

**Mention it soon** to your midwife or paediatrician if a screening test was missed, a result has not arrived, or you have doubts about hearing, sight or development, even after a clear test.`,
  countryNotes: {
    DE: `In Germany, the checks are U1 at birth, U2 on days 3 to 10, U3 in weeks 4 to 5, U4 in the 3rd to 4th month of life, U5 in the 6th to 7th, U6 in the 10th to 12th and U7 in the 21st to 24th.`,
    GB: `In England, babies are examined within 72 hours and at 6 to 8 weeks, with the heel prick on about day 5. Reviews follow at 10 to 14 days, 6 to 8 weeks, 9 to 12 months and 2 to 2½ years; ask locally elsewhere in the UK.`,
    IE: `In Ireland, checks take place within 72 hours of birth, soon after you come home, at 2 and 6 weeks, and at 3 months, 9 to 11 months and 21 to 24 months.`,
    AT: `In Austria, checks have been in the first week, weeks 4 to 7, and months 3 to 5, 7 to 9, 10 to 14 and 22 to 26 of life. Missing the early ones can reduce childcare benefit, and the programme is being revised, so confirm the dates with your paediatrician.`,
    CH: `In Switzerland, check-ups are usually in the first week and at 1, 2, 4, 6, 9, 12, 18 and 24 months.`,
    other: `The timing of child health checks differs between countries. Your maternity unit or your child's doctor will tell you which are due.`,
  },
  sources: [
    {
      title: 'NHS: Newborn screening',
      url: 'https://www.nhs.uk/conditions/pregnancy-and-baby/newborn-screening/',
    },
    {
      title: 'Somerset NHS: Checks and screening tests',
      url: 'https://www.somersetft.nhs.uk/maternity-new/maternity/after-your-babys-birth/for-baby/screening-tests/',
    },
    {
      title: "FPA: Your baby's health and wellbeing",
      url: 'https://www.fpa.org.uk/patient-information/subjects/your-babys-health-and-wellbeing',
    },
    {
      title: 'Techniker Krankenkasse: When each U check-up is due (German)',
      url: 'https://tk.de/techniker/gesundheit-foerdern/praevention-und-frueherkennung/frueherkennung-fuer-kinder-und-jugendliche/wann-sollten-kinder-und-jugendliche-zu-welcher-untersuchung-2010186',
    },
  ],
};
