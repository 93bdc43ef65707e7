export default {
  id: 'pregnancy-food-drink',
  title: 'What to eat, drink and avoid in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -280,
  ageToDays: 0,
  premium: false,
  keywords: [
    'can I eat',
    'safe to eat',
    'foods to avoid',
    'pregnancy diet',
    'cheese',
    'brie',
    'camembert',
    'feta',
    'mozzarella',
    'parmesan',
    'blue cheese',
    "goat's cheese",
    'unpasteurised',
    'unpasteurized',
    'raw milk',
    'sushi',
    'smoked salmon',
    'tuna',
    'prawns',
    'shrimp',
    'shellfish',
    'oysters',
    'mercury',
    'salami',
    'chorizo',
    'parma ham',
    'deli meat',
    'rare steak',
    'pate',
    'liver',
    'runny egg',
    'mayonnaise',
    'tiramisu',
    'ice cream',
    'coffee',
    'caffeine',
    'latte',
    'cola',
    'energy drink',
    'herbal tea',
    'alcohol',
    'wine',
    'beer',
    'listeria',
    'toxoplasmosis',
    'cat litter',
    'salad',
    'sprouts',
    'peanuts',
    'ate by accident',
    'allowed to eat',
    'off limits',
    'can I drink',
    'halloumi',
    'burrata',
    'stilton',
    'gorgonzola',
    'prosciutto',
    'pepperoni',
    'cured meat',
    'cold cuts',
    'undercooked',
    'pink burger',
    'raw fish',
    'seafood',
    'mussels',
    'poached egg',
    'cheesecake',
    'soft serve',
    'green tea',
    'cups of tea',
    'kombucha',
    'liquorice',
    'drank before I knew',
    'eating out',
    'barbecue',
    'can I have',
    'just ate',
    'accidentally had',
    'charcuterie',
    'cheeseboard',
    'buffet',
    'medium rare',
    'dippy egg',
    'cookie dough',
    'Mr Whippy',
    'matcha',
    'alcohol-free',
    'one glass',
    'toast at a party',
    'cooked in wine',
    'bagged salad',
    'leftovers',
    'craving',
    'what should I be eating',
    'vegetarian',
    'off the menu',
  ],
  body: `## In short

Most food is safe in pregnancy. Leave out alcohol, liver, pâté, raw or undercooked meat and fish, unpasteurised milk, and soft cheese with a white rind or blue veins. Keep caffeine to 200 mg a day, roughly two mugs of instant coffee.

## What is normal

Hard cheeses such as cheddar and parmesan are fine in pregnancy, as are pasteurised milk, yoghurt, cream cheese and ice cream. Brie, camembert, rinded goat's cheese and soft blue cheese can carry listeria, so eat them only cooked until steaming hot.

Cooked fish and cooked shellfish, including prawns, are good for you while pregnant. Keep to two portions of oily fish a week. Because of mercury, avoid shark, swordfish and marlin, and go easy on tuna, for which national limits differ.

Sushi is suitable in pregnancy when the fish in it has been thoroughly cooked. Skip raw shellfish, and eat smoked salmon or gravlax only if it is heated right through.

A mug of filter coffee holds about 140 mg of caffeine, instant coffee 100 mg, tea 75 mg and a can of cola 40 mg. Chocolate and energy drinks count towards the daily 200 mg too.

No amount of alcohol is known to be safe for an unborn baby, so it is best to have none. If you drank before you knew you were pregnant, stop now and talk it over with your midwife.

## What helps

- Cook meat until no pink remains, to guard against toxoplasmosis. Salami, chorizo and Parma ham are cured but raw, so have them cooked, on a pizza for example.
- Avoid liver and liver sausage, which are very high in vitamin A, and every kind of pâté, even vegetarian.
- Wash fruit, vegetables and salad until all soil is gone, and cook sprouts well.
- Build meals around vegetables, fruit and high-fibre foods. There is no need to give up peanuts unless you are allergic to them.
- Little is known about most herbal teas in pregnancy, so check with your midwife before drinking one every day.
- If you have already eaten something on the avoid list, the chance of infection is small. Note what it was and when, in case you feel unwell later.
- Cat poo can also carry toxoplasmosis, so leave the litter tray to someone else while you are pregnant.

## When to ask for help

**Phone your midwife or doctor now** if you get a fever or feel ill after a risky food, cannot keep drinks down, or notice your baby moving less.

**Mention it soon** if something you ate is preying on your mind, you follow a vegan or restricted diet, or giving up alcohol is proving hard.`,
  countryNotes: {
    DE: `German advice also rules out Mett, Teewurst and smear-ripened cheeses such as Limburger, and counts tuna among the fish to avoid. Eat eggs only when cooked through, which excludes home-made tiramisu and mayonnaise, and heat frozen foods and herbs thoroughly.`,
    CH: `Swiss advice on cheese is stricter: avoid feta, soft cheeses and semi-hard ones such as Tilsiter, even when pasteurised. Leave out dishes made with raw egg, such as tiramisu, too.`,
    GB: `UK advice allows runny or raw hen eggs with the British Lion or Laid in Britain mark, including in mayonnaise and mousse; cook all other eggs until firm. Pasteurised feta, mozzarella, ricotta and halloumi are fine. The weekly limit for tuna is four medium cans or two steaks.`,
    IE: `Irish advice limits tuna to two medium cans or one steak a week. It also rules out soft-serve ice cream and anything made with raw or undercooked egg, such as home-made mayonnaise.`,
    other: `Cook eggs until the white and yolk are firm, and skip home-made mayonnaise, mousse and tiramisu made with raw egg. With fresh cheeses such as feta or mozzarella, check that they are pasteurised and ask your midwife what is advised locally.`,
  },
  sources: [
    {
      title: 'NHS 111 Wales: Foods to avoid (eggs and fish)',
      url: 'https://111.wales.nhs.uk/livewell/pregnancy/foodstoavoidhw',
    },
    {
      title: 'swissmom: Listeriose, bedenkliche Lebensmittel',
      url: 'https://www.swissmom.ch/de/schwangerschaft/vermeidbare-risiken/listeriose-bedenkliche-lebensmittel-13812',
    },
    {
      title: 'Gesund ins Leben: Listeriose und Toxoplasmose in der Schwangerschaft',
      url: 'https://www.gesund-ins-leben.de/netzwerk-gesund-ins-leben/aktuelle-meldungen/meldungen-2025/listeriose-und-toxoplasmose-in-der-schwangerschaft',
    },
    {
      title: 'HSE: Food and drinks to avoid in pregnancy',
      url: 'https://www2.hse.ie/pregnancy-birth/keeping-well/food-drink/what-to-avoid/',
    },
  ],
};
