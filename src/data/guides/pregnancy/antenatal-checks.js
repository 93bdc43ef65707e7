export default {
  id: 'antenatal-checks',
  title: 'Antenatal appointments, scans and screening',
  stage: 'pregnancy',
  ageFromDays: -280,
  ageToDays: 0,
  premium: false,
  keywords: [
    'antenatal',
    'prenatal visit',
    'midwife appointment',
    'booking appointment',
    'first appointment',
    'positive test',
    'just found out',
    'scan',
    'ultrasound',
    'sonogram',
    'dating scan',
    '12 week scan',
    '20 week scan',
    'anomaly scan',
    'anatomy scan',
    'growth scan',
    'nuchal',
    'NIPT',
    'combined test',
    "Down's syndrome",
    'trisomy',
    'screening',
    'amniocentesis',
    'CVS',
    'blood test',
    'urine sample',
    'blood pressure',
    'rhesus negative',
    'anti-D',
    'blood group',
    'group B strep',
    'fundal height',
    'measuring bump',
    'CTG',
    'Mutterpass',
    'maternity notes',
    'gynaecologist',
    'obgyn',
    'boy or girl',
    'gender',
    'appointment',
    'check-up',
    'see the midwife',
    'how many scans',
    'early scan',
    'bloods',
    'blood type',
    'sonographer',
    'chromosomes',
    'genetic test',
    'Harmony test',
    'high chance result',
    'find out the sex',
    'hear the heartbeat',
    'tape measure',
    'measuring small',
    'measuring ahead',
    'swab',
    'GBS',
    'wee in a pot',
    'neck measurement',
    'what happens at the appointment',
    'what do they look for',
    'what are they checking',
    'two lines on the test',
    'who do I tell first',
    'when do I first see someone',
    'full bladder for the scan',
    'private scan',
    '1 in 150',
    'odds',
    'results',
    'dip my urine',
    'take so much blood',
    'measure my bump',
    'negative blood',
    'Edwards',
    'optional tests',
    'next visit',
    'how often will I be seen',
  ],
  body: `## In short

Contact a midwife or doctor as soon as you know you are pregnant, so that your first appointment falls by about 10 weeks. Expect regular checks that come closer together near the birth, with a scan towards the end of the first trimester and another around 20 weeks. Every test is an offer, and you may say no.

## What is normal

The first antenatal appointment is the longest. It covers your health and family history, with blood tests for your blood group, anaemia and infections such as hepatitis B, syphilis and HIV.

At routine visits your blood pressure and urine are checked. As pregnancy goes on, your bump is measured, your baby's position is felt and you are asked about movements.

The first scan, or dating scan, shows how many weeks you are, whether the pregnancy is in the right place and whether there is more than one baby.

The mid-pregnancy or anomaly scan, at around 20 weeks, looks at your baby's growth and organs, the placenta and the fluid. Ask beforehand whether the clinic will tell you the sex.

Screening for Down's, Edwards' and Patau's syndromes gives a chance, never a certain answer. The combined test pairs a blood sample with a neck measurement at 11 to 14 weeks, and NIPT is a more accurate blood test.

After a higher-chance screening result, only chorionic villus sampling (CVS) or amniocentesis can say for sure. Both carry a small risk of miscarriage, so take time to talk it through.

If your blood group is rhesus negative, you may be offered an anti-D injection at about 28 to 30 weeks. You may also need one promptly after bleeding or a blow to your bump.

About 1 woman in 4 carries group B strep, which is harmless to her but can, rarely, make a newborn seriously ill. Not every country tests for it routinely; if it is found, you will be offered antibiotics in labour.

## What helps

- Carry your maternity record with you, on paper or on your phone, since it matters in an emergency.
- Jot down questions between appointments and start with the one that worries you most.
- Before a screening test, ask what it can show, what would happen next and whether you have to pay.

## When to ask for help

**Phone your maternity unit now**, without waiting for the next appointment, for bleeding, leaking fluid, pain in your tummy or at the tip of your shoulder, a fall, a fever, changed movements, strong itching, a severe headache, disturbed sight or sudden swelling.

**Mention it soon** to your midwife or doctor if you have missed a check, are still waiting for a result, or do not understand an entry in your notes.`,
  countryNotes: {
    DE: `In Germany, checks are every four weeks, then fortnightly from week 32, with a doctor or midwife, and are recorded in your Mutterpass. Three scans are offered, in weeks 9 to 12, 19 to 22 and 29 to 32. Extras called IGeL are paid for privately.`,
    GB: `In England, booking is at 8 to 10 weeks, with scans at 10 to 14 and 18 to 21 weeks. Visits follow at 16, 28, 34, 36, 38 and 41 weeks, and with a first baby also at 25, 31 and 40.`,
    other: `The number of visits and scans varies across Europe, so ask for your own timetable when you first register for care.`,
  },
  sources: [
    {
      title: 'gesundheitsinformation.de: Schwangerenvorsorge und Mutterpass',
      url: 'https://www.gesundheitsinformation.de/schwangerenvorsorge-und-mutterpass.html',
    },
    {
      title: 'Royal Free London: Group B streptococcus',
      url: 'https://www.royalfree.nhs.uk/patients-and-visitors/patient-information-leaflets/group-b-streptococcus',
    },
    {
      title: 'Norfolk and Norwich University Hospitals: Screening in pregnancy',
      url: 'https://www.nnuh.nhs.uk/clinics/antenatal-clinic/testing-for-down-syndrome/',
    },
    {
      title: 'Salisbury NHS Foundation Trust: Antenatal care timeline',
      url: 'https://www.salisbury.nhs.uk/wards-departments/departments/maternity/your-pregnancy/antenatal-care-timeline/',
    },
  ],
};
