export default {
  id: 'spit-up-wind',
  title: 'Spitting up, wind and hiccups',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 365,
  premium: false,
  keywords: [
    'spit up',
    'spitting up',
    'spits up',
    'posset',
    'posseting',
    'brings up milk',
    'milk comes back up',
    'sick after feeds',
    'sicky baby',
    'spews',
    'pukes',
    'throws up milk',
    'curdled milk',
    'milk out of nose',
    'happy spitter',
    'reflux',
    'silent reflux',
    'GERD',
    'GORD',
    'arching back',
    'wind',
    'winding',
    'windy',
    'trapped wind',
    'gas',
    'gassy',
    'farting',
    'burp',
    'burping',
    "won't burp",
    'no burp',
    'swallowing air',
    'squirming after feeds',
    'hiccups',
    'hiccoughs',
    'bicycle legs',
    'keep upright',
    'wedge',
    'tilt the cot',
    'thickener',
    'Infacol',
    'gripe water',
    'simethicone',
    'sick',
    'vomits after feeds',
    'mouthful of milk',
    'brings a bit back',
    'dribbles milk',
    'cottage cheese',
    'patting back',
    'over the shoulder',
    'muslins',
    'regurgitate',
    'trumping',
    'toots',
    'grunting and squirming',
    'gulps air',
    'gurgly tummy',
    'Gaviscon',
    'spills',
    'comes back up',
    'half the feed comes back',
    'covered in sick',
    'change his outfit',
    'down my back',
    'puddle',
    'lumpy sick',
    'through his nose',
    'not bothered by it',
    'sick when laid flat',
    'hold upright after feeds',
    'get a burp out',
    'how long to wind',
    'wind at night',
    'bubble stuck',
    'full of air',
    'pumps and parps',
    'hic',
    'swallows it back',
  ],
  body: `## In short

Bringing up a little milk after feeds is very common, and so are wind and hiccups. A baby who is comfortable and gaining weight needs no treatment for them. Spitting up usually starts before eight weeks and has gone by the first birthday in about 9 babies out of 10.

## What is normal

Babies spit up because the ring of muscle at the top of the stomach is still immature. About half of them do it, often several times a day, and the milk comes up without effort, unlike vomiting.

Some babies show signs of reflux, such as gulping or being unsettled after feeds, without bringing anything up. This is known as silent reflux.

Hiccups are frequent in young babies and rarely bother them. They stop by themselves, though a short feed sometimes helps.

All babies swallow some air as they feed or cry. Some need burping at every feed and others hardly ever.

## What helps

- To burp your baby, hold them against your shoulder, or sit them on your lap leaning forward with the head and chest supported, and gently rub or pat their back.
- A minute or two of winding is enough. If no burp comes and your baby seems content or has fallen asleep, you can leave it.
- For trapped wind, lay your baby on their back and slowly bend and cycle their legs, or rest them tummy down across your lap while they are awake.
- To reduce spitting up, pause for a burp during the feed, hold your baby upright for up to half an hour afterwards and keep nappies loose at the waist.
- With a bottle, try smaller feeds more often and check that the teat is not too fast. Use thickened formula or reflux medicine only on a doctor's advice.
- A baby with reflux should still sleep flat on their back. Do not raise the head of the cot or use a wedge.
- There is no good evidence that gripe water or simeticone drops settle a windy baby, so talk to your midwife or pharmacist before trying them.

## When to ask for help

**Call an ambulance** for green, bloody or black vomit, choking with trouble breathing, a baby who is floppy or hard to wake, or 38 °C or more under three months. **Phone your paediatrician or midwife now** for forceful vomiting, a swollen or tender tummy, fever in an older baby, blood in the poo, refusing feeds or fewer wet nappies.

**Mention it soon** if your baby often cries or arches during feeds, gains weight slowly, or the spitting up begins after six months or continues past one year.`,
  sources: [
    {
      title: 'NCT: What is baby reflux?',
      url: 'https://nct.org.uk/information/baby-toddler/baby-and-toddler-health/what-baby-reflux-symptoms-and-support',
    },
    {
      title: 'PubMed Central: Is gripe water baby-friendly?',
      url: 'https://www.ncbi.nlm.nih.gov/pmc/articles/PMC3356971/',
    },
    {
      title: 'NHS Healthier Together: My baby is vomiting',
      url: 'https://wyhealthiertogether.nhs.uk/parentscarers/my-baby-under-3-months/my-baby-vomiting',
    },
    {
      title: 'Red Nose: My baby has reflux',
      url: 'https://rednose.org.au/safe-sleep-and-safer-pregnancy/newborn-to-1-year/my-baby-has-reflux',
    },
  ],
};
