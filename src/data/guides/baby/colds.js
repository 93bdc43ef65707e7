export default {
  id: 'colds',
  title: 'Colds and blocked noses',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'cold',
    'common cold',
    'first cold',
    'blocked nose',
    'stuffy nose',
    'congested',
    'congestion',
    'runny nose',
    'snot',
    'snotty',
    'green snot',
    'boogers',
    'bogies',
    'sniffles',
    'snuffly',
    'sneezing',
    'cough',
    'coughing at night',
    'phlegm',
    'rattly chest',
    'saline',
    'nose drops',
    'nasal spray',
    'nasal aspirator',
    'snot sucker',
    'nosefrida',
    'bulb syringe',
    'humidifier',
    'steam',
    'vicks',
    'vapour rub',
    'vapor rub',
    'eucalyptus',
    'menthol',
    'essential oils',
    'cough syrup',
    'decongestant',
    'antibiotics',
    'always ill',
    'nursery bugs',
    'virus',
    'rsv',
    'bronchiolitis',
    'croup',
    'earache',
    'ear infection',
    'sore throat',
    'nose',
    'bunged up nose',
    'stuffed up',
    'streaming',
    'mucus',
    'clear the nose',
    'suck out snot',
    'snorty',
    "can't feed with a blocked nose",
    'caught a cold',
    'one cold after another',
    'lingering cough',
    'sniffly',
    'flu',
    'chesty',
    'Olbas',
    'Snufflebabe',
    'Calpol plug',
    'onion',
    'candles',
    'sniff',
    'bunged up',
    'germs',
    'nose like a tap',
    'sounds like a pug',
    "can't breathe through nose",
    'comes off to breathe',
    'salt water',
    'sucker',
    'raise the cot for a cold',
    'tickly cough',
    'bit of a cough',
    'third one this month',
    'catches everything',
    'ill since nursery',
    'how long does a cold last',
    'I have a cold',
    'under the weather',
  ],
  body: `## In short

Most colds get better in five to seven days, though small children can take two weeks. Saline nose drops, smaller and more frequent feeds and plenty of comfort are the main treatment. What matters most is how your child is breathing and drinking.

## What is normal

- Eight or more colds a year is normal for a young child. In winter or after starting nursery they can run into each other, so that your child seems never to be well.
- Green snot or a rattly chest does not mean that antibiotics are needed. Colds are caused by viruses, which antibiotics cannot treat.
- Coughing clears mucus and can linger for two or three weeks after a cold. A cough that wakes your child at night does not by itself mean a worse illness.
- Babies breathe mainly through the nose, so a blocked one makes feeds slower and nights more broken. Under 2 years a cold can turn into bronchiolitis, with breathing often at its worst on days 3 to 5.

## What helps

- For a stuffy nose, put saline drops or spray into each nostril before feeds and sleep. A nasal aspirator, used gently, can lift out the loosened mucus.
- Offer milk little and often during a cold, and count wet nappies. Drinking matters more than eating for a few days.
- Hold a snuffly baby upright while awake, but still put them to sleep flat on their back, with no pillow or tilted mattress.
- Keep vapour rubs and essential oils with menthol, camphor, eucalyptus or peppermint away from children under 2, including in diffusers and baths. They can cause a spasm of the airway.
- Cough syrups do little and shop-bought cold remedies can be unsafe at this age, so give them or decongestant drops only if a doctor says to. Honey may ease a night cough, but only after the first birthday.
- Wash everyone's hands often and keep your home free of smoke while a cold goes round.

## When to ask for help

**Get emergency help** for 38 °C or more under 3 months, or if your child breathes very fast, grunts, sucks in under the ribs, rasps on breathing in even when calm, has pauses in breathing or blue lips, or is hard to wake. **Phone a doctor now** for wheezing, a barking cough, less than half the usual feeds, 8 hours without wee, 39 °C at 3 to 6 months, 40 °C when older, or five days of fever.

**Mention it soon** if there is earache, a returning fever or a cough lasting over three weeks.`,
  sources: [
    {
      title: 'NHS: Colds, coughs and ear infections in children',
      url: 'https://www.nhs.uk/conditions/baby/health/colds-coughs-and-ear-infections-in-children/',
    },
    {
      title: 'Healthier Together (NHS): Cough and cold',
      url: 'https://www.what0-18.nhs.uk/parentscarers/worried-your-child-unwell/cough-and-cold',
    },
    {
      title: 'Healthier Together (NHS): Bronchiolitis',
      url: 'https://www.nenc-healthiertogether.nhs.uk/professionals/parent-advice-sheets/bronchiolitis',
    },
    {
      title: 'Kinder- und Jugendärzte im Netz: Essential oils and children (German)',
      url: 'https://kinderaerzte-im-netz.de/news-archiv/meldung/bundesinstitut-vorsicht-mit-duft-oelen-bei-kindern',
    },
  ],
};
