export default {
  id: 'home-safety',
  title: 'Making your home safe',
  stage: 'baby',
  ageFromDays: 120,
  ageToDays: 730,
  premium: false,
  keywords: [
    'baby proofing',
    'babyproof',
    'childproof',
    'child proofing',
    'safe home',
    'hazards',
    'accidents',
    'stair gate',
    'baby gate',
    'stairs',
    'playpen',
    'window locks',
    'balcony',
    'blind cords',
    'anchor furniture',
    'tip over',
    'bookshelf',
    'sharp corners',
    'cupboard locks',
    'cabinet locks',
    'sockets',
    'outlet covers',
    'cables',
    'cleaning products',
    'laundry pods',
    'dishwasher tablets',
    'storing medicines',
    'poisonous plants',
    'houseplants',
    'button batteries',
    'magnets',
    'small parts',
    'choking hazards',
    'coins',
    'nappy sacks',
    'hot drinks',
    'kettle',
    'oven',
    'stove',
    'fireplace',
    'radiator',
    'hair straighteners',
    'smoke alarm',
    'carbon monoxide',
    'pond',
    'paddling pool',
    'climbing',
    'first aid kit',
    'first aid course',
    'proof the house',
    'safety',
    'gate',
    'lock',
    'drawers',
    'plugs',
    'wires',
    'fix to the wall',
    'strap the TV',
    'dresser',
    'coffee table',
    'under the sink',
    'bleach',
    'plants',
    'toxic',
    'Lego',
    'small toys',
    'fire guard',
    'wood burner',
    'hob',
    'kitchen',
    'doors',
    'trapped fingers',
    'into everything',
    'climbs out of the cot',
    'now he is on the move',
    'started crawling what to secure',
    'bookcase',
    'climbs everything',
    'pull it over',
    'bolt',
    'opens cupboards',
    'pokes fingers in',
    'chews wires',
    'top of the stairs',
    'pressure fit',
    'banisters',
    'dangling cord',
    'capsules',
    'remote control',
    "older one's tiny toys",
    'toilet lid',
    'glass table',
    'hearth',
    'monstera',
    'Christmas tree',
    "grandparents' house",
    'upstairs window',
    'lower the cot',
    'how small is too small',
    'picks things off the floor',
  ],
  body: `## In short

Make your home safe before your baby can roll or crawl, since new skills arrive without warning. Deal first with what does the most harm: falls, hot drinks, water, poisons, cords and small objects. Going through each room on your hands and knees shows you what your child will find.

## What is normal

- Babies and toddlers learn by grabbing, climbing and tasting, and they cannot understand danger or remember a warning. Changing the room works better than saying no.
- Small tumbles are part of learning to move. Safety equipment prevents the serious ones, but does not replace watching.

## What helps

- Never leave a baby alone on a bed, sofa or changing table. Keep bouncers on the floor and fasten the high-chair harness every time.
- Fit safety gates at the top and bottom of stairs before crawling starts, and use them until at least 2 years.
- Put locks or restrictors on windows, move anything climbable away from windows and balcony rails, and fix shelves, drawers and televisions to the wall.
- Tie blind cords up high and keep the cot away from them. Store plastic bags and nappy sacks out of reach.
- Keep button batteries, magnets, coins and older children's small toys away from your child. Check remote controls and car keys, as even a flat battery can burn through the gullet.
- Lock medicines, cleaning products and laundry capsules high up in their original packs, and move poisonous plants.
- Put your child down before you pick up a hot drink. Use the back rings of the hob, guard fires, and keep kettles, hair straighteners, cables and extension sockets out of reach.
- For a burn or scald, take off hot, wet clothing unless it is stuck, cool a small area with running water, and keep the rest of your child warm. Babies chill fast and countries differ on cooling them, so phone for help at once. Use no ice, butter or creams.
- Stay within arm's reach near water, empty baths and paddling pools straight after use, and fence off ponds.
- Fit a smoke alarm on every floor, and a carbon monoxide alarm near anything that burns fuel.

## When to ask for help

**Call an ambulance** for choking, near-drowning, a serious burn, a fall of over a metre, their own height or five stairs, a blackout, fit, drowsiness or repeated vomiting after a knock, or a possibly swallowed battery or magnet. **Phone a doctor or poison centre now** about anything harmful swallowed, and do not make your child sick. Any burn or head injury in a baby needs a call too, and the person who answers will guide your first aid.

**Mention it soon** to your midwife or paediatrician if you would like first-aid training.`,
  countryNotes: {
    DE: `In Germany, paediatricians advise lukewarm water for about 10 minutes on a small burn. They advise against cooling a baby under a year or a large area: call an ambulance instead.`,
    GB: `In the UK, the advice is to cool a burn under running water for 20 minutes, then cover it loosely with cling film.`,
    other: `Advice on cooling a burn ranges from 10 to 20 minutes. For a newborn or a large burn, call an ambulance first and ask whether to cool it.`,
  },
  sources: [
    {
      title: 'Healthier Together (NHS): Keeping your child safe in the home',
      url: 'https://what0-18.nhs.uk/parentscarers/keeping-your-child-safe-and-healthy/accidents-and-injuries-keeping-your-child-safe-home',
    },
    {
      title: 'Wigan Safeguarding Children: Child safety at home',
      url: 'https://www.wiganlscb.com/Parent/Staying-safe/Child-safety-at-home.aspx',
    },
    {
      title: 'Cumberland Family Hubs: Household safety',
      url: 'https://cumberlandfamilyhubs.org.uk/advice/start-life-birth-2/child-safety-and-prevention/household-safety',
    },
    {
      title: 'Child Accident Prevention Trust: First aid for burns and scalds',
      url: 'https://www.capt.org.uk/first-aid-for-burns-and-scalds',
    },
  ],
};
