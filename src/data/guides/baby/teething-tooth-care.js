export default {
  id: 'teething-tooth-care',
  title: 'Teething and tooth care',
  stage: 'baby',
  ageFromDays: 90,
  ageToDays: 730,
  premium: false,
  keywords: [
    'teething',
    'teeth',
    'tooth',
    'first tooth',
    'no teeth yet',
    'cutting a tooth',
    'molars',
    'gums',
    'sore gums',
    'swollen gums',
    'drooling',
    'dribbling',
    'chewing hands',
    'gnawing',
    'chews everything',
    'flushed cheek',
    'rubbing ear',
    'teether',
    'teething ring',
    'teething gel',
    'bonjela',
    'dentinox',
    'orajel',
    'teething powder',
    'granules',
    'amber necklace',
    'brush teeth',
    'brushing',
    'toothbrush',
    'toothpaste',
    'fluoride',
    'hates brushing',
    'swallows toothpaste',
    'dentist',
    'first dental visit',
    'cavities',
    'tooth decay',
    'caries',
    'bottle in bed',
    'marks on teeth',
    'grinding teeth',
    'chipped tooth',
    'tooth coming through',
    'white bump on gum',
    'slobber',
    'soaking bibs',
    'fist in mouth',
    'biting everything',
    'rosy cheeks',
    'clean teeth',
    'order of teeth',
    'gummy',
    'gap in teeth',
    'canines',
    'Anbesol',
    'Ashton',
    'clamps mouth shut',
    'paste',
    'poking through',
    'erupt',
    'gnashers',
    'pegs',
    'sharp edge',
    'ridge',
    'bottom two',
    'top ones',
    'back ones',
    'first one is through',
    'bibs a day',
    'drool everywhere',
    'gnaws my knuckle',
    'something cold to chew',
    'smear',
    "can't spit",
    'pin him down to brush',
    'chews the brush',
    'toothless',
    'beads',
    'coming at the back',
  ],
  body: `## In short

The first tooth usually comes at around 6 months, often with dribbling, sore gums and a few grumpy days. Something cool to chew helps most. Start brushing as soon as that tooth appears, and do not put a fever down to teething.

## What is normal

- The bottom front teeth tend to arrive first, and all 20 milk teeth are usually through by 3 years. Some healthy babies still have no teeth on their first birthday.
- A teething baby may drool, chew on everything, have red cheeks or tender gums, rub an ear, and sleep or eat less well for a short time. Others show no signs at all.
- Teething can make a baby slightly warm, but it does not cause a temperature of 38 °C or more, diarrhoea or real illness.

## What helps

- Offer a teething ring or clean wet flannel chilled in the fridge, never the freezer, or rub the gum with a clean finger.
- There is no good evidence for teething gels or powders, and adult mouth gels can harm a baby. If your child is in real pain, ask a pharmacist about a suitable painkiller.
- Do not use amber necklaces or bracelets. They do not ease teething, and they can strangle or choke a child.
- Brush twice a day, including last thing at night, with a small, soft toothbrush. Sit your child on your lap with their head against your chest and work in little circles.
- If your child fights tooth brushing, let them hold a second brush, watch you do yours or hear the same song each time. At first the habit matters more than a perfect clean.
- To prevent tooth decay, stick to milk and water, keep sweet foods to mealtimes and do not let your child suck on a bottle for comfort or in bed.
- Book a first dental visit once teeth appear, and by the first birthday at the latest.

## When to ask for help

**Phone a doctor now** if your baby has a fever and seems unwell, will not drink or cannot be consoled, because something other than teeth may be the cause. Ring a dentist straight away if a fall has broken, loosened or knocked out a tooth, and never push a milk tooth back in.

**Mention it soon** to your dentist or paediatrician if you see white or brown marks on the teeth, or if none has appeared some months after the first birthday.`,
  countryNotes: {
    DE: `In Germany, choose one source of fluoride from the first tooth: either the combined vitamin D and fluoride tablet with fluoride-free brushing, or plain vitamin D with a rice-grain amount of 1,000 ppm toothpaste up to twice a day. From the first birthday, all children brush twice daily with that amount of fluoride toothpaste instead.`,
    GB: `In the UK, use a smear of toothpaste with at least 1,000 ppm fluoride from the first tooth. Do not rinse afterwards, and keep the tube out of reach.`,
    IE: `In Ireland, where mains water is fluoridated, the advice is to brush with water alone until 2 years, unless your dentist recommends toothpaste.`,
    other: `A rice-grain amount of toothpaste with 1,000 ppm fluoride is common European advice under 2 years, but countries differ. Ask your dentist first if your child takes fluoride tablets or drops, or your tap water is fluoridated.`,
  },
  sources: [
    {
      title: 'Just One Norfolk (NHS): Teething',
      url: 'https://www.justonenorfolk.nhs.uk/healthylifestyles/teeth-and-toothbrushing/teething',
    },
    {
      title: 'Blackpool Teaching Hospitals NHS: Dental care',
      url: 'https://www.bfwh.nhs.uk/our-services/health-visitors/parents-and-families/dental-care/',
    },
    {
      title: "Dental Health Foundation Ireland: Cleaning your baby's teeth",
      url: 'https://www.dentalhealth.ie/children-oral-health/infants/cleaning/',
    },
    {
      title: 'Gesund ins Leben: Preventing tooth decay in early childhood (German)',
      url: 'https://www.gesund-ins-leben.de/netzwerk-gesund-ins-leben/fachpublikationen/kariespraevention-im-saeuglingsund-fruehen-kindesalter/',
    },
  ],
};
