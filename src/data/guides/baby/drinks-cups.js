export default {
  id: 'drinks-cups',
  title: "Water, cow's milk and cups",
  stage: 'baby',
  ageFromDays: 120,
  ageToDays: 730,
  premium: false,
  keywords: [
    'water',
    'tap water',
    'bottled water',
    'mineral water',
    'boiled water',
    'thirsty',
    'sips',
    'cows milk',
    'whole milk',
    'full fat milk',
    'semi skimmed',
    'normal milk',
    'fresh milk',
    'switch from formula',
    'toddler milk',
    'growing up milk',
    'oat milk',
    'almond milk',
    'soy milk',
    'rice milk',
    'plant milk',
    'goat milk',
    'juice',
    'squash',
    'smoothie',
    'tea',
    'fizzy drinks',
    'soda',
    'sippy cup',
    'straw cup',
    'open cup',
    'beaker',
    'trainer cup',
    '360 cup',
    'free flow',
    'give up the bottle',
    'off the bottle',
    'bedtime bottle',
    "won't drink from a cup",
    'how much milk after one',
    'fluids',
    'cup',
    'drink',
    'give water',
    'water with meals',
    'extra water in the heat',
    'regular milk',
    'ordinary milk',
    'blue top',
    'ditch the bottle',
    'stop bottles',
    'bottle to cup',
    'spout',
    'diluted juice',
    'fennel tea',
    'stop formula at one',
    'still has a bottle',
    'move on from bottles',
    'too old for a bottle',
    'attached to his bottle',
    'get rid of the bottle',
    'which cup',
    'tips it everywhere',
    'pours it out',
    'barely drinks',
    "won't drink water",
    'how much water',
    'straight from the tap',
    'milk from the supermarket',
    'our milk',
    'after first birthday',
    'turning one',
    'what can she drink',
    'Ribena',
    'apple juice',
    'Doidy',
  ],
  body: `## In short

Breast milk or formula is all that a baby needs to drink for about the first 6 months. Once solids begin, offer sips of water from a cup with meals. Whole cow's milk can become a main drink from the first birthday.

## What is normal

- A fully breastfed baby needs no water before starting solids, even in summer, and will simply ask to feed more often.
- Learning to use a cup takes weeks of dribbling and spills. A few sips at a meal is enough while milk feeds continue.
- Babies want less milk as they eat more food, and may drop a feed by themselves.

## What helps

- Cow's milk can go into cooking or porridge from about 6 months, but as a drink it lacks the right balance of nutrients until 12 months. The same goes for goat's and sheep's milk.
- After the first birthday you can swap formula for whole milk, and toddler or growing-up milks are unnecessary. Semi-skimmed can wait until 2 years and skimmed until 5.
- A toddler who fills up on milk eats less and can run short of iron, so keep it to no more than about 500 ml a day, counting milk in food.
- Unsweetened, calcium-fortified oat or soya drinks are not a main drink before 1 year, and need some planning after that. Rice drinks are unsuitable under 5 because of their arsenic content.
- Safe tap water needs no boiling as a drink after 6 months. Bottled mineral water can hold too much sodium or sulphate for a baby.
- Children do not need juice, squash, sweetened tea or fizzy drinks, which all damage teeth. If you do give juice, dilute it well and keep it to a cup at mealtimes.
- Choose an open cup or a free-flow beaker without a valve, since it teaches sipping and is kinder to teeth than a non-spill spout.
- Aim to give up bottles from about 12 months. Swap one daytime bottle for a cup first, and move the bedtime milk to before tooth brushing.

## When to ask for help

**Phone a doctor now** if your child has drunk nothing for 8 hours, has far fewer wet nappies, a dry mouth or sunken eyes, or is unusually sleepy.

**Mention it soon** to your paediatrician if your child often struggles to swallow drinks, takes so much milk that meals are refused, or seems to react to cow's milk. Ask for advice too before bringing up a toddler without dairy.`,
  sources: [
    {
      title: "NHS: Your baby's first drinks and cups",
      url: 'https://www.nhs.uk/start4life/drinks-cups',
    },
    {
      title: 'NHS Wales: Drinks and cups',
      url: 'https://111.wales.nhs.uk/livewell/pregnancy/Weaningdrinks/',
    },
    {
      title: 'Childsmile: Healthy drinks',
      url: 'http://www.child-smile.org.uk/parents-and-carers/healthy-drinks-ideas.aspx',
    },
  ],
};
