export default {
  id: 'clothing-weather',
  title: 'Dressing for sleep, heat, cold and sun',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'what to wear',
    'how to dress',
    'layers',
    'clothes',
    'tog',
    'sleeping bag',
    'sleep sack',
    'grobag',
    'vest',
    'onesie',
    'bodysuit',
    'sleepsuit',
    'pyjamas',
    'pajamas',
    'room temperature',
    'nursery temperature',
    'too hot',
    'too cold',
    'warm enough',
    'overheating',
    'sweaty neck',
    'cold hands',
    'cold feet',
    'hat',
    'socks',
    'snowsuit',
    'winter walk',
    'freezing',
    'heating',
    'hot water bottle',
    'heatwave',
    'hot weather',
    'summer',
    'fan',
    'air conditioning',
    'sun',
    'sunscreen',
    'sun cream',
    'sunblock',
    'spf',
    'uv',
    'sunburn',
    'shade',
    'parasol',
    'muslin over pram',
    'stroller cover',
    'beach',
    'wear to bed',
    'degrees in the bedroom',
    'how warm should the room be',
    'chilly',
    'hands feel cold',
    'cold at night',
    'sweaty',
    'wrap up',
    'bundle up',
    'cardigan',
    'coat',
    'fleece',
    'gloves',
    'long sleeves',
    'snow',
    'minus',
    'keep cool',
    'boiling hot',
    'sunny',
    'sunglasses',
    'overdressed',
    'how many blankets',
    'what to put her in',
    'room is 18 degrees',
    'room is 26',
    '30 degrees outside',
    'just a nappy',
    'icy hands',
    'like ice',
    'back of the neck damp',
    'extra layer',
    'hat indoors',
    'heating on overnight',
    'cold house',
    'too cold for a walk',
    'factor 50',
    'sun lotion',
    'keep the sun off',
    'cover the pram',
    '2.5 tog',
    'under the sleeping bag',
    'footmuff',
    'frosty',
    'rain',
  ],
  body: `## In short

Dress your baby in light layers and check by feeling the chest or the back of the neck, which should be warm and dry. For sleep, a vest, a sleepsuit and a light sleeping bag suit a cool bedroom. Keep babies under 6 months out of direct sun altogether.

## What is normal

- A baby's hands and feet often feel cool even when the body is warm enough, so they are a poor guide.
- A sweaty neck, hot chest or flushed, restless baby means that a layer should come off. Overheating raises the risk of cot death.
- Babies want more frequent milk feeds in hot weather.

## What helps

- Match the sleeping bag's tog to the room with the maker's chart: a higher tog is warmer. The neck opening must be too small to slip through, and if your baby is cold, add clothing rather than a blanket on top.
- Babies should sleep without a hat, hot-water bottle or electric blanket, and away from radiators.
- On hot nights, cut down to a single light layer. Keep the curtains closed by day, air the room when it is cooler, and point any fan away from your baby.
- For winter walks, add warm layers, a hat and mittens. Take them off as soon as you are indoors or in a warm car, bus or train, even if that wakes your baby.
- In summer, stay in the shade, above all between 11 a.m. and 3 p.m., and dress your child in loose, covering clothes and a wide-brimmed hat.
- Under 6 months, rely on shade and clothing rather than sunscreen. After that, put a children's sun cream of SPF 30 to 50 with UVA protection on bare skin, and reapply it often.
- Never drape a blanket or muslin over the pram, as it traps heat; use a clip-on parasol. Never leave a child in a parked car.

## When to ask for help

**Call an ambulance** if your baby is floppy, confused or hard to wake after being in the heat or cold. Whatever the weather, 38 °C or more under 3 months is an emergency, as is below 36 °C in a newborn. **Phone a doctor now** for sunburn in a baby, far fewer wet nappies on a hot day, or below 36 °C when older.

**Mention it soon** to your midwife or paediatrician if your baby was premature or small and you are unsure how warmly to dress them.`,
  countryNotes: {
    DE: `In Germany, the advised bedroom temperature for a baby is 16–18 °C, with a sleeping bag in place of any blanket.`,
    GB: `In the UK, the advised room temperature for a sleeping baby is 16–20 °C. A room thermometer takes out the guesswork.`,
    other: `Aim for a bedroom of about 18 °C where you can, and adjust your baby's layers when it is warmer or cooler.`,
  },
  sources: [
    {
      title: 'Berkshire Healthcare NHS: Sun and heat safety',
      url: 'https://cypf.berkshirehealthcare.nhs.uk/health-and-development/child-safety/sun-and-heat-safety',
    },
    {
      title: 'Blackpool Teaching Hospitals NHS: Sun safety',
      url: 'https://www.bfwh.nhs.uk/our-services/health-visitors/parents-and-families/sun-safety/',
    },
    {
      title: 'South Yorkshire Healthier Together (NHS): Safe sleeping in winter',
      url: 'https://sybhealthiertogether.nhs.uk/parentscarers/keeping-your-child-safe/safe-sleeping',
    },
    {
      title: "Little Lullaby: Make sure your baby doesn't overheat",
      url: 'https://littlelullaby.org.uk/make-sure-your-baby-doesnt-overheat/',
    },
  ],
};
