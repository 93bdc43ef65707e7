export default {
  id: 'stopping-breastfeeding',
  title: 'Cutting down and stopping breastfeeding',
  stage: 'baby',
  ageFromDays: 90,
  ageToDays: 730,
  premium: true,
  keywords: [
    'stop breastfeeding',
    'stop nursing',
    'quit breastfeeding',
    'give up breastfeeding',
    'wean off the breast',
    'weaning from breast',
    'off the boob',
    'dry up milk',
    'milk to dry up',
    'drop a feed',
    'cut down feeds',
    'reduce feeds',
    'last feed',
    'cold turkey',
    'self weaning',
    'natural term',
    'extended breastfeeding',
    'how long to breastfeed',
    'too old to breastfeed',
    'toddler still nursing',
    'always asking for boob',
    'back to work',
    'morning and evening only',
    'switch to formula',
    'had enough of breastfeeding',
    'touched out',
    'guilty about stopping',
    'sad after weaning',
    'weaning blues',
    'engorged after stopping',
    'end our feeding journey',
    'abstillen',
    'wean',
    'done with breastfeeding',
    'finish breastfeeding',
    'end breastfeeding',
    'ready to stop',
    'stop gradually',
    'phase out',
    'cut back',
    'wind down breastfeeding',
    'pulls at my top',
    'stop pumping',
    'lost interest in the breast',
    'fully onto formula',
    'stop my milk',
    'drop the bedtime breastfeed',
    'want my body back',
    'call it a day',
    "I'm done",
    'over it',
    'bring it to an end',
    'wrap up',
    'which feed to drop first',
    'down to one feed',
    'down to two feeds',
    'without getting engorged',
    'how long until my milk goes',
    'still have milk after stopping',
    'helps himself',
    'demands boob',
    'say no to boob',
    'gently stop',
    'finish by her birthday',
    'weaning himself',
    'move over to bottles completely',
  ],
  body: `## In short

When to stop breastfeeding is for you and your child to decide. Drop one feed at a time and let your breasts adjust before the next, which lowers the chance of engorgement and mastitis. Under 12 months, replace each dropped feed with infant formula.

## What is normal

- The World Health Organization advises only breast milk for 6 months, then breastfeeding alongside food for up to two years or longer. There is no age by which you must stop.
- Winding down breastfeeding can take anything from a few weeks to several months, and some children lose interest by themselves.
- Cutting down need not mean stopping. Supply follows demand, so many mothers keep just a morning and a bedtime feed after going back to work.
- Relief, sadness or both are common when breastfeeding ends, and the change in hormones can leave you low for a while, especially after a sudden stop.

## What helps

- Start with the breastfeed that your child cares least about, and leave at least three days before dropping another. Sleepy feeds at bedtime are usually the last to go.
- If your breasts feel tight after a dropped feed, express only enough to be comfortable. The less milk you remove, the sooner it dries up.
- Avoid stopping overnight if you can. When illness or treatment leaves little choice, ask your midwife for a plan to reduce by expressing.
- After the first birthday, a snack with water or a cup of whole milk can take the place of a breastfeed.
- With a toddler who keeps asking for the breast, change the cues: sit somewhere other than the feeding chair, get up promptly in the morning, or let another adult do bedtime.
- Breastfeeding is comfort as well as food, so add cuddles and stories as feeds go, and choose a time when your child is well and little else is changing.

## When to ask for help

**Phone your midwife or doctor now** if you have a hot, painful or swollen area on a breast together with fever or flu-like aches, if a sore patch is no better after 12 to 24 hours, or if your baby refuses other milk and has fewer wet nappies.

**Mention it soon** if a lump stays after your breasts have softened, or low mood lingers after weaning. If pain is making you stop earlier than you wanted, a breastfeeding counsellor can often help.`,
  sources: [
    {
      title: 'NHS Wales: When to stop breastfeeding',
      url: 'https://111.wales.nhs.uk/livewell/pregnancy/stopbreastfeeding/',
    },
    {
      title: 'NHS: Mastitis',
      url: 'https://www.nhs.uk/start4life/baby/feeding-your-baby/breastfeeding/breastfeeding-challenges/mastitis/',
    },
  ],
};
