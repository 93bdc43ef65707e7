export default {
  id: 'safe-sleep',
  title: 'Safer sleep',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 365,
  premium: false,
  keywords: [
    'sids',
    'cot death',
    'crib death',
    'sudden infant death',
    'safe sleep',
    'back to sleep',
    'sleep position',
    'sleep on tummy',
    'sleep on stomach',
    'sleep on side',
    'rolls over at night',
    'face down',
    'co-sleeping',
    'cosleep',
    'bed sharing',
    'in our bed',
    'family bed',
    'fall asleep feeding',
    'sofa',
    'couch',
    'crib',
    'cot',
    'bassinet',
    'moses basket',
    'bedside crib',
    'next to me',
    'mattress',
    'second hand mattress',
    'pillow',
    'duvet',
    'blanket',
    'bumper',
    'nest',
    'pod',
    'sleepyhead',
    'dockatot',
    'wedge',
    'positioner',
    'teddy',
    'lovey',
    'comforter',
    'swaddle',
    'swaddling',
    'own room',
    'room sharing',
    'sleep in bouncer',
    'swing',
    'smoking',
    'suffocate',
    'breathing monitor',
    'sleep with us',
    'sleep on front',
    'sleep on my chest',
    'rolls onto tummy in the cot',
    'turn him back',
    'soft toy in the cot',
    'move to own bedroom',
    'in our room',
    'arms out',
    'stop swaddling',
    'feet to foot',
    'Owlet',
    'sleep in the carrycot',
    'sick while on his back',
    'incline',
    'settles better on her tummy',
    'prefers sleeping on his front',
    'find him on his front',
    'flips over in the night',
    'face in the mattress',
    'bring her into bed',
    'between us',
    'nodded off holding him',
    'dozed off feeding',
    'what can go in the cot',
    'empty cot',
    'muslin in the cot',
    'bunny',
    'old mattress',
    'cot from a friend',
    'nursery at night',
    'leave the room while she naps',
    'overnight in the pram',
    'prop on his side',
    'lounger',
    'breaks out of the swaddle',
  ],
  body: `## In short

Put your baby down on their back for every sleep, on a firm, flat mattress in an empty cot in your room. Keep them smoke-free and not too warm, with the head uncovered, and never fall asleep together on a sofa or armchair.

## What is normal

- Sudden infant death (SIDS, or cot death) is rare, and most cases happen in the first 6 months. The same precautions apply to daytime naps and nights.
- Once your baby can roll both ways alone, keep laying them down on their back and let them find their own position. Until then, gently turn them back if they end up on their tummy.
- Sleeping on the side or front raises the risk for a young baby, even one who seems to settle better that way.

## What helps

- Keep the cot clear: no pillow, duvet, bumper, soft toy, sheepskin, nest, pod or sleep positioner, since these can cover the face or cause overheating.
- Use a clean, firm mattress in good condition, lying level, with no raised or cushioned areas.
- Never share a bed if either adult smokes, has drunk alcohol, has taken drugs or drowsy-making medicine or is extremely tired, or if your baby was born before 37 weeks or weighed under 2.5 kg. A separate cot is safest for every baby.
- If you might doze off while feeding in bed, prepare for it. Move pillows and duvets well away, keep other children and pets out, and check that your baby cannot fall or be trapped against the wall.
- If you swaddle, use thin cloth, keep it below the shoulders and loose around the hips, add no bedding on top, and always lay your baby on their back in their own cot. Stop swaddling at the first sign of rolling.
- Bouncers, swings and car seats are not beds. Move a baby who has nodded off in one to a flat cot as soon as you can.
- Breastfeeding and a home where nobody smokes both lower the risk of SIDS, and a dummy at sleep times may too.

## When to ask for help

**Call an ambulance** if your baby stops breathing or has long pauses, looks blue or grey, is floppy or will not wake. **Phone a doctor now** if they are much sleepier than usual or are not feeding.

**Mention it soon** to your midwife or paediatrician if your baby will not sleep on their back, if you keep nodding off while holding them, or if fear of cot death stops you resting.`,
  countryNotes: {
    DE: `German advice is for your baby to sleep in their own bed in your room for the whole first year, in a sleeping bag with no blanket, at 16–18 °C.`,
    GB: `UK advice is to share a room, by day and night, for at least the first 6 months, at 16–20 °C. A separate cot is safest. Use a sleeping bag, or a light blanket tucked in no higher than the shoulders with your baby's feet at the foot of the cot.`,
    IE: `Irish advice is a cot in your room, with your baby's feet at the foot of it, and no bed sharing at all under 3 months. Share the room for at least 6 months, and keep it at about 18 °C.`,
    other: `Keep your baby's cot in your bedroom for at least 6 months; some countries advise a full year. A room at about 18 °C and a well-fitting sleeping bag suit most babies.`,
  },
  sources: [
    {
      title: 'West Yorkshire Healthier Together (NHS): Safe sleeping',
      url: 'https://wyhealthiertogether.nhs.uk/parentscarers/keeping-your-child-safe/safe-sleeping',
    },
    {
      title: 'Berkshire Healthcare NHS: Safe sleeping and bed sharing',
      url: 'https://cypf.berkshirehealthcare.nhs.uk/health-and-development/child-safety/safe-sleeping',
    },
    {
      title: 'kindergesundheit-info.de: A safe place for a baby to sleep (German)',
      url: 'https://kindergesundheit-info.de/themen/sicher-aufwachsen/0-12-monate/babys-ausstattung/ein-sicherer-schlafplatz',
    },
    {
      title: 'Little Lullaby: Swaddling and using slings',
      url: 'https://littlelullaby.org.uk/safer-sleep-for-babies/swaddling-and-using-slings/',
    },
  ],
};
