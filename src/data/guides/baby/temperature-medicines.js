export default {
  id: 'temperature-medicines',
  title: 'Taking a temperature and giving medicines',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'temperature',
    'temp',
    'fever',
    'feverish',
    'feels hot',
    'feels warm',
    'normal temperature',
    'what counts as a fever',
    'degrees',
    'celsius',
    'fahrenheit',
    'thermometer',
    'ear thermometer',
    'forehead thermometer',
    'rectal',
    'armpit',
    'underarm',
    'paracetamol',
    'acetaminophen',
    'calpol',
    'tylenol',
    'ben-u-ron',
    'doliprane',
    'ibuprofen',
    'nurofen',
    'motrin',
    'advil',
    'aspirin',
    'painkiller',
    'pain relief',
    'fever reducer',
    'medicine',
    'medication',
    'syrup',
    'suppository',
    'syringe',
    'dose',
    'dosage',
    'spits out medicine',
    'refuses medicine',
    'alternate medicines',
    'antibiotics',
    'bring fever down',
    'sponging',
    'medicine cabinet',
    'chickenpox',
    'take a temperature',
    'accurate reading',
    'measure temperature',
    'infrared',
    'prescribed',
    'liquid medicine',
    'hide medicine in milk',
    'between doses',
    'sick after a dose',
    'infant suspension',
    'opened bottle of medicine',
    '37.5',
    'reading',
    'under the arm',
    'in the ear',
    'up the bottom',
    'forehead strip',
    'different in each ear',
    'warm to touch',
    'what number',
    'pink stuff',
    'squirt',
    'dribbles it out',
    "won't swallow it",
    'give both together',
    'old enough for Calpol',
    'by weight or age',
    'put a suppository in',
    'keep in the cupboard',
    'finish the course',
    'spat out the dose',
    'half the dose',
    'thermometer tip',
  ],
  body: `## In short

A baby's temperature is normally about 36.5 to 37.5 °C, and a digital thermometer is the best way to check it. Under 3 months, 38 °C or more needs a doctor straight away. In older children, give fever medicine for pain or distress rather than for the number alone.

## What is normal

- Fever is usually a sign that the body is fighting an infection. How your child looks, drinks and responds tells you as much as the reading.
- Body temperature varies between children and through the day, and tends to be highest in the late afternoon and evening.
- Fever medicine brings comfort without treating the cause, so the temperature often rises again as it wears off.

## What helps

- Forehead strips are unreliable, and ear thermometers are hard to aim in a small baby. Note the reading, the time and how you measured it.
- Keep a feverish child in ordinary light clothes and offer drinks or feeds often. Do not wrap them up, strip them or sponge them with cold water, and look in on them during the night.
- For the dose of children's paracetamol or ibuprofen, follow the label or your doctor or pharmacist, since strengths differ between products and countries. Never shorten the gap between doses or exceed the daily limit. Under 3 months, give medicine only on professional advice.
- Ibuprofen is unsuitable under 3 months or below the weight on its label, and for a child who has chickenpox or is dehydrated; ask first if they have asthma. Never give aspirin unless it is prescribed.
- Write down every dose so that no other carer repeats it, and check with a doctor before combining or alternating medicines. Read the ingredients, as syrups and suppositories with different names can hold the same medicine.
- Measure liquid medicine with the syringe supplied. Hold your baby upright and release it slowly into the inside of the cheek, rather than mixing it into a bottle.
- If your child spits out or vomits medicine, ask a pharmacist before giving any more.

## When to ask for help

**Get emergency help** for 38 °C or more under 3 months, below 36 °C in a newborn, a fit, stiff neck, bulging soft spot, mottled skin, non-fading rash, laboured breathing or a child who is hard to wake. **Phone a doctor now** for 39 °C at 3 to 6 months, 40 °C when older, any other reading below 36 °C, five days of fever, very few wet nappies, too much medicine, or a feeling that something is badly wrong.

**Mention it soon** if fevers keep returning or painkillers are needed daily.`,
  countryNotes: {
    DE: `In Germany, a baby's temperature is taken in the bottom (rectally), not under the arm; your midwife can show you how. Fever starts at 38.5 °C, or at 38.0 °C in babies under 3 months. Paediatricians there advise a visit when a child under 2 has had a fever for more than a day.`,
    GB: `In the UK, the advice is to hold a digital thermometer in the armpit until it beeps, and not to measure in the bottom or mouth. A reading of 38 °C or more is a fever.`,
    other: `Some countries measure a baby's temperature in the armpit and others in the bottom, so ask which your doctor prefers and say which you used. Treat 38 °C or more as a fever.`,
  },
  sources: [
    {
      title: 'Just One Norfolk (NHS): How to manage a temperature at home',
      url: 'https://www.justonenorfolk.nhs.uk/childhood-illnesses/how-to-manage-a-temperature-at-home',
    },
    {
      title: 'NICE: Caring for your feverish child at home',
      url: 'https://www.nice.org.uk/guidance/cg160/ifp/chapter/Caring-for-your-child-at-home',
    },
    {
      title: "Sheffield Children's NHS: Paracetamol and ibuprofen",
      url: 'https://library.sheffieldchildrens.nhs.uk/paracetamol-and-ibuprofen/',
    },
    {
      title: 'Royal Hospital for Children, Glasgow (NHS): Fever under 3 months',
      url: 'https://rhc.nhsggc.org.uk/home/about-your-childs-health-information-resources/newborns-and-infants/concerned-your-baby-is-unwell-newborns-and-babies-less-than-3-months/fever-high-temperature-babies-aged-under-3-months/',
    },
  ],
};
