export default {
  id: 'crying-colic',
  title: 'Crying, colic and soothing',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 180,
  premium: false,
  keywords: [
    'crying',
    'cries a lot',
    'colic',
    'colicky',
    'screaming',
    'fussy evenings',
    'witching hour',
    'purple crying',
    'cries every evening',
    'grizzly',
    'cranky',
    'how to soothe',
    'calm baby down',
    'nothing works',
    'pulls legs up',
    'knees to chest',
    'clenched fists',
    'arches back',
    'tummy ache',
    'gripe water',
    'infacol',
    'colief',
    'lefax',
    'sab simplex',
    'simethicone',
    'colic drops',
    'gas drops',
    'probiotics',
    'biogaia',
    'osteopath',
    'chiropractor',
    'white noise',
    'shushing',
    'tiger in the tree',
    'spoil the baby',
    'pick up too much',
    'overstimulated',
    'crying peak',
    'when does crying get better',
    'high needs baby',
    'schreibaby',
    'cries for hours',
    'cries for no reason',
    'fed and changed and still crying',
    'screams every night',
    'inconsolable',
    "won't calm down",
    'comfort',
    'fussing',
    'late afternoon',
    'red face',
    "can't take the crying",
    'put down and walk away',
    'different cries',
    'held all the time',
    'screams from 5 till 9',
    'same time every evening',
    'hours on end',
    'tried everything',
    'nothing settles him',
    'checked everything',
    'goes purple',
    'draws knees up',
    'pacing the floor',
    'only quiet when moving',
    'hoover noise',
    'when does it peak',
    'grow out of it',
    'unhappy baby',
    'never content',
    'at the end of my tether',
    'step outside for a minute',
    'cranial',
    'picking up every time',
  ],
  body: `## In short

Crying builds from about 2 weeks, peaks at 6 to 8 weeks and eases between the third and fifth month. Comforting helps some of the time, and it is no failure when it does not. If it gets too much, put your baby down safely and take a few minutes; never shake a baby.

## What is normal

- Babies cry when they are hungry, tired, wet, too hot or cold, or want to be held, and sometimes for no reason that anyone can find. Late afternoon and evening are often the worst.
- Colic is the name for crying more than three hours a day, three days a week, in a baby who is otherwise well and growing. It affects up to one in five and has usually gone by 4 to 6 months.
- During a colicky spell a baby may go red, clench their fists, arch their back and pull up their knees. The cause is unknown, so let a doctor rule out other reasons first.
- Picking up a crying baby will not spoil them.

## What helps

- When your baby cries, run through the basics: offer a feed, bring up wind, check the nappy and feel the chest for warmth.
- To soothe your baby, try one thing at a time for a few minutes: skin-to-skin contact, slow rocking, humming, a walk outdoors, a warm bath or something to suck.
- An overstimulated baby may calm with less going on. Dim the lights, switch off the television and try a steady, quiet sound such as white noise.
- Colic remedies promise more than they deliver. Simeticone drops have shown no benefit in trials, the evidence for herbal products and osteopathy is weak, and some probiotics may shorten crying in breastfed babies. Ask your doctor before trying any, or changing milk.
- If you feel anger rising, lay your baby on their back in the cot, leave the room and breathe, then return when you are calmer. Shaking can cause brain damage or death.
- Plan for the crying hours by eating early and taking turns with another adult.

## When to ask for help

**Call an ambulance** if the cry is weak, shrill or never lets up, if your baby is floppy, pale or vomiting green, has 38 °C or more under 3 months, or has been shaken. **Phone a doctor now** for crying with any other fever, forceful vomiting, bloody poo or refused feeds, for a sudden change in the crying, or if you fear you could hurt your baby.

**Mention it soon** to your midwife or paediatrician if your baby cries for hours on most days or you are running out of strength.`,
  sources: [
    {
      title: 'Health for Under 5s (NHS): Crying babies',
      url: 'https://healthforunder5s.co.uk/leicestershire/services/your-maternity-service/crying-babies-icon',
    },
    {
      title: 'Just One Norfolk (NHS): Colic',
      url: 'https://www.justonenorfolk.nhs.uk/childhood-illnesses/colic',
    },
    {
      title: 'Healthier Together (NHS): Colic in infants',
      url: 'https://www.what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/colic-in-infants',
    },
    {
      title: 'BMJ Open (2020): Comparison of common interventions for infantile colic',
      url: 'https://bmjopen.bmj.com/content/10/2/e035405.long',
    },
  ],
};
