export default {
  id: 'bathing-cord-care',
  title: 'Bathing, nails and cord care',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 365,
  premium: false,
  keywords: [
    'bath',
    'bathe',
    'bath time',
    'first bath',
    'how often to bath',
    'bath water temperature',
    'bathtub',
    'tub',
    'bath seat',
    'sponge bath',
    'top and tail',
    'wash',
    'soap',
    'shampoo',
    'hair washing',
    'bubble bath',
    'hates the bath',
    'umbilical cord',
    'cord stump',
    'stump',
    'clamp',
    'belly button',
    'navel',
    'cord fell off',
    'granuloma',
    'nails',
    'fingernails',
    'toenails',
    'cut nails',
    'trim',
    'clippers',
    'nail file',
    'scratches face',
    'mittens',
    'clean ears',
    'earwax',
    'cotton buds',
    'q-tips',
    'sticky eye',
    'gunky eye',
    'crusty eyes',
    'neck folds',
    'foreskin',
    'cord',
    'outie',
    'cord smells',
    'claws',
    'sharp nails',
    'nicked finger',
    'how warm should the bath be',
    'slippery',
    'shower with baby',
    'water in ears',
    'behind the ears',
    'cheesy smell',
    'clean eyes',
    'goopy eye',
    'bath every day',
    'towel',
    'dried up bit',
    'black stump',
    'hanging by a thread',
    'come away',
    'drop off yet',
    'get it wet',
    'gunk',
    'oozing',
    'peg',
    'dunk',
    'screams in the water',
    'plain water',
    'products',
    'wash her hair',
    'elbow test',
    'talons',
    'bite his nails',
    'fluff between fingers',
    'under the chin',
    'armpits',
    'rolls of the neck',
  ],
  body: `## In short

Two or three baths a week are enough for a baby, with a daily wash of the face, neck, hands and bottom. Use plain water at body temperature and never leave your child alone in it. The cord stump only needs to be kept clean and dry.

## What is normal

- The cord stump dries, turns black and usually drops off 5 to 15 days after birth. A few spots of blood are common as it separates, and the belly button heals in another week or so.
- Some babies love the bath and others cry through it. A daily bath is fine if yours enjoys it, and a wash on a towel will do if not.

## What helps

- Fold the nappy down below the cord stump. If the stump gets dirty, rinse it with water and dry it well; use no powder, cream or antiseptic, and never pull it off.
- There is no hurry for the first bath, so wait at least a day. Choose a warm room and a time when your baby is awake, and neither hungry nor just fed.
- Bath water should be about 37 °C, so that it feels neither hot nor cold to your elbow. Run the cold first, mix well, and keep it shallow for a young baby.
- Have towels and clothes ready, support the head and shoulders, and keep a hand on your baby throughout the bath. A child can drown silently in very little water, even in a bath seat or beside a sibling.
- Plain water is all that skin and hair need in the first month; after that, a little mild, unperfumed wash is optional. Dry carefully in the neck folds and other creases.
- Wipe a sticky eye from the inner corner outwards with cotton wool and cooled boiled water, using a fresh piece each time. Clean only the outside of the ears, never with cotton buds.
- Do nails while your baby sleeps, using a soft file or round-ended baby scissors once the nail has grown clear of the fingertip.

## When to ask for help

**Call an ambulance** if your child has been under water and is limp or not breathing normally, or has 38 °C or more under 3 months. **Phone your midwife or doctor now** if the skin around the navel is red or swollen, there is pus, a foul smell or steady bleeding, or your newborn has a red, swollen eye.

**Mention it soon** if the stump is still attached after three weeks, the navel stays wet or has a small red lump, or an eye is sticky or keeps watering.`,
  sources: [
    {
      title: 'Frimley Health and Care (NHS): Baby care',
      url: 'https://www.frimleyhealthandcare.org.uk/maternity/caring-for-baby-and-yourself/baby-care/',
    },
    {
      title: 'University Hospitals Sussex (NHS): Newborn care',
      url: 'https://uhsussex.nhs.uk/services/maternity/you-and-baby/newborn-care',
    },
    {
      title: 'Health for Under 5s (NHS): Bathing your baby',
      url: 'https://healthforunder5s.co.uk/leicestershire/?p=9033',
    },
    {
      title: 'Cambridge University Hospitals (NHS): Baby skin, bathing and cord care',
      url: 'https://www.cuh.nhs.uk/rosie-hospital/pregnancy-labour-and-birth/going-home/caring-for-your-baby/baby-skin-bathing-and-cord-care',
    },
  ],
};
