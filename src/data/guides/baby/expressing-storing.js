export default {
  id: 'expressing-storing',
  title: 'Expressing and storing breast milk',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'express',
    'expressing',
    'expressed milk',
    'EBM',
    'pump',
    'pumping',
    'pumped milk',
    'breast pump',
    'hand express',
    'electric pump',
    'manual pump',
    'Haakaa',
    'Medela',
    'Elvie',
    'flange',
    'funnel size',
    'exclusive pumping',
    'pumping at work',
    'how long does breast milk keep',
    'store breast milk',
    'storage bags',
    'fridge',
    'refrigerator',
    'freezer',
    'freeze',
    'frozen milk',
    'stash',
    'defrost',
    'thaw',
    'refreeze',
    'warm breast milk',
    'left out',
    'room temperature',
    'on the counter',
    'cool bag',
    'ice packs',
    'milk separated',
    'smells soapy',
    'gone off',
    'clean pump parts',
    'colostrum harvesting',
    'breast milk',
    'milk in the fridge',
    'out on the side',
    'combine milk from different days',
    'pumping session',
    'how often to pump',
    'wearable pump',
    'suction',
    'Spectra',
    'lipase',
    'layer of fat',
    'milk bags',
    'transport milk',
    'collector',
    'collect milk',
    'add to stored milk',
    'output',
    'batch',
    'how long is it good for',
    'use within',
    'been out for hours',
    'smells metallic',
    'split into layers',
    'bluish',
    'build a stash',
    'best time to pump',
    'hardly anything comes out',
    'wash the parts',
    'at the office',
    'get it home',
    'label',
    'syringes of colostrum',
    'by hand',
    'into a syringe',
  ],
  body: `## In short

As a cautious rule, freshly expressed milk keeps for 4 hours at room temperature, 3 days at the back of the fridge and 6 months in a freezer at −18 °C. Thaw it in the fridge, never in a microwave, and do not refreeze it. For a premature or ill baby, follow the hospital's stricter limits.

## What is normal

Getting only a few drops or a teaspoonful is common when you first express. Amounts grow with practice, and a pump says little about how much your baby gets at the breast.

Stored breast milk separates, with the cream on top, and a gentle swirl mixes it again. Thawed milk can smell soapy and still be fine, but throw it away if it smells sour.

If you are expressing in place of breastfeeding a newborn, aim for 8 to 10 times in 24 hours, including once at night. For the occasional bottle, wait until feeding feels settled.

## What helps

- Before expressing, wash your hands, get comfortable and massage the breast lightly. Warmth, or a photo or video of your baby, helps the milk to flow.
- To hand express, make a C with your thumb and fingers 2 to 3 cm behind the nipple, then press and release in a rhythm. Move round the breast when the drips slow.
- Pumping should not hurt, so centre your nipple in a funnel that fits and keep the suction comfortable. Wash the parts in hot soapy water after every use, and sterilise them as the maker advises.
- Freeze breast milk in sterilised containers or milk storage bags, in dated portions of 60 to 120 ml, leaving room for it to expand, and use the oldest first.
- Defrost breast milk overnight in the fridge, or in a jug of warm water if you are in a hurry, and use it as soon as it has thawed. It can be given cool or at body temperature.
- Once your baby has drunk from a bottle of breast milk, use it within an hour and discard the rest.
- To carry milk home from work, chill it first. It then keeps for up to 24 hours in a cool bag with ice packs.

## When to ask for help

**Phone your paediatrician now** if your baby is feverish, keeps vomiting or seems ill after milk that may have spoiled. Under three months, a temperature of 38 °C or more is an emergency. Ring your own doctor or midwife straight away if you are shivery with a hot, sore breast.

**Mention it soon** if pumping is painful, your nipples are damaged, or your baby depends on expressed milk and the amounts are falling.`,
  countryNotes: {
    GB: `UK advice for healthy, full-term babies allows longer: 6 hours at room temperature, and up to 8 days in a fridge that you know stays at 4 °C or below.`,
    other: `Keep the fridge at 4 °C or colder and store milk away from the door. If you will not use it within three days, freeze it straight after expressing.`,
  },
  sources: [
    {
      title: 'The Breastfeeding Network: Expressing and storing breast milk',
      url: 'https://www.breastfeedingnetwork.org.uk/breastfeeding-help/expressing-storing/',
    },
    {
      title: 'Cambridge University Hospitals: Expressing and storing milk',
      url: 'https://www.cuh.nhs.uk/rosie-hospital/maternity/infant-feeding/expressing',
    },
    {
      title: 'NHS Lothian: Storing breast milk',
      url: 'https://services.nhslothian.scot/neonatalunit/infant-feeding/infant-feeding-breastfeeding/storing-breast-milk',
    },
    {
      title: 'HealthLink BC: Storing and using breast milk',
      url: 'https://healthlinkbc.ca/living-well/parenting/parenting-babies-0-12-months/breastfeeding/storing-and-using-breastmilk',
    },
  ],
};
