export default {
  id: 'nappy-rash',
  title: 'Nappy changing and sore bottoms',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'nappy rash',
    'diaper rash',
    'sore bum',
    'sore bottom',
    'red bum',
    'red butt',
    'raw skin',
    'chafing',
    'groin',
    'skin folds',
    'barrier cream',
    'nappy cream',
    'diaper cream',
    'zinc',
    'sudocrem',
    'bepanthen',
    'metanium',
    'desitin',
    'vaseline',
    'talc',
    'baby powder',
    'wipes',
    'water wipes',
    'cotton wool',
    'nappy free time',
    'air time',
    'thrush',
    'yeast rash',
    'fungal',
    'candida',
    'how often to change',
    'change at night',
    'changing table',
    'changing mat',
    'cloth nappies',
    'reusable diapers',
    'nappy size',
    'leaking nappy',
    'diaper leaks',
    'wipe a girl',
    'clean a boy',
    'hates nappy changes',
    'bottom',
    'pink bottom',
    'spotty bottom',
    'rash on bottom',
    'nappy area',
    'red bits',
    'creases',
    'which cream',
    'every change',
    'change a wet nappy',
    'red marks on thighs',
    'nappy rubs',
    'leaks at night',
    'size up',
    'wriggles during changes',
    'front to back',
    'nappy brand',
    'angry red',
    'red raw',
    'under the nappy',
    'between the cheeks',
    'bum cheeks',
    'nappy bits',
    'cries when I wipe',
    'wipes or water',
    'thick layer',
    "cream isn't working",
    'red dots',
    'shiny',
    'let it air',
    'bare bottom',
    'wake to change',
    'sit in a wet nappy',
    'elastic',
    'tabs',
    'soaks through',
    'crocodile roll',
  ],
  body: `## In short

Nappy rash is skin irritated by wee, poo and rubbing, and most babies get it at some point. Change often, clean gently, let the skin dry in the air and protect it with a thin layer of barrier cream. A mild rash usually clears in about three days.

## What is normal

- Mild nappy rash looks like pink or red, sometimes shiny patches on the bottom or genitals. It may sting during wiping, but your baby is otherwise well.
- A sore bottom is more likely during diarrhoea, after antibiotics or when new foods begin. It does not mean that you have been careless.
- A rash that is bright red and moist, with small spots spreading into the skin folds, may be infected with thrush and need a different cream.

## What helps

- Change a dirty nappy straight away, and wet ones at least every three or four hours by day. Overnight, a nappy that is only a little wet can wait unless the skin is sore.
- Clean the nappy area with warm water and cotton wool or a soft cloth, or with wipes free of fragrance and alcohol. Pat dry, including the creases.
- Wipe a girl from front to back, without cleaning inside. For a boy, clean around the penis and testicles and never pull the foreskin back.
- Let your baby kick on a towel with no nappy on whenever you can, because air helps sore skin heal.
- Spread a barrier cream such as zinc ointment or soft paraffin on dry skin at each change. Leave out talcum powder, antiseptics, soap and bubble bath.
- A nappy should fit snugly without rubbing. Red marks or frequent leaks are a cue to try another size.
- Wash cloth nappies hot with a gentle detergent, and rinse them well so that no soap is left.
- The floor is the safest place for nappy changes. Put everything within reach first, and give a wriggling baby a toy to hold.

## When to ask for help

**Get emergency help** for spots that do not fade when pressed, or 38 °C or more under 3 months. **Phone a doctor now** if a nappy rash comes with a fever, has blisters, pus or open sores, spreads quickly, or your baby seems ill or in real pain.

**Mention it soon** to your midwife, pharmacist or paediatrician if the skin is no better after three days of care, the rash keeps coming back, or spots appear in the folds. Medicated creams should be used only on their advice.`,
  sources: [
    {
      title: 'West Yorkshire Healthier Together (NHS): Nappy rash',
      url: 'https://wyhealthiertogether.nhs.uk/parentscarers/my-baby-under-3-months/nappy-rash',
    },
    {
      title: 'Hertfordshire Community NHS Trust: Management of nappy rash',
      url: 'https://www.hct.nhs.uk/children-and-families/minor-illness/management-of-nappy-rash/',
    },
    {
      title: 'Healthify: Nappy rash',
      url: 'https://healthify.nz/nappy-rash',
    },
  ],
};
