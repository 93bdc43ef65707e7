export default {
  id: 'starting-solids',
  title: 'Starting solid food and safe finger foods',
  stage: 'baby',
  ageFromDays: 120,
  ageToDays: 365,
  premium: false,
  keywords: [
    'weaning',
    'baby led weaning',
    'blw',
    'solids',
    'first foods',
    'first tastes',
    'puree',
    'mash',
    'lumps',
    'lumpy food',
    'finger food',
    'spoon feeding',
    'gagging',
    'gags on food',
    'retching',
    'cut grapes',
    'blueberries',
    'banana',
    'avocado',
    'carrot',
    'broccoli',
    'sweet potato',
    'toast',
    'baby rice',
    'porridge',
    'cereal',
    'pouches',
    'jars',
    'high chair',
    'ready for food',
    'watches us eat',
    'spits food out',
    'pushes spoon away',
    'not interested in food',
    'how many meals',
    'iron',
    'meat',
    'lentils',
    'complementary feeding',
    'milk or food first',
    'real food',
    'textures',
    'beikost',
    'brei',
    'food',
    'start food',
    'start weaning',
    'ready to eat',
    'grabs my food',
    'reaches for my plate',
    'stares at our food',
    'spoon',
    'how to cut food',
    'size of pieces',
    'chunks',
    'sticks',
    'steamed vegetables',
    'fruit',
    'apple',
    'cucumber',
    'gag or choke',
    'scared of choking',
    'meals a day',
    'eat without teeth',
    'blended',
    'eyeing up our dinner',
    'watches every mouthful',
    'first thing to offer',
    'what to start with',
    'at four months',
    'wait until six months',
    'spoon or let him feed himself',
    'more on the floor than in',
    'hardly swallows any',
    'just plays with it',
    'squishes',
    'smears',
    'mess',
    'tongue pushes it out',
    'coughs and splutters on food',
    'move on from smooth',
    'batons',
    'two meals',
    'milk before or after food',
    'sit up to eat',
  ],
  body: `## In short

Most babies are ready for food at about 6 months, when they can sit with a steady head, bring food to their mouth and swallow it. Mashed food from a spoon, soft finger foods or a mix all work, and breast milk or formula stays the main drink until the first birthday.

## What is normal

- Chewing fists, waking more at night and wanting extra milk are not signs that a baby needs solids.
- First meals are mostly tasting and mess. A few spoonfuls is plenty, and if your baby pushes everything back out, you can try again in a few days.
- A baby may need ten or more tries to accept a new flavour or texture.
- Gagging on food is noisy: your baby coughs, retches and may go red while moving the piece forward. Choking is quiet, and the lips or gums may turn blue.

## What helps

- Begin with one small meal a day, after or partway through a milk feed, and build gradually towards three meals.
- Good first foods are soft cooked vegetables and ripe fruit. Add iron-rich foods such as meat, lentils and chickpeas early, then pasta, toast, boneless fish and full-fat yoghurt, all without added salt, sugar or honey.
- For baby-led weaning, cut soft food into sticks that your baby can hold in a fist. If you start with purée, move on to lumps soon so that chewing gets practised.
- To lower the risk of choking, quarter grapes, berries and cherry tomatoes lengthways, cook hard foods such as carrot and apple until soft, and remove stones, skins and bones. Leave out whole nuts and popcorn.
- Sit your baby upright in a high chair, stay for the whole meal and stop when they have had enough.
- If a baby chokes and cannot cough or cry, shout for help, lay them face down along your thigh with the head low and supported, and give up to five sharp blows between the shoulder blades. If that fails, turn them face up and push sharply on the breastbone up to five times. Call an ambulance on speakerphone and keep repeating both steps; if your baby stops responding, the call handler will guide you through resuscitation. Never sweep the mouth blindly.

## When to ask for help

**Call an ambulance** if your baby is choking and cannot breathe, turns blue, or has swollen lips or becomes wheezy or floppy after food. **Phone a doctor now** after any choking that needed first aid, or for a sudden rash.

**Mention it soon** to your paediatrician or midwife if your baby keeps refusing food or lumps, struggles to swallow, or is not gaining weight. Ask before starting if your baby was premature or has prescribed milk or an allergy.`,
  countryNotes: {
    DE: `In Germany, a guideline from February 2026 advises six months of breastfeeding before solids. Many leaflets still give the earlier advice to begin after 4 to 6 completed months, so agree the timing with your paediatrician.`,
    GB: `In the UK, the advice is to start solids at around 6 months, alongside breast milk or first infant formula.`,
    other: `Most health services advise solids from around 6 months. Talk to your child's doctor before starting any earlier, and never start before 17 weeks.`,
  },
  sources: [
    {
      title: 'Hertfordshire Community NHS Trust: Introducing your baby to solids',
      url: 'https://www.hct.nhs.uk/children-and-families/introducing-your-baby-to-solids/',
    },
    {
      title: 'NHS: Choking and gagging',
      url: 'https://www.nhs.uk/start4life/weaning/safe-weaning/choking/',
    },
    {
      title: 'Essex Family Wellbeing: Introducing solid foods',
      url: 'https://essexfamilywellbeing.co.uk/service/feeding-your-baby-and-breastfeeding/introducing-solid-foods/',
    },
    {
      title: 'Irish Red Cross: First aid for a choking infant',
      url: 'https://www.redcross.ie/national-news/family-first-aid-a-choking-infant/',
    },
  ],
};
