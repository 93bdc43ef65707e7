export default {
  id: 'baby-constipation',
  title: 'Hard stools and constipation',
  stage: 'baby',
  ageFromDays: 28,
  ageToDays: 730,
  premium: false,
  keywords: [
    'constipated',
    'constipation',
    'hard poo',
    'hard poop',
    'hard stool',
    'dry poo',
    'pellets',
    'pebbles',
    'rabbit droppings',
    'little balls',
    'straining',
    'pushing',
    'goes red pooing',
    'struggles to poop',
    'cries when pooing',
    'painful poo',
    "hasn't pooed",
    'no poop for days',
    'not been for days',
    'blocked up',
    'bunged up',
    'backed up',
    'holding poo in',
    'withholding',
    'dyschezia',
    'prunes',
    'prune juice',
    'pears',
    'fibre',
    'fiber',
    'bicycle legs',
    'tummy massage',
    'laxative',
    'lactulose',
    'movicol',
    'suppository',
    'stool softener',
    'fissure',
    'since starting solids',
    'since switching to formula',
    'help baby poop',
    'no dirty nappy for days',
    'days without a poo',
    'last poo',
    'grunts and strains',
    'firm poo',
    'like clay',
    'nuggets',
    'marbles',
    'rock hard',
    'get things moving',
    'foods that help poo',
    'stuck',
    'Miralax',
    'holds it in',
    'nothing for days',
    "hasn't been since",
    "hasn't gone",
    'red in the face pushing',
    'tiny hard bits',
    'Maltesers',
    'conkers',
    'big dry one',
    'cries when he goes',
    'which fruit',
    'loosen',
    'help him go',
    'since weaning',
    'crosses legs',
    'log',
    'play dough',
  ],
  body: `## In short

Constipation means poo that is hard, dry or painful to pass, rather than simply a gap of a few days. It often shows up with a change to formula or solid food. Enough fluid, fibre and movement usually help, and a doctor can treat it if they do not.

## What is normal

- Young babies often strain and go red in the face before passing a soft poo. They are learning to work the muscles, and it needs no treatment.
- Fully breastfed babies are rarely constipated, and after the first 6 weeks some go up to a week between soft poos. Before then, too few poos can mean too little milk.
- Formula-fed babies have bulkier poo, and go less often as they get older.
- Signs of constipation include pellets like rabbit droppings, unusually large poos, fewer than three firm poos a week, a tight tummy and a smaller appetite.
- After one painful poo a toddler may start holding it in, which makes the next one harder still. Early treatment breaks that circle.

## What helps

- If you use formula, check that each bottle has exactly the scoops and water on the packet. Too much powder causes constipation, and feeds must never be watered down.
- For a constipated baby, offer more breastfeeds. Under 6 months, give cooled boiled water between formula feeds only if your midwife or doctor advises it. Once your child eats solids, give water with each meal.
- From 6 months, fibre softens poo: try pears, prunes, peas, beans, other vegetables and porridge. Raw bran is not suitable for small children.
- To get things moving, lay your baby on their back and slowly cycle their legs, or stroke the tummy in gentle clockwise circles. A warm bath can help them relax.
- Give a crawler or toddler plenty of active play, and extra drinks during colds or teething, when they tend to take less and poo gets harder.
- Use laxatives, stool softeners or suppositories only when a doctor has advised them for your child.

## When to ask for help

**Get emergency help** for green vomit, or if your baby is pale, floppy or hard to rouse. **Phone a doctor now** for a swollen tummy with vomiting, pain that will not ease, blood in the poo, or no poo in the first 24 hours of life.

**Mention it soon** to your midwife or paediatrician if hard poos last more than a few days, keep returning, hurt or come with slow weight gain. Ring the same day if a breastfed baby under 6 weeks misses a day's poo, or a formula-fed one misses two.`,
  sources: [
    {
      title: 'NHS: Constipation and bottle feeding',
      url: 'https://nhs.uk/start-for-life/baby/feeding-your-baby/bottle-feeding/bottle-feeding-challenges/constipation-and-bottle-feeding',
    },
    {
      title: 'Frimley Healthier Together (NHS): My baby is constipated',
      url: 'https://frimley-healthiertogether.nhs.uk/parentscarers/worried-your-baby-unwell-under-3-months/my-baby-constipated',
    },
    {
      title: 'HSE: Drinks for babies up to 12 months',
      url: 'https://www2.hse.ie/babies-children/weaning-eating/nutrition-baby/drinks/',
    },
    {
      title: 'NCT: Constipation in babies',
      url: 'https://www.nct.org.uk/baby-toddler/your-babys-health/what-watch-out-for/constipation-babies-qa',
    },
  ],
};
