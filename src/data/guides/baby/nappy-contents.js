export default {
  id: 'nappy-contents',
  title: 'Wee and poo: what is normal',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 365,
  premium: false,
  keywords: [
    'poo',
    'poop',
    'stool',
    'bowel movement',
    'dirty nappy',
    'dirty diaper',
    'wet nappies',
    'wet diapers',
    'wee',
    'pee',
    'urine',
    'how many nappies',
    'how many diapers',
    'poo colour',
    'poop color',
    'green poo',
    'yellow poo',
    'mustard',
    'seedy',
    'brown',
    'tan',
    'meconium',
    'tar',
    'sticky',
    'runny',
    'watery',
    'frothy',
    'mucus',
    'slimy',
    'explosive',
    'poonami',
    'blowout',
    'smelly',
    'poos after every feed',
    'brick dust',
    'orange stain',
    'pink stain',
    'urates',
    'crystals',
    'bits of food in poo',
    'undigested',
    'diarrhoea',
    'diarrhea',
    'loose stools',
    'the runs',
    'tummy bug',
    'stomach bug',
    'mini period',
    'nappy',
    'mustardy',
    'green',
    'black poo',
    'dark wee',
    'strong wee',
    'pesto',
    'spinach',
    'korma',
    'curds',
    'seeds',
    'foamy',
    'consistency',
    'poos a day',
    'how often should she poo',
    'poo changed',
    'poo smells',
    'formula poo',
    'up the back',
    'bits in it',
    'comes out whole',
    'sweetcorn',
    "can see last night's dinner",
    'black threads',
    'what colour should it be',
    'khaki',
    'lime',
    'peanut butter poo',
    'Marmite',
    'chicken korma',
    'wet ones',
    'dirty ones',
    'heavy nappies',
    'tell if it is wet',
    'every nappy is dirty',
    'once a week',
    'nothing for five days',
    'vinegar',
    'eggy',
    'stinks',
    'salmon coloured',
  ],
  body: `## In short

From the end of the first week, expect at least six heavy wet nappies a day and, in the early weeks, two or more soft poos. Yellow, brown and green are all usual colours. Poo that is white, red, or black after the first days needs a doctor.

## What is normal

- Wet nappies build up in the first week: one or two a day on days 1 and 2, three on days 3 and 4, five on days 5 and 6, then six or more.
- The first poo, called meconium, is black and sticky. It turns greenish by day 3 or 4 and yellow by about day 5.
- Breastfed poo is runny, mustard yellow and often seedy, and may come after every feed. Formula-fed poo is thicker, tan and smellier.
- Green poo can be normal in a baby who is content and growing. If it carries on and your baby is unsettled, have a feed watched.
- After about 6 weeks, a breastfed baby may go several days without a poo, which is fine as long as it is soft when it comes.
- An orange or pink stain like brick dust comes from salts in the wee and is common in the first two days. Newborn girls can also have a tiny vaginal bleed caused by their mother's hormones.
- Once solids start, foods such as peas and sweetcorn often come through in the nappy whole.

## What helps

- To learn how a heavy wet nappy feels, pour three tablespoons of water into a dry one and lift it. A well-fed baby's wee is almost colourless.
- Check poo colour in daylight, and take a photo or keep the nappy if something looks odd.
- Diarrhoea means poo that is suddenly more watery and more frequent than usual for your child. Keep up breastfeeds or normal-strength formula, little and often, and wash your hands after each change.

## When to ask for help

**Phone your midwife or doctor now** for chalky, pale or bloody poo, black poo after the first days, dark wee in a newborn, no wee or no poo in the first 24 hours, or later no wet nappy for 8 hours. Ring too for diarrhoea in a young baby, or with vomiting, fever or drowsiness. Twelve hours without wee, green vomit, or 38 °C or more under 3 months is an emergency.

**Mention it soon**, the same day, if nappies fall short of the usual numbers or brick-dust stains last beyond day 2.`,
  sources: [
    {
      title: "Just One Norfolk (NHS): What's in the nappy",
      url: 'https://www.justonenorfolk.nhs.uk/healthylifestyles/infant-feeding/whats-in-the-nappy',
    },
    {
      title: "Cambridge University Hospitals (NHS): What's in a nappy?",
      url: 'https://www.cuh.nhs.uk/rosie-hospital/pregnancy-labour-and-birth/going-home/caring-for-your-baby/what%E2%80%99s-nappy',
    },
    {
      title: "Frimley Healthier Together (NHS): What's normal and what's not",
      url: 'https://frimley-healthiertogether.nhs.uk/parentscarers/worried-your-baby-unwell-under-3-months/worried-about-your-baby-whats-normal-and-whats-not',
    },
    {
      title: 'Healthier Together (NHS): Diarrhoea and vomiting',
      url: 'https://www.what0-18.nhs.uk/resources/parent-workshops/diarrhoea-and-vomiting',
    },
  ],
};
