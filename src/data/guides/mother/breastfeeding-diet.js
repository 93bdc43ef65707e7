export default {
  id: 'breastfeeding-diet',
  title: 'Food, alcohol and medicines while breastfeeding',
  stage: 'mother',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'while breastfeeding',
    'while nursing',
    'what can I eat',
    'my diet',
    'something I ate',
    'pass into milk',
    'through my milk',
    'alcohol',
    'glass of wine',
    'beer',
    'prosecco',
    'night out',
    'pump and dump',
    'coffee',
    'caffeine',
    'energy drink',
    'chocolate',
    'spicy food',
    'curry',
    'garlic',
    'onions',
    'cabbage',
    'beans',
    'gassy foods',
    'cut out dairy',
    'sushi',
    'soft cheese',
    'vegan',
    'iodine',
    'extra calories',
    'thirsty',
    'can I take',
    'medication',
    'paracetamol',
    'ibuprofen',
    'codeine',
    'aspirin',
    'antibiotics',
    'antihistamine',
    'hay fever',
    'cold and flu tablets',
    'Sudafed',
    'dentist',
    'anaesthetic',
    'smoking',
    'vaping',
    'hair dye',
    'get into my milk',
    'affect my milk',
    'safe when breastfeeding',
    'can I drink',
    'wait after a drink',
    'foods to avoid breastfeeding',
    'making him windy',
    'give up dairy',
    'painkillers',
    'tablets',
    'headache',
    'Lemsip',
    'decongestant',
    'cetirizine',
    'antidepressants',
    'sertraline',
    'herbal tea',
    'peppermint',
    'always hungry',
    'vitamins for me',
    'protein shake',
    'tattoo',
    'Botox',
    "while I'm feeding",
    'feeding her myself',
    "if I'm breastfeeding",
    'couple of drinks',
    'how long after drinking',
    'sober',
    'my coffee keep him awake',
    'upset her tummy',
    'blame my diet',
    'should I cut out',
    'eat normally again',
    "I'm ravenous",
    'how much water should I drink',
    'what can I take',
    'compatible',
    'local anaesthetic',
    'filling',
    'sage',
  ],
  body: `## In short

You need no special diet to breastfeed: eat a variety of food and drink when you are thirsty. No alcohol is the safest choice, and caffeine is best kept to about two mugs of instant coffee a day. Most medicines can be taken, but check each one with a pharmacist or doctor.

## What is normal

Most food rules of pregnancy end with the birth, so soft cheese and similar foods are back on the menu. Still keep to two portions of oily fish a week, and eat little or no shark, swordfish or marlin.

Garlic, curry and other strong flavours can change the taste of breast milk, which does your baby no harm. Get advice before cutting out dairy or any other food because of wind or fussiness.

Full breastfeeding uses about 500 extra calories a day, so feeling hungrier is to be expected. Keep a snack and a glass of water where you feed.

Caffeine reaches your milk and makes some babies restless. Around 200 mg a day, counting tea, cola and energy drinks, is a cautious limit.

Alcohol leaves breast milk only as it leaves your blood, which takes two to three hours for each drink. Pumping and dumping does not speed that up.

## What helps

- If you have an occasional small drink, have it just after a feed and wait two to three hours before feeding again, or express beforehand. After any alcohol, never share a bed or doze on a sofa with your baby.
- Paracetamol, most antibiotics and asthma inhalers are compatible with breastfeeding, as are routine vaccinations and dental anaesthetics. Ibuprofen and non-drowsy hay fever tablets usually are too, once a pharmacist has checked that they suit you.
- While breastfeeding, avoid codeine, aspirin as a painkiller and decongestants that you swallow. Ask before using herbal remedies, and say if your baby was premature.
- Nicotine passes into milk, so ask for help to stop smoking, and keep all smoke away from your baby.
- You can keep breastfeeding with a cold or flu, and your milk passes on antibodies. Wash your hands often and avoid coughing near your baby.

## When to ask for help

**Call an ambulance** if your baby is very drowsy, limp or breathing slowly after you have had a medicine, alcohol or a drug. **Phone your paediatrician now** if they feed poorly after you start something new.

**Mention it soon** to your midwife or doctor if you take regular medicine, eat a vegan diet, or think that your baby reacts to a food. Do not stop a prescribed medicine without advice.`,
  countryNotes: {
    DE: `In Germany, breastfeeding mothers are advised to avoid alcohol and high-mercury fish such as tuna, use iodised salt and take 100 micrograms of iodine a day. Check with your doctor first if you have a thyroid condition.`,
    GB: `UK advice is that one or two units of alcohol once or twice a week are unlikely to harm a breastfed baby. A daily 10 microgram vitamin D supplement is recommended for you.`,
    other: `Some countries advise iodine or vitamin D for breastfeeding mothers, so ask your midwife whether you should take either.`,
  },
  sources: [
    {
      title: 'NHS: Breastfeeding and medicines',
      url: 'https://www.nhs.uk/conditions/baby/breastfeeding-and-bottle-feeding/breastfeeding-and-lifestyle/medicines/',
    },
    {
      title: 'British Nutrition Foundation: Foods or drinks to avoid while breastfeeding',
      url: 'https://nutrition.org.uk/nutrition-for/baby/breastfeeding/foods-or-drinks-to-avoid-while-breastfeeding',
    },
    {
      title: 'Gesund ins Leben: Warum zusätzlich Jod für Stillende?',
      url: 'https://www.gesund-ins-leben.de/fuer-fachkreise/gesund-leben-in-der-stillzeit/nachgefragt/warum-zusaetzlich-jod-fuer-stillende/',
    },
    {
      title: 'NHS Start for Life: Drinking alcohol while breastfeeding',
      url: 'https://www.nhs.uk/start-for-life/baby/feeding-your-baby/breastfeeding/can-i-breastfeed-if-im/drinking-alcohol/',
    },
  ],
};
