export default {
  id: 'mixed-feeding',
  title: 'Combining breast and bottle',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 365,
  premium: true,
  keywords: [
    'mixed feeding',
    'mix feed',
    'combination feeding',
    'combi feeding',
    'combo feeding',
    'breast and bottle',
    'breast and formula',
    'both breast and',
    'top up',
    'top-ups',
    'topping up',
    'supplementing',
    'supplement with formula',
    'one bottle a day',
    'bedtime bottle',
    'introduce a bottle',
    'first bottle',
    'bottle refusal',
    "won't take a bottle",
    'refuses the bottle',
    'rejects bottle',
    'only wants the boob',
    'nipple confusion',
    'teat confusion',
    'bottle preference',
    'prefers the bottle',
    'paced feeding',
    'partner give a bottle',
    'dad do a feed',
    'back to work',
    'same bottle',
    'back to the breast',
    'relactation',
    'partial breastfeeding',
    'combine',
    'half and half',
    'one formula feed',
    'formula at night and breastfeed by day',
    'occasional bottle',
    'add some formula',
    'replace a feed with formula',
    'breastfed baby take a bottle',
    'switch between breast and bottle',
    'go off the breast',
    'alongside breastfeeding',
    'mix breast milk and formula',
    'bit of both',
    'some of each',
    'part time breastfeeding',
    'formula at nursery',
    'formula in the day',
    'odd bottle',
    'keep my supply with formula',
    'ruin breastfeeding',
    'will a bottle confuse him',
    'tried every bottle',
    'chews the teat',
    "won't have it from dad",
    'someone else can feed',
    'lazy at the breast',
    'fusses at the breast since bottles',
    'breast first then bottle',
    'cut down the top-ups',
  ],
  body: `## In short

You can combine breastfeeding with bottles of expressed milk or formula, and any amount of breast milk is worthwhile. If you have the choice, wait until breastfeeding is going well, often at six to eight weeks. Change one feed at a time so that your breasts and your baby can adjust.

## What is normal

Each breastfeed that you replace with formula tells your body to make less milk. The effect is greatest in the early weeks and can be hard to reverse; later on, supply usually holds as long as you breastfeed every day.

Breasts take about three to seven days to adjust to one dropped feed, and may feel full at that hour in the meantime.

Many breastfed babies refuse a bottle at first, because the teat feels strange and needs a different kind of sucking.

So-called nipple confusion is often a liking for the faster flow of a bottle. A slow teat and unhurried feeds make it easier to switch back and forth.

## What helps

- Offer the first bottle when your baby is calm and only a little hungry. It often goes better if someone else gives it while you are out of the room.
- If your baby refuses the bottle, stop before either of you is upset and try another day, perhaps with a different teat or slightly warmer milk. From about six months you can go straight to a cup.
- Pace bottle feeds: sit your baby up, touch the teat to the top lip, hold the bottle nearly horizontal and let them take breaks.
- When topping up, breastfeed first and give the bottle afterwards. To keep a full supply, express at about the time of each bottle.
- Give expressed milk before formula, in its own bottle, so that none of it is wasted if your baby stops early.
- To move back towards more breastfeeding, offer the breast often with lots of skin contact, and reduce top-ups slowly while your baby's weight is checked.

## When to ask for help

**Phone your midwife or paediatrician now** if your baby is refusing both breast and bottle, is much drier than usual or is unusually drowsy. Swollen lips or wheezing after formula needs an ambulance, and so does a baby who is hard to wake.

**Mention it soon** if you are adding formula because of pain or doubts about your milk, a breast stays lumpy after you drop a feed, or you want to stop top-ups that were medically advised.`,
  sources: [
    {
      title: 'NCT: Mixed feeding',
      url: 'https://www.nct.org.uk/baby-toddler/feeding/practical-tips/mixed-feeding-combining-breastfeeding-and-bottle-feeding',
    },
    {
      title: 'Epsom and St Helier Hospitals: Responsively paced bottle feeding',
      url: 'https://epsom-sthelier.nhs.uk/responsively-paced-bottle-feed',
    },
    {
      title: "Barnardo's: Bottle feeding",
      url: 'https://www.barnardos.org.uk/get-support/support-for-parents-and-carers/bottle-feeding',
    },
  ],
};
