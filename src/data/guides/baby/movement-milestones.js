export default {
  id: 'movement-milestones',
  title: 'Rolling, sitting, crawling and walking',
  stage: 'baby',
  ageFromDays: 60,
  ageToDays: 730,
  premium: false,
  keywords: [
    'milestones',
    'motor skills',
    'gross motor',
    'roll',
    'roll over',
    'not rolling',
    'sit',
    'sit up',
    'sitting unaided',
    'not sitting',
    'crawl',
    'not crawling',
    'army crawl',
    'commando crawl',
    'crawls backwards',
    'bum shuffle',
    'bottom shuffling',
    'scooting',
    'skip crawling',
    'all fours',
    'pull to stand',
    'pulling up',
    'standing',
    'bear weight',
    'cruising',
    'first steps',
    'walk',
    'not walking yet',
    'late walker',
    'tiptoes',
    'toe walking',
    'bow legs',
    'pigeon toed',
    'flat feet',
    'falls over a lot',
    'baby walker',
    'jumperoo',
    'push along',
    'first shoes',
    'barefoot',
    'pincer grip',
    'left handed',
    'behind other babies',
    'on the move',
    'steps',
    'on her own',
    'sit without support',
    'topples over',
    'prop up',
    'back to front',
    'hands and knees',
    'rocks back and forth',
    'shuffles',
    'holding furniture',
    'on his feet',
    'stand alone',
    'shoes',
    'Bumbo',
    'door bouncer',
    'reach and grab',
    'mobile',
    'drags one leg',
    'others are rolling',
    'just lies there',
    'no interest in moving',
    'flipping over',
    'only rolls one way',
    'stopped rolling',
    'folds in half',
    'flops sideways',
    'cushions round him',
    'pulls himself up',
    "can't get back down",
    'gets about on her bum',
    'drags himself',
    'goes backwards',
    "won't let go",
    'holds my hands to walk',
    'legs buckle',
    'toddle',
    'wobbly',
    'feet turn in',
    'up on toes',
    'jumping',
    'running',
    'manage stairs',
  ],
  body: `## In short

Healthy children reach movement milestones at very different ages. Most roll by about 6 or 7 months, sit alone by 9 months and walk by 18 months. Steady progress matters more than the date, and free play on the floor is the best practice.

## What is normal

- Rolling usually starts between 4 and 7 months, often from front to back first.
- In the World Health Organization's study of healthy children, sitting without support began anywhere from about 4 to 9 months.
- Crawling on hands and knees starts between about 5 and 13 months. Some babies shuffle on their bottom instead and tend to walk later, and around 1 in 25 never crawls.
- Standing with support comes at about 5 to 11 months, walking while holding on at 6 to 14 months, and standing alone at 7 to 17 months.
- First steps alone come at any time from about 8 to 18 months. Frequent tumbles, flat-looking feet and toes that turn in are usual in new walkers.
- Babies bring their hands together at about 4 months, pass toys from hand to hand at 6 months, and pick things up with finger and thumb towards a year.

## What helps

- To encourage rolling and crawling, give your baby plenty of time on a firm floor with a toy just out of reach, and keep spells in seats and buggies short.
- For pulling up and cruising, put toys on a sofa or a sturdy low table, and let your child work out the moves at their own pace.
- Avoid sit-in baby walkers. They cause many falls and scalds, and can delay walking rather than teach it.
- Bare feet are best for learning to balance. First shoes are needed only once your child walks outdoors, and should be soft and properly fitted.
- For a baby born early, count milestones from the due date.

## When to ask for help

**Phone a doctor now** if your child loses a movement that they had mastered, stops using an arm or leg, or suddenly will not stand. Sudden floppiness or stiffness is an emergency.

**Mention it soon** to your paediatrician if your child is not trying to roll at 6 months, not sitting at 8 months or not walking at 18 months. Say so too if one side does much more than the other, or they clearly favour one hand before 18 months.`,
  sources: [
    {
      title: 'Whittington Health NHS: Early development',
      url: 'https://whittington.nhs.uk/?c=46649',
    },
    {
      title: 'Royal Hospital for Children, Glasgow (NHS): Motor skill development',
      url: 'https://rhc.nhsggc.org.uk/kids-for-families/im-concerned-about/motor-skill-development',
    },
    {
      title: 'WHO Motor Development Study: Windows of achievement',
      url: 'https://pubmed.ncbi.nlm.nih.gov/16817682/',
    },
    {
      title: 'East London NHS: Baby walkers',
      url: 'https://www.elft.nhs.uk/SCYPS/resources/27/Babywalkers-Guidance',
    },
  ],
};
