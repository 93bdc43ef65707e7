export default {
  id: 'breastfeeding-latch',
  title: 'Latch, positions and sore nipples',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 180,
  premium: false,
  keywords: [
    'latch',
    'latching',
    'latch on',
    "won't latch",
    'shallow latch',
    'deep latch',
    'attachment',
    'slips off',
    'pops off',
    'clicking',
    'smacking noise',
    'chomping',
    'pinching',
    'breastfeeding hurts',
    'nursing hurts',
    'painful feeds',
    'toe curling',
    'sore nipples',
    'cracked nipples',
    'raw nipples',
    'scabs',
    'lipstick nipple',
    'squashed nipple',
    'white nipple',
    'flat nipples',
    'inverted nipples',
    'nipple shield',
    'nipple cream',
    'lanolin',
    'Lansinoh',
    'silver cups',
    'tongue tie',
    'lip tie',
    'thrush',
    'feeding positions',
    'cradle hold',
    'rugby hold',
    'football hold',
    'laid back',
    'side lying',
    'nursing pillow',
    'lactation consultant',
    'nipple',
    'nipples bleeding',
    'blistered nipples',
    'feels like glass',
    'open mouth wide',
    'only takes the tip',
    'clamps down',
    'bobs on and off',
    'unlatch',
    'how to hold for feeding',
    'feed lying down',
    'cross cradle',
    'big breasts',
    'frenulum',
    'bites when feeding',
    'get him on',
    'comes off',
    'slides off',
    'tiny mouth',
    'lips tucked in',
    'first few sucks',
    'dread every feed',
    'razor blades',
    'shredded',
    'comes out flattened',
    'wedge shaped',
    'chews',
    'one side hurts',
    'koala hold',
    'under my arm',
    'arms ache feeding',
    'break the seal',
    'hands in the way',
    'nose squashed',
  ],
  body: `## In short

A good latch is a big mouthful of breast, with your baby's chin pressed in and their nose free. A strong tug for the first few seconds is common, but pain that lasts through a feed usually means that the latch is too shallow. Having someone skilled watch a whole feed is the quickest way to put it right.

## What is normal

A well-attached baby has a wide mouth and round cheeks, with more of the dark skin showing above the top lip than below. Quick sucks soon slow into deep sucks and swallows, with pauses.

Nipples are most often tender about three to seven days into breastfeeding. Cracks, bleeding or pain at every feed are signs that you need help, and not something to endure.

Your nipple should come out of your baby's mouth round. If it looks flattened, white or slanted like a lipstick, it is being pinched.

Tongue-tie, a short strip of skin under the tongue, makes it hard for some babies to latch or stay on. It is worth having checked if better positioning does not help.

## What helps

- Hold your baby close, head and body in a line, with their nose level with your nipple. Support the neck and shoulders, leaving the head free to tip back.
- For a deeper latch, brush your nipple on the top lip, wait for a gape like a yawn, then bring your baby in chin first. Move baby to breast, not breast to baby.
- If the latch hurts, slide a clean little finger into the corner of your baby's mouth to break the suction, and start again.
- Try different breastfeeding positions: across your lap, tucked under your arm in a rugby hold, or leaning back with your baby on your chest.
- For sore or cracked nipples, dab on a little breast milk, let them dry in the air and change damp pads. If feeding is unbearable, express for a few feeds while you get help.
- Many babies manage flat or inverted nipples well. A nipple shield can be a short-term aid, best fitted with a midwife or lactation consultant.

## When to ask for help

**Call an ambulance** for a baby who is limp or hard to wake, or yellow and feeding poorly. **Phone your midwife or paediatrician now** if your newborn will not feed or has fewer wet nappies, or if you have a fever with a hot, painful breast.

**Mention it soon**, ideally today, if every feed hurts, a nipple is cracked or bleeding, your baby keeps slipping off, or new pain begins after weeks of comfortable feeding.`,
  sources: [
    {
      title: 'West Suffolk NHS: Breastfeeding essentials',
      url: 'https://wsh.nhs.uk/Services-A-Z/Maternity/Infant-feeding-support/Breastfeeding-essentials.aspx',
    },
    {
      title: 'NHS 111 Wales: Help for sore nipples',
      url: 'https://111.wales.nhs.uk/livewell/pregnancy/sorenipples/',
    },
    {
      title: 'Breastfed Babies: Positioning and attachment',
      url: 'http://breastfedbabies.org/how-it-works/positioning-and-attachment',
    },
    {
      title: 'Fraser Health: Sore nipples',
      url: 'https://www.fraserhealth.ca/health-topics-a-to-z/pregnancy-and-baby/breastfeeding/sore-nipples',
    },
  ],
};
