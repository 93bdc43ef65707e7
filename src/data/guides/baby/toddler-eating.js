export default {
  id: 'toddler-eating',
  title: 'Family meals and fussy eating',
  stage: 'baby',
  ageFromDays: 300,
  ageToDays: 730,
  premium: true,
  keywords: [
    'picky eater',
    'picky',
    'fussy eater',
    'faddy',
    "won't eat",
    'refuses dinner',
    'refuses vegetables',
    'veggies',
    'only eats pasta',
    'beige food',
    'only wants snacks',
    'barely eats',
    'eats like a bird',
    'small appetite',
    'used to eat everything',
    'throws food',
    'plays with food',
    'food on the floor',
    'spits out',
    'portion size',
    'how much should a toddler eat',
    'snacks',
    'grazing',
    'pudding',
    'dessert',
    'bribe',
    'mealtime battles',
    "won't sit at the table",
    'family food',
    'same food as us',
    'self feeding',
    'cutlery',
    'fork',
    'eats at nursery',
    'fills up on milk',
    'new foods',
    'lunch',
    'supper',
    'meals',
    'dinner',
    'eating less',
    'gone off food',
    'lives on toast',
    'only eats bread',
    'nuggets',
    "won't touch vegetables",
    "won't try anything new",
    'refuses meat',
    'pushes plate away',
    'chucks food',
    'offer something else',
    'separate meal',
    'few bites',
    'gets out of the high chair',
    'feed himself',
    'appetite',
    'hide vegetables',
    "have what we're having",
    'eat what we eat',
    'our dinner',
    'lives on air',
    'turns nose up',
    'loved it yesterday',
    'now refuses it',
    'anything green',
    'picks out',
    'same three foods',
    'plain pasta',
    'only wants yoghurt',
    'untouched',
    'bed without dinner',
    'make something else',
    'clear his plate',
    'drops food for the dog',
    'mealtimes are a fight',
    'wanders off from the table',
    'how many snacks',
    'food touching',
    'poison',
    'enough iron',
  ],
  body: `## In short

Growth slows after the first birthday, so appetite shrinks and many toddlers turn wary of new food. You decide what is served and when, and your child decides how much to eat. A toddler who is active and growing well is almost always getting enough.

## What is normal

- Most toddlers eat three small meals and two or three snacks a day, and barely touch at least one of them. Judge the diet over a week rather than a day.
- Refusing vegetables, rejecting an old favourite or wanting the same few foods is a common phase in the second year, and it usually passes.
- A child may need to see a food several times before tasting it, and taste it ten times or more before liking it.
- Squashing, smearing and playing with food help a toddler get used to it.
- Many children eat better at nursery than at home, because they copy the others at the table.

## What helps

- Eat together and serve the family meal, cut up safely and low in salt, with at least one thing on the plate that your child usually accepts.
- Give a small portion and offer seconds. Let your toddler use fingers or a spoon, and never insist on a clean plate.
- If dinner is refused, clear it away without comment after 20 to 30 minutes. Wait for the next planned meal or snack instead of cooking something else.
- Keep offering a rejected food every few days in a different form, such as tomato in a sauce. Hiding it can make a suspicious eater more suspicious.
- Do not use pudding as a bribe, as this makes sweet food more prized and the main course less so.
- Grazing and frequent milk or juice blunt a toddler's hunger. Keep snacks to set times and offer water in between.
- When food is thrown, say calmly that it stays on the table, put out only a few pieces at a time, and end the meal if your child has lost interest.

## When to ask for help

**Phone a doctor now** if your child stops drinking as well as eating, has much drier nappies than usual or seems drowsy and unwell.

**Mention it soon** to your paediatrician if your toddler is losing weight or not gaining, looks pale and tired, has trouble chewing or swallowing, or cuts out a whole food group for a long time. It is also worth a visit when every meal ends in distress.`,
  sources: [
    {
      title: 'Safefood: Fussy eating',
      url: 'https://www.safefood.eu/Education/Pre-school/Little-Bites-(NI)/Healthy-eating/Fussy-eating.aspx',
    },
    {
      title: 'Journal of Family Health: Handling faddy eating',
      url: 'https://www.jfhc.co.uk/hcp-factsheet-handling-faddy-eating',
    },
    {
      title: 'Australian Department of Health: Fussy eaters',
      url: 'https://www1.health.gov.au/internet/publications/publishing.nsf/Content/gug-carer-toc~gug-carer-familyfoods~gug-carer-familyfoods-fussyeaters',
    },
  ],
};
