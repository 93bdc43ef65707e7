export default {
  id: 'breast-care',
  title: 'Full breasts, leaking and blocked ducts',
  stage: 'mother',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'engorged',
    'engorgement',
    'rock hard boobs',
    'hard breasts',
    'full breasts',
    'swollen breasts',
    'tight breasts',
    'sore boob',
    'breast pain',
    'tender patch',
    'lump in breast',
    'lumpy',
    'knot',
    'lump in armpit',
    'blocked duct',
    'clogged duct',
    'plugged duct',
    'clog',
    'mastitis',
    'milk bleb',
    'milk blister',
    'white spot on nipple',
    'leaking milk',
    'leaky boobs',
    'soaking my top',
    'wet shirt',
    'breast pads',
    'nursing pads',
    'oversupply',
    'too much milk',
    'spraying',
    'fast letdown',
    'cabbage leaves',
    'cold compress',
    'heat or ice',
    'massage',
    'underwired bra',
    'lecithin',
    'Milchstau',
    'breast',
    'rocks',
    'about to burst',
    'rock solid',
    'hard patch',
    'sore lump',
    'pea sized',
    'leak through',
    'wet patches',
    'other side drips',
    'soaked sheets',
    'bra',
    'lopsided',
    'forceful flow',
    'splutters at let-down',
    'too full to latch',
    'relieve pressure',
    'white dot',
    'boulders',
    'melons',
    'footballs',
    'concrete',
    'bricks',
    'milk came in',
    'huge and hard',
    'fit to burst',
    'explode',
    'woke up full',
    'slept longer and I am sore',
    'throbbing',
    'marble',
    'wedge',
    "won't drain",
    'rub it out',
    'soak through pads',
    'leak when a baby cries',
    'wake in a puddle',
    'shoots everywhere',
    'hot flannel',
    'one bigger',
  ],
  body: `## In short

Full, tight breasts are common when your milk comes in or a feed is missed, and leaking is usual in the early weeks. For fullness or a tender lump, keep feeding as normal, cool the area between feeds and be gentle with it. A fever or flu-like feeling with a sore breast needs prompt advice.

## What is normal

Engorgement typically comes two to five days after the birth, when extra milk, blood and fluid make both breasts hard and warm. It eases as supply adjusts, but can return when your baby first sleeps longer.

Milk may leak between feeds, or drip from one side while your baby is on the other. Some women leak for months and some never do.

A blocked duct feels like a small, tender lump, and is thought to come from swelling that narrows the milk channels. Do not try to force it out, as hard squeezing makes it worse.

Mastitis is stronger inflammation, usually in one breast, with a hot, painful area and often aches or chills. Redness can be harder to see on brown or black skin, and your milk remains safe for your baby.

A tiny white dot on the nipple is often a milk bleb. Do not pick or pierce it, and ask for advice if it hurts.

## What helps

- If your breast is too full for your baby to latch, hand express just enough to soften the area around the nipple.
- With a blocked duct or too much milk, feed on cue but do not pump to empty the breast, because that orders even more. Avoid stopping breastfeeding suddenly.
- Lay a wrapped cold pack on a sore or engorged breast for 10 to 20 minutes between feeds, and rest. A pharmacist can advise on ibuprofen or paracetamol.
- Keep any breast massage as light as stroking a cat, and avoid strong heat, tight bras and bag straps that press.
- For leaking, wear breast pads and change them whenever they are damp, and keep a spare top in the changing bag.

## When to ask for help

**Phone your midwife or doctor now** if you have a fever or chills, redness is spreading, or a painful area is no better after 12 to 24 hours. Call an ambulance if you become confused, faint or very unwell.

**Mention it soon** if blockages keep coming back, or any lump, painful or not, has not gone within a few days.`,
  sources: [
    {
      title: 'NHS Start for Life: Mastitis',
      url: 'https://www.nhs.uk/start4life/baby/feeding-your-baby/breastfeeding/breastfeeding-challenges/mastitis/',
    },
    { title: 'La Leche League GB: Mastitis', url: 'https://www.laleche.org.uk/mastitis/' },
    {
      title: 'Breastfeeding Support: Engorged breasts',
      url: 'https://breastfeeding.support/engorged-breasts/',
    },
    {
      title: 'Academy of Breastfeeding Medicine: The mastitis spectrum',
      url: 'https://www.liebertpub.com/doi/10.1089/bfm.2022.29207.kbm',
    },
  ],
};
