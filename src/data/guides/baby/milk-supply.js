export default {
  id: 'milk-supply',
  title: 'Is my baby getting enough milk?',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 365,
  premium: false,
  keywords: [
    'enough milk',
    'getting enough',
    'not enough milk',
    'low supply',
    'milk supply',
    'supply dropped',
    'drying up',
    'running out of milk',
    'increase supply',
    'boost supply',
    'make more milk',
    'milk production',
    'milk coming in',
    'milk not in yet',
    'colostrum',
    'soft breasts',
    'boobs feel empty',
    'not leaking anymore',
    'no let-down',
    'still hungry after feeding',
    'never satisfied',
    'starving',
    'underfed',
    'swallowing',
    'gulping',
    'wet nappies',
    'wet diapers',
    'back to birth weight',
    'slow weight gain',
    'only pump a little',
    'watery milk',
    'fenugreek',
    'lactation cookies',
    'nursing tea',
    'power pumping',
    'breast compression',
    'supply',
    'how much is he getting',
    "can't tell how much goes in",
    'is he full after breastfeeding',
    'making enough',
    'producing enough',
    'milk gone',
    "breasts don't feel full",
    'deflated',
    'rich enough',
    'only drops',
    'oats',
    'galactagogue',
    'no gauge',
    'getting anything',
    'anything in there',
    'feel empty',
    'gone soft',
    'floppy breasts',
    'stopped leaking',
    'no tingle',
    'only get 30 ml when I pump',
    'is that all she gets',
    'hungry after both sides',
    'too thin',
    'says he needs formula',
    'keep up with him',
    'small breasts',
    'signs of a good feed',
    'dwindling',
    'dip',
    'build it back up',
  ],
  body: `## In short

Nappies and weight are the best guide to whether your baby is getting enough milk. From the end of the first week, look for six or more wet nappies a day, steady weight gain and a baby who is alert when awake. Milk is made to order, so frequent, effective feeding is what builds supply.

## What is normal

For the first days your breasts make small amounts of rich colostrum. The fuller milk usually comes in around the third day, sometimes a little later.

A breastfed newborn should have one or two wet nappies a day at first, three on days 3 and 4, five on days 5 and 6, and then at least six. From day 5 through the first month, expect two or more yellow poos daily.

Babies lose some weight in the first three or four days, and most are back at birth weight by three weeks. A loss of more than 10% needs to be assessed.

Breasts usually feel softer and leak less after the first weeks, as supply settles to match your baby. That does not mean that your milk is drying up.

Frequent feeds, fussy evenings, shorter feeds or getting little from a pump do not by themselves show a low supply. If your baby grows well on your milk alone, there is enough.

## What helps

- To make more milk, feed whenever your baby asks, at least eight times in 24 hours in the early weeks, including at night. Plenty of skin-to-skin contact helps too.
- Watch for deep sucks with swallows. When they slow, squeeze the breast gently to keep milk flowing, and then offer the second side.
- If your baby is sleepy or feeds weakly, have the latch checked and express after feeds to protect your supply.
- Formula top-ups mean fewer breastfeeds and so less milk, unless you also express. When a top-up is advised for your baby's health, give it, and ask for a plan.
- Teas, biscuits and herbal boosters cannot take the place of removing milk often, and too little is known about many herbs to call them safe.

## When to ask for help

**Call an ambulance** if your baby is floppy, hard to wake, jaundiced and feeding poorly, or has passed no urine for 12 hours. **Phone your midwife or paediatrician now** if they refuse feeds, have no wet nappy for eight hours, or have dark urine, a dry mouth, a sunken soft spot or deepening jaundice.

**Mention it soon**, the same day for a newborn, if nappies are fewer than expected, poo is still black on day 4, or weight gain is slow.`,
  sources: [
    {
      title: 'La Leche League GB: How to increase your milk supply',
      url: 'https://laleche.org.uk/how-to-increase-your-milk-supply/',
    },
    {
      title: 'East Lancashire Hospitals: Early breastfeeding days',
      url: 'https://elht.nhs.uk/services/maternity-and-newborn-services/infant-feeding/early-breastfeeding-days',
    },
    {
      title: 'Oxford Health: Helping your breastfed baby get all the milk they need',
      url: 'https://oxfordhealth.nhs.uk/leaflets/title/children-and-young-people-0-19-service-helping-your-breastfed-baby-get-all-the-milk-they-need',
    },
  ],
};
