export default {
  id: 'growth-percentiles',
  title: 'Weight, growth and percentiles',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'weight',
    'weight gain',
    'gaining enough',
    'slow weight gain',
    'not gaining',
    'lost weight',
    'birth weight',
    'back to birth weight',
    'percentile',
    'centile',
    'growth chart',
    'growth curve',
    'who chart',
    'dropped a centile',
    'crossing percentiles',
    'small baby',
    'tiny',
    'petite',
    'skinny',
    'underweight',
    'big baby',
    'chubby',
    'chunky',
    'overweight',
    'too heavy',
    'average weight',
    'how much should she weigh',
    'grams per week',
    'kilos',
    'pounds',
    'length',
    'height',
    'tall',
    'short',
    'head circumference',
    'big head',
    'how often to weigh',
    'scales',
    'growth spurt',
    'faltering growth',
    'failure to thrive',
    'corrected age',
    'preemie',
    'weigh',
    'growth',
    'growing',
    'curve',
    'line in the red book',
    '9th line',
    '25th',
    '50th',
    '91st',
    'following her line',
    'too small',
    'too big',
    'fat',
    'thin',
    'rolls',
    'putting on enough',
    'grams',
    'kg',
    'lbs',
    'smaller than other babies',
    'double birth weight',
    'head size',
    'regain',
    'barely put anything on',
    'put on 100 g',
    'only gained',
    'plateau',
    'levelled off',
    'slipped down',
    'dropped a line',
    'top of the chart',
    'off the chart',
    'bottom of the chart',
    '98th',
    '2nd',
    '75th',
    'graph',
    'smallest in the group',
    'shortest',
    'people say he is huge',
    'small for her age',
    'outgrowing clothes',
    'get him weighed',
    'on the scales',
    'lost 7 percent',
    'back to what she was born at',
  ],
  body: `## In short

A percentile compares your child with healthy children of the same age and sex: on the 25th, a quarter weigh less and three quarters weigh more. No percentile is best. What counts is growing roughly along your child's own curve over time.

## What is normal

- Newborns lose some weight in the first three or four days, and most are back at their birth weight by 2 to 3 weeks. If your baby drops more than 10% below it, a midwife or doctor should examine them and watch a feed.
- Weight gain is fastest in the first six months and slows as babies become mobile. Toddlers grow much more slowly than babies do.
- A small baby on the 9th percentile can be just as healthy as a chubby one on the 91st. Birth size and the parents' build largely decide which line a child follows.
- Measurements wobble a little above and below the line. An illness can flatten the weight curve, which usually recovers within a few weeks.
- The World Health Organization's growth charts describe healthy breastfed children from six countries, and apply to formula-fed babies too.
- Weight, length and head size need not be on the same percentile, though weight and length are usually within one or two of the chart's main lines of each other.

## What helps

- After the newborn weeks, weigh a well baby no more than monthly until 6 months, every two months until a year, and every three months after that. More often mostly shows normal ups and downs.
- For weights that you can compare, use the same scales with your baby undressed. Repeat a surprising measurement before worrying, as length is especially hard to get right.
- If your baby was premature, ask for growth to be plotted by corrected age, counted from the due date.
- Feed to your child's appetite rather than to reach a line on the chart. Never put a big baby on a diet, and get advice before adding top-ups for a small one.

## When to ask for help

**Phone your midwife or doctor now** if your newborn has lost more than a tenth of their birth weight, or any baby is losing weight and is sleepy, feeding poorly or wetting fewer nappies.

**Mention it soon** if birth weight is not regained by 2 weeks, weight is below the 2nd percentile, or it falls through two main lines (one, for a baby born small). Have head size checked too if it crosses two lines either way, and at once with vomiting or a bulging soft spot.`,
  sources: [
    {
      title: 'NICE NG75: Faltering growth',
      url: 'https://www.nice.org.uk/guidance/ng75/chapter/Recommendations',
    },
    {
      title: "NHS 111 Wales: Your baby's weight and height",
      url: 'https://111.wales.nhs.uk/livewell/pregnancy/babyhealthweightheight/',
    },
    {
      title: 'NICE QS198: Head size and shape in children',
      url: 'https://www.nice.org.uk/guidance/qs198/chapter/Quality-statement-2-Head-size-and-shape-in-children',
    },
    {
      title: "Sydney Children's Hospitals Network: Corrected age",
      url: 'https://www.schn.health.nsw.gov.au/kids-health-hub/growth-and-development/premature-babies/corrected-age-and-milestones',
    },
  ],
};
