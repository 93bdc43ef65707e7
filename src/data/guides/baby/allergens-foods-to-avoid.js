export default {
  id: 'allergens-foods-to-avoid',
  title: 'Introducing allergens and foods to avoid',
  stage: 'baby',
  ageFromDays: 120,
  ageToDays: 730,
  premium: false,
  keywords: [
    'allergy',
    'allergies',
    'allergic',
    'allergen',
    'intolerance',
    'peanut',
    'peanut butter',
    'nuts',
    'almond',
    'egg',
    'runny yolk',
    'scrambled egg',
    'dairy',
    'yoghurt',
    'yogurt',
    'cheese',
    'brie',
    'milk protein',
    'cmpa',
    'gluten',
    'wheat',
    'bread',
    'soy',
    'soya',
    'sesame',
    'tahini',
    'hummus',
    'fish',
    'tuna',
    'prawns',
    'shellfish',
    'honey',
    'botulism',
    'salt',
    'salty',
    'sugar',
    'chocolate',
    'stock cube',
    'sausage',
    'ham',
    'popcorn',
    'strawberries',
    'hives',
    'rash after eating',
    'can my baby eat',
    'unsafe foods',
    'not allowed under one',
    'family history of allergy',
    'raw',
    'unpasteurized',
    'introduce',
    'reaction',
    'safe to give',
    'foods to avoid',
    'off limits',
    'one at a time',
    'days between new foods',
    'cashew',
    'nut butter',
    'kiwi',
    'citrus',
    'coeliac',
    'lactose',
    'seasoning',
    'spices',
    'gravy',
    'bacon',
    'cake',
    'ice cream',
    'biscuits',
    'maple syrup',
    'red around the mouth',
    'can she try',
    'not allowed to eat',
    'banned',
    'before one',
    'first egg',
    'try peanut',
    "I'm allergic",
    'dad has an allergy',
    'eczema and peanuts',
    'keep offering it',
    'blotches after eating',
    'blue cheese',
    'whole nuts',
    'too salty',
    'Marmite',
    'soy sauce',
    'crisps',
    'birthday cake',
    'sweet things',
    'rice milk',
    'milk in cooking',
    'ok to eat',
  ],
  body: `## In short

Offer common allergens such as egg, dairy and peanut once your baby starts solids, one at a time and in small amounts, because delaying them can make an allergy more likely. Give no honey before the first birthday, no whole nuts before 5 years, and no added salt or sugar.

## What is normal

- Most food allergies show themselves in the first three years. Milk and egg allergies are often outgrown, while nut allergies can last.
- The usual allergens are cow's milk, egg, peanuts, tree nuts, wheat, soya, sesame, fish and shellfish. Foods with gluten, such as bread and pasta, can be offered from about 6 months too.
- An immediate allergic reaction starts within minutes to two hours, with a sudden itchy rash, swollen lips or face and sometimes vomiting. A delayed one can bring loose poo or worse eczema up to three days later.
- Babies with eczema are more prone to food allergy, so it matters even more not to put allergens off.

## What helps

- Try a new allergen early in the day, when your baby is well and you can watch for a couple of hours. Start with the tip of a spoon, build up over several days, and keep it in meals regularly if all goes well.
- Give peanut as smooth peanut butter stirred into porridge or purée, or as finely ground nuts. A lump of nut butter on its own can block the throat.
- Cook egg until both white and yolk are firm, and cook meat, fish and shellfish right through. Skip shark, swordfish and marlin, which are high in mercury.
- Honey is unsafe under 12 months because it can carry the bacteria that cause infant botulism.
- Pasteurised full-fat cheese and plain yoghurt are fine from 6 months. Avoid unpasteurised cheese, brie, camembert and soft blue cheese, which can carry listeria.
- Salt is hard on a baby's kidneys, so take their portion out before seasoning and leave out stock cubes, bacon, sausages and crisps. Sugary foods harm new teeth.
- Popcorn, marshmallows, jelly cubes and hard sweets are choking hazards for babies and toddlers.

## When to ask for help

**Call an ambulance** if, after eating, your child has trouble breathing, wheezes, has swollen lips, face or tongue, a hoarse cry or hives all over, or turns pale or floppy. **Phone a doctor now** for a sudden patch of rash or repeated vomiting, and do not give that food again until advised.

**Mention it soon** to your paediatrician if a food seems to cause tummy trouble or eczema. With severe eczema or a known allergy, make a plan together before starting solids.`,
  sources: [
    {
      title: 'HSE: Weaning and food allergies',
      url: 'https://www2.hse.ie/babies-children/weaning-eating/weaning/allergies',
    },
    {
      title: 'North West Allergy Network (NHS): Weaning advice',
      url: 'https://allergynorthwest.nhs.uk/weaning-advice/',
    },
    {
      title: 'NHS: Foods and drinks to avoid',
      url: 'https://www.nhs.uk/start-for-life/baby/weaning/safe-weaning/food-and-drinks-to-avoid/',
    },
    {
      title: 'NHS: Foods to avoid giving your baby',
      url: 'https://www.nhs.uk/conditions/pregnancy-and-baby/foods-to-avoid-baby/',
    },
  ],
};
