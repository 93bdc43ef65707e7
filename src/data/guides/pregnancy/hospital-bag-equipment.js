export default {
  id: 'hospital-bag-equipment',
  title: 'The hospital bag and first equipment',
  stage: 'pregnancy',
  ageFromDays: -140,
  ageToDays: 0,
  premium: true,
  keywords: [
    'hospital bag',
    'what to pack',
    'packing list',
    'when to pack',
    'labour bag',
    'go bag',
    'suitcase',
    'take to hospital',
    'checklist',
    'what to buy',
    'shopping list',
    'registry',
    'essentials',
    'baby gear',
    'equipment',
    'layette',
    'nursery',
    'nesting',
    'get ready for baby',
    'how many sleepsuits',
    'babygrows',
    'onesies',
    'vests',
    'newborn size',
    'going home outfit',
    'muslins',
    'maternity pads',
    'nursing bra',
    'nightie',
    'documents',
    'Moses basket',
    'bassinet',
    'buy a cot',
    'crib',
    'mattress',
    'pram',
    'stroller',
    'second hand',
    'used',
    'budget',
    'bring to hospital',
    'need before baby arrives',
    'must haves',
    'waste of money',
    'hand-me-downs',
    'how many outfits',
    'what size clothes',
    'how many nappies to bring',
    'snacks for labour',
    'toiletries',
    'baby monitor',
    'kit',
    'stuff',
    'do we need',
    'worth buying',
    'gadgets',
    'baby bath',
    'changing table',
    'what should my partner bring',
    'bag by the door',
    'have the bag ready',
    'what to wear in labour',
    'come home in',
    'bare minimum',
    'can we skip',
    'borrow',
    'from a friend',
    'marketplace',
    'get in before the birth',
    'stock up',
    '0-3 months',
    'car seat to go home',
    'overnight stay',
    'slippers',
    'wear home',
    'phone charger',
    'big knickers',
    'forgotten anything',
  ],
  body: `## In short

Have your hospital bag ready by about 36 weeks, even if you plan a home birth. At home a newborn needs surprisingly little: a safe place to sleep, clothes, nappies, a way to feed, and a car seat if you travel by car. Nearly everything else can wait until you know your baby.

## What is normal

Hospitals differ in what they provide. Ask yours about nappies, pads, towels, baby clothes and formula, and which documents you should bring.

Nobody can say how long your hospital stay will be, so pack for a couple of nights, or a little more for a planned caesarean. Leave spares where a visitor can find them.

Second-hand baby clothes, prams and cots are often hardly used. Wash them, check straps and brakes, and buy a new mattress; take a used car seat only if you know that it has never been in an accident.

## What helps

- Pack for labour: your maternity record, birth plan, identity and insurance papers, regular medicines, an old T-shirt, socks, lip balm, hair ties, drinks, snacks and a phone charger.
- Pack for after the birth: plenty of maternity pads, big cotton knickers, front-opening nightwear, a soft bra, breast pads, toiletries, slippers and loose clothes for going home.
- Pack for your baby: several vests and sleepsuits, nappies, cotton wool, muslins, a blanket, and a hat and outer layer for the journey.
- A birth partner needs a small bag too, with food, a change of clothes and a toothbrush. Let them do the packing, so that they know where everything is.
- For sleep, get a cot, crib or Moses basket for your room, with a firm, flat mattress that fits without gaps, a few sheets and a newborn sleeping bag. Do not buy pillows or cot bumpers.
- About eight vests and eight sleepsuits are enough baby clothes to start with, since the smallest size is soon outgrown.
- Practise fitting a rear-facing car seat a few weeks ahead, and never put it on a front seat with an active airbag.
- If you plan to use formula, have bottles, teats and a bottle brush at home.

## When to ask for help

**Phone your maternity unit now**, packed or not, if your waters break, you bleed, your baby moves less, or labour seems to be starting before 37 weeks. Take your maternity record and let someone else bring the rest.

**Mention it soon** to your midwife if paying for the basics, or getting to the hospital at night, could be difficult.`,
  sources: [
    {
      title: "Liverpool Women's Hospital: Packing your hospital bag",
      url: 'https://www.liverpoolwomens.nhs.uk/our-services/maternity/preparing-for-birth/packing-your-hospital-bag/',
    },
    {
      title: 'Northern Health and Social Care Trust: When you go home',
      url: 'https://www.northerntrust.hscni.net/services/maternity-services/postnatal-and-early-years/when-you-go-home/',
    },
    {
      title: 'Bliss: Car seat safety for the journey home',
      url: 'https://bliss.org.uk/parents/going-home-from-the-neonatal-unit/preparing-to-go-home-from-the-neonatal-unit/travelling-home-from-the-neonatal-unit',
    },
  ],
};
