export default {
  id: 'baby-skin',
  title: 'Spots, cradle cap and dry skin',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'spots',
    'pimples',
    'baby acne',
    'newborn acne',
    'milk spots',
    'milia',
    'white dots on nose',
    'bumps on face',
    'blotchy',
    'newborn rash',
    'erythema toxicum',
    'cradle cap',
    'flaky scalp',
    'yellow crusts',
    'scales',
    'dandruff',
    'crusty eyebrows',
    'dry skin',
    'peeling skin',
    'flaking',
    'cracked skin',
    'rough patches',
    'red cheeks',
    'eczema',
    'atopic dermatitis',
    'itchy',
    'scratching',
    'behind the knees',
    'elbow creases',
    'moisturiser',
    'moisturizer',
    'emollient',
    'lotion',
    'baby oil',
    'olive oil',
    'coconut oil',
    'steroid cream',
    'hydrocortisone',
    'dribble rash',
    'drool rash',
    'heat rash',
    'birthmark',
    'stork bite',
    'sensitive skin',
    'laundry detergent',
    'skin',
    'rash',
    'scalp',
    'scaly',
    'crusty head',
    'scabs on head',
    'whiteheads',
    'zits',
    'spotty face',
    'tiny bumps',
    'peeling hands and feet',
    'dry patches',
    'chapped',
    'sore chin',
    'red mark on neck',
    'strawberry mark',
    'blue patch',
    'mottled',
    'Aveeno',
    'pick it off',
    'breakout',
    'broken out',
    'face',
    'sandpaper',
    'teenager',
    'greasy scales',
    'yellow stuff on his head',
    'cornflakes',
    'comb it out',
    'shedding like a snake',
    'pinhead',
    'pearls on nose',
    'rough cheeks',
    'patches on arms',
    'scratches at night',
    'flare',
    'which moisturiser',
    'red blotches come and go',
    'mark on eyelid',
    'prickly heat',
    'washing powder',
  ],
  body: `## In short

Spots, flakes and peeling are very common in the first months, and most clear without treatment in a baby who is otherwise well. Gentle washing and a plain, unperfumed moisturiser are usually all that skin needs. A rash in a baby who seems ill always needs a doctor.

## What is normal

- Newborn skin often peels for the first week or two, especially in babies born after their due date.
- About half of newborns have milia, tiny white dots on the nose and face that go within a month or two.
- A blotchy red rash that comes and goes in the first few days, in a baby who feeds well, is common and fades by itself.
- Baby acne brings small red or white bumps to the cheeks, nose and forehead at 2 to 4 weeks. It clears over a few months without leaving marks.
- Cradle cap is greasy yellow scale on the scalp or eyebrows. It does not itch and has nothing to do with hygiene.
- Skin that is dry, red and itchy in patches, often on the face, elbows or behind the knees, may be eczema. It is not catching, and many children outgrow it.

## What helps

- Wash a spotty face with lukewarm water only. Do not squeeze the spots or put greasy creams or acne products on them.
- For cradle cap, soften the scales with a little baby oil or plain moisturiser, brush lightly and wash with baby shampoo. Avoid olive and peanut oil, and do not pick at the crusts.
- For dry or itchy skin, keep baths short and lukewarm, skip soap, and smooth on fragrance-free moisturiser at least twice a day. Steroid creams need a doctor's advice.
- Heat, sweat, wool and perfumed detergent can all irritate a baby's skin, so choose light cotton layers and keep nails short.
- Dab dribble from the chin and neck through the day to prevent a sore rash there.
- To check a new rash, press a clear glass firmly against it in good light and see whether the spots fade. A dangerous rash can fade at first and is harder to see on dark skin, so keep checking, and never wait for one if your baby seems ill.

## When to ask for help

**Call an ambulance** if a rash does not fade under a glass, or comes with trouble breathing, swollen lips, floppiness, unusual drowsiness, or 38 °C or more under 3 months. **Phone a doctor now** for a rash with fever or poor feeding, blisters on a newborn, or skin that weeps, crusts over or worsens fast.

**Mention it soon** to your midwife or paediatrician if itching disturbs sleep, moisturiser is not helping, cradle cap spreads or looks inflamed, or you notice a new or changing birthmark.`,
  sources: [
    {
      title: 'Healthier Together (NHS): My baby has a rash',
      url: 'https://what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/my-baby-has-rash',
    },
    {
      title: 'Humber and North Yorkshire Healthier Together (NHS): Common rashes',
      url: 'https://www.hnyhealthiertogether.nhs.uk/parentscarers/worried-your-baby-unwell-under-3-months/my-baby-has-rash',
    },
    {
      title: 'Prevent Allergies: Managing eczema',
      url: 'https://preventallergies.org.au/eczema/managing-eczema',
    },
    {
      title: 'Meningitis Now: The glass test',
      url: 'https://meningitisnow.org/meningitis-explained/signs-and-symptoms/glass-test/',
    },
  ],
};
