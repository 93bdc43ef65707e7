export default {
  id: 'tantrums',
  title: 'Tantrums, biting and limits',
  stage: 'baby',
  ageFromDays: 300,
  ageToDays: 730,
  premium: true,
  keywords: [
    'tantrum',
    'tantrums',
    'meltdown',
    'temper',
    'terrible twos',
    'strop',
    'rage',
    'angry toddler',
    'frustrated',
    'screams when told no',
    'throws himself on the floor',
    'kicks off',
    'supermarket',
    'in public',
    'biting',
    'bites me',
    'bites other children',
    'hitting',
    'hits me',
    'slaps',
    'kicking',
    'pushing',
    'pinching',
    'hair pulling',
    'throwing toys',
    'head banging',
    'breath holding',
    'aggressive',
    "won't share",
    'snatching',
    'says no',
    "doesn't listen",
    'defiant',
    'stubborn',
    'discipline',
    'boundaries',
    'limits',
    'time out',
    'naughty step',
    'punish',
    'shouting',
    'yelled',
    'gentle parenting',
    'behaviour',
    'behavior',
    'smack',
    'whack',
    'scratches me',
    'headbutts',
    'lies on the floor',
    'screaming fit',
    'loses it',
    'goes mad',
    'kicks and screams',
    "doesn't get his way",
    'take something away',
    'wrong cup',
    'goes rigid',
    'leave the park',
    'laughs when I say no',
    'tell off',
    'naughty',
    'testing',
    'throws things',
    'lashes out',
    'big feelings',
    'shop',
    'sinks teeth',
    'bit another child',
    'paddy',
    'stiff as a plank',
    'arches to avoid the pram',
    'time to go home',
    'when he is cross',
    'throws things at us',
    'over nothing',
    'end of the world',
    'broke his biscuit',
    'everything is no',
    'laughs in my face',
    'grabs toys',
    'other children at playgroup',
    'bangs head on the floor',
    'ignore or cuddle',
    'give in',
    'everyone staring',
    'pulls my hair',
    'turn off the TV',
    'sank his teeth',
  ],
  body: `## In short

Tantrums usually begin at around 18 months, sometimes sooner, when toddlers want far more than they can say or do. Stay calm, keep your child safe and hold the limit kindly until the storm passes. They ease as talking develops and are much rarer by 4 years.

## What is normal

- Almost all toddlers have tantrums, with screaming, kicking or throwing things, and about one two-year-old in five has one every day.
- Hunger, tiredness, too much going on and feeling overlooked all make a meltdown more likely.
- Most young children sometimes bite, hit, push or pull hair. They may not grasp that it hurts, and it does not mean that they will grow up aggressive.

## What helps

- When you see a tantrum brewing, try a distraction straight away, such as something out of the window or a small job to do.
- During a tantrum, stay close, say little and name the feeling: "You're cross that we have to go." Offer a cuddle once your child is ready.
- If you have said no, do not give in or bribe with sweets to end the screaming, or your toddler learns that it works.
- When your child bites or hits, stop them gently, say "No biting, it hurts" and comfort whoever was hurt. Never bite or smack back, since that teaches the very thing you want to stop.
- Keep to a few clear rules that every carer applies, and offer small choices, such as the red or the blue cup. Praise what goes well, because punishing a tantrum does not help.
- For tantrums in public, ignore the onlookers and move somewhere quieter if you can. Short shopping trips after a nap and a snack go best.
- If you are about to shout, make sure that your child is safe and take a few breaths. If you did shout, say sorry and start afresh.

## When to ask for help

**Call an ambulance** if your child turns blue or grey, passes out or has a fit while crying, even if it looks like breath-holding. **Phone a doctor now** if you are afraid that you or someone else might hurt your child.

**Mention it soon** to your paediatrician if tantrums are very long or frequent, your child often injures themselves or others, or you also have worries about speech or hearing.`,
  sources: [
    {
      title: 'NHS: Temper tantrums',
      url: 'https://www.nhs.uk/conditions/baby/babys-development/behaviour/temper-tantrums/',
    },
    {
      title: 'HSE: Toddler temper tantrums',
      url: 'https://www2.hse.ie/babies-children/parenting-advice/caring-for-a-child/temper-tantrums',
    },
    {
      title: 'West Yorkshire Healthier Together (NHS): Tantrums',
      url: 'https://wyhealthiertogether.nhs.uk/parentscarers/your-childs-development/tantrums',
    },
    {
      title: 'Swansea Bay University Health Board (NHS): Behaviour',
      url: 'https://sbuhb.nhs.wales/hospitals/a-z-services/children-young-people/hospital-and-community-services/community-services-for-children/ndd-and-therapies/therapy-services/how-you-can-help-your-child/helping-your-child/behaviour',
    },
  ],
};
