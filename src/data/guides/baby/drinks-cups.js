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

- A fully breastfed baby needs no water before starting solids, even in summer, and will simply ask to feed more often. Too much water can make a young baby very ill, so ask your midwife or doctor before giving any alongside formula.
- Learning to use a cup takes weeks of dribbling and spills. A few sips at a meal is enough while milk feeds continue.
- Babies want less milk as they eat more food, and may drop a feed by themselves.

## What helps

- Pasteurised cow's milk can go into cooking or porridge from about 6 months, but as a drink it lacks the right balance of nutrients until 12 months. The same goes for goat's and sheep's milk.
- After the first birthday you can swap formula for whole milk, and toddler or growing-up milks are unnecessary. Skimmed milk is unsuitable as a main drink before 5 years, and raw milk can cause food poisoning.
- A toddler who fills up on milk eats less and can run short of iron, so offer it by the small cup. About 300 to 400 ml a day is enough, counting yoghurt and milk in food.
- Oat, almond and soya drinks are not a main drink before 1 year, and most plant drinks are too low in nutrients to replace milk after that. Rice drinks are unsuitable under 5 because of their arsenic content.
- Safe tap water is the best drink with meals; countries differ on boiling it first. Bottled mineral water can hold too much sodium or sulphate for a baby.
- Children do not need juice, squash, sweetened tea or fizzy drinks, which all damage teeth. If you give juice after the first birthday, dilute it well and keep it to a cup at mealtimes.
- Choose an open cup or a free-flow beaker without a valve, since it teaches sipping and is kinder to teeth than a non-spill spout.
- Aim to give up bottles from about 12 months. Swap one daytime bottle for a cup first, and move the bedtime milk to before tooth brushing.

## When to ask for help

**Phone a doctor now** if your child has drunk nothing for 8 hours, has far fewer wet nappies, a dry mouth or sunken eyes, or is unusually sleepy. No wee for 12 hours needs emergency help. Sudden great thirst with much heavier nappies needs a doctor the same day.

**Mention it soon** to your paediatrician if your child often struggles to swallow drinks, takes so much milk that meals are refused, or seems to react to cow's milk. Ask for advice too before bringing up a toddler without dairy.`,
  countryNotes: {
    DE: `In Germany, paediatricians advise about a third of a litre of milk or dairy foods a day for toddlers, and milk with 1.5% fat is fine from the first birthday.`,
    GB: `In the UK, tap water for drinking needs no boiling after 6 months, and whole or semi-skimmed milk can be the main drink from 1 year.`,
    IE: `In Ireland, the advice is to boil and cool drinking water until 12 months, and to give full-fat milk until 2 years.`,
    other: `Some countries advise boiling a baby's drinking water until 6 months and others until 12. Whole milk is a safe choice until 2 years.`,
  },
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
      title: 'HSE: Drinks for babies up to 12 months',
      url: 'https://www2.hse.ie/babies-children/weaning-eating/nutrition-baby/drinks/',
    },
    {
      title: 'HSE: Drinks for children aged 1 to 4',
      url: 'https://www2.hse.ie/babies-children/weaning-eating/nutrition-child/drinks/',
    },
  ],
};
