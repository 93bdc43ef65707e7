export default {
  id: 'pregnancy-vaccinations',
  title: 'Vaccinations in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -280,
  ageToDays: 0,
  premium: false,
  keywords: [
    'vaccine while pregnant',
    'vaccination in pregnancy',
    'jab',
    'jabs',
    'shot',
    'shots',
    'injection',
    'immunisation',
    'immunization',
    'booster',
    'whooping cough',
    'pertussis',
    'Tdap',
    'Boostrix',
    'Adacel',
    'tetanus',
    'flu jab',
    'flu shot',
    'influenza',
    'RSV vaccine',
    'Abrysvo',
    'bronchiolitis',
    'covid vaccine',
    'coronavirus',
    'MMR',
    'rubella',
    'chickenpox',
    'live vaccine',
    'antibodies',
    'protect unborn baby',
    'sore arm',
    'side effects',
    'missed the jab',
    'every pregnancy',
    'travel vaccines',
    'STIKO',
    'needle',
    'which week for the jab',
    'arm aches after the jab',
    'jabs together',
    'partner booster',
    'offered a jab',
    'invited for a jab',
    'had it last pregnancy',
    'pass on protection',
    'protect him once born',
    'both on the same day',
    'too late for the jab',
    'dead arm',
  ],
  body: `## In short

Whooping cough and flu vaccines are recommended in pregnancy, and some countries add one against RSV. Your antibodies cross the placenta and protect your baby in the weeks before their own vaccinations begin. None of these vaccines is live, so they cannot give either of you the illness.

## What is normal

Whooping cough puts most young babies who catch it in hospital. The vaccine is advised in every pregnancy, even if you had it recently, because each baby needs a fresh supply of antibodies.

There is no vaccine for whooping cough alone, so the injection also covers tetanus and diphtheria, and sometimes polio. It has been given in pregnancy for years with no evidence of harm to mother or baby.

Flu is more likely to turn serious when you are pregnant, and can lead to pneumonia or an early birth. The flu jab is offered during the autumn and winter.

RSV is a common virus that can make it hard for a small baby to breathe and feed. Depending on the country, protection comes from a vaccine for you in late pregnancy or an antibody injection for your baby.

A sore or red arm, a mild headache or feeling achy for a day or two is common after a vaccination in pregnancy.

## What helps

- Bring your vaccination record to an early appointment and put the dates for each jab in your calendar.
- If you have missed the best weeks for the whooping cough vaccine, still ask for it. It can be given right up to labour, although your baby may get less protection.
- Advice on COVID-19 vaccination in pregnancy changes from season to season, so ask what currently applies to you.
- Live vaccines, such as MMR and some travel vaccines, normally wait until after the birth. Always say that you are pregnant before any injection.

## When to ask for help

**Call an ambulance** if your face or throat swells or breathing becomes hard after a vaccine. **Phone your midwife or doctor now** if you have a fever, think you have flu, or your baby's movements change; do not put it down to the jab. Ring too about a new rash, or contact with measles, rubella or chickenpox.

**Mention it soon** if you reach 20 weeks with no plan for a whooping cough vaccine, or have reacted badly to a vaccine before.`,
  countryNotes: {
    DE: `In Germany, whooping cough vaccination is advised from week 28, or sooner if an early birth is likely, and flu vaccination from the second trimester, or from the first if you have a long-term illness. For RSV, babies are offered an antibody injection for their first winter.`,
    GB: `In the UK, whooping cough vaccine is usually given at about 20 weeks (from 16, and best before 32), RSV vaccine from 28 weeks, and flu vaccine at any stage during the season.`,
    other: `The recommended weeks for each vaccine differ by country, and your midwife or doctor has the national timetable.`,
  },
  sources: [
    {
      title: 'Blackpool Teaching Hospitals: Vaccinations in pregnancy',
      url: 'https://www.blackpoolteachinghospitals.nhs.uk/services/maternity/during-pregnancy/vaccinations',
    },
    {
      title: 'GNPI: Pertussis-Impfung in der Schwangerschaft',
      url: 'https://gnpi.de/pertussis-impfung-in-der-schwangerschaft',
    },
    {
      title: 'Ärzte Zeitung: Schwangere gegen Influenza impfen',
      url: 'https://www.aerztezeitung.de/Kooperationen/Schwangere-gegen-Influenza-impfen-442104.html',
    },
    {
      title: 'NHS North West London: Vaccines for pregnant women',
      url: 'https://nwlondonicb.nhs.uk/your-health-services/immunisations-and-vaccinations/vaccines-pregnant-women',
    },
  ],
};
