export default {
  id: 'gestational-diabetes',
  title: 'The glucose test and gestational diabetes',
  stage: 'pregnancy',
  ageFromDays: -168,
  ageToDays: 0,
  premium: false,
  keywords: [
    'gestational diabetes',
    'pregnancy diabetes',
    'GD',
    'GDM',
    'glucose test',
    'glucose tolerance test',
    'GTT',
    'OGTT',
    'glucose challenge',
    'sugar test',
    'sugary drink',
    'glucose drink',
    'fasting',
    'fast before test',
    'failed glucose test',
    'blood sugar',
    'blood glucose',
    'high sugar',
    'sugar in urine',
    'finger prick',
    'glucose meter',
    'readings',
    'fasting numbers',
    'insulin',
    'metformin',
    'carbs',
    'carbohydrates',
    'low GI',
    'dietitian',
    'big baby',
    'thirsty',
    'type 2',
    'Zuckertest',
    'diabetes',
    'glucose',
    'sugar levels',
    'sweet drink',
    'orange drink',
    'nothing to eat before the test',
    'spike after meals',
    'borderline result',
    'mmol',
    'cut out sweets',
    'goes away after birth',
    'sugar',
    'two hour test',
    'Lucozade',
    'syrupy drink',
    'drink water before the test',
    'nil by mouth',
    'prick my finger',
    'numbers are high',
    'morning reading',
    'after breakfast reading',
    'diet controlled',
    'runs in the family',
    'what to eat for my sugars',
  ],
  body: `## In short

Gestational diabetes is raised blood sugar that begins in pregnancy, and it is usually looked for with a glucose test at 24 to 28 weeks. Many women manage it with changes to food and daily movement, while some need tablets or insulin. It usually goes away after the birth.

## What is normal

Gestational diabetes develops when pregnancy hormones blunt the effect of insulin and the body cannot make enough extra. It often causes no symptoms, which is why a test is offered.

Your chance of gestational diabetes is higher if you had it before, have a parent or sibling with diabetes, have had a very large baby, have a high BMI, or have a South Asian, Black or Middle Eastern background.

For the full glucose tolerance test you fast overnight, give a blood sample, drink a sweet glucose drink and rest for two hours before blood is taken again.

Keeping blood sugar in range lowers the chance of a very large baby, a difficult birth and low blood sugar in your newborn. Expect extra growth scans and a conversation about the timing of the birth.

Having had gestational diabetes makes type 2 diabetes more likely later, so go to the blood test that is offered after the birth.

## What helps

- Eat as usual in the three days before a glucose test, because cutting out carbohydrates distorts the result. Follow your clinic's fasting instructions and bring a snack for afterwards.
- With gestational diabetes, choose slow-release foods such as wholegrain bread, pulses and vegetables, and swap juice and sugary drinks for water. A dietitian can fit this to the way you eat.
- A walk of about half an hour after a meal helps to bring blood sugar down.
- Write down finger-prick readings alongside what you ate, and use the targets that your own team gives you. Needing insulin does not mean that you have failed.
- On insulin, shaking, sweating or dizziness can mean low blood sugar, called a hypo. Take fast-acting sugar straight away, check your level and tell your team.

## When to ask for help

**Call an ambulance** if someone on insulin passes out, and give nothing by mouth. **Phone your maternity unit now** if your baby moves less, you are vomiting and cannot eat or drink, or a reading is as high or low as your team told you to report at once.

**Mention it soon** to your midwife or diabetes team if readings keep landing above target, or you are unusually thirsty or keep getting urine infections.`,
  countryNotes: {
    DE: `In Germany everyone is offered a one-hour glucose test in weeks 24 to 28, with no need to fast. The longer fasting test follows only if that result is raised.`,
    GB: `In the UK the two-hour fasting test is offered if you have a risk factor. After gestational diabetes in an earlier pregnancy, testing starts soon after booking.`,
    other: `Some countries test everyone for gestational diabetes and others only those at higher risk, so ask which test you will have and whether to fast.`,
  },
  sources: [
    {
      title: 'Hillingdon Hospitals: Gestational diabetes',
      url: 'https://thh.nhs.uk/gestational-diabetes-mellitus-gdm',
    },
    {
      title: 'Health for Under 5s: Having a glucose tolerance test',
      url: 'https://healthforunder5s.co.uk/leicestershire/services/your-maternity-service/having-a-glucose-tolerance-test-gtt-in-pregnancy/',
    },
    {
      title: 'Marien-Hospital Euskirchen: Schwangerschaftsdiabetes erkennen',
      url: 'https://marien-hospital.com/marien-hospital-euskirchen/diabeteszentrum/schwangerschaftsdiabetes-erkennen',
    },
    {
      title: "The Royal Women's Hospital: Hypoglycaemia symptoms and treatment",
      url: 'https://www.thewomens.org.au/hypoglycaemia-symptoms-and-treatment',
    },
  ],
};
