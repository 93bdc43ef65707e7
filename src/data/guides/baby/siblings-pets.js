export default {
  id: 'siblings-pets',
  title: 'Siblings, pets and visitors',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'sibling',
    'siblings',
    'big brother',
    'big sister',
    'older child',
    'firstborn',
    'eldest',
    'second baby',
    'jealous',
    'jealousy',
    'rivalry',
    'acting like a baby',
    'toddler hits baby',
    'rough with the baby',
    'two under two',
    'prepare toddler for baby',
    'pet',
    'pets',
    'dog',
    'puppy',
    'cat',
    'kitten',
    'introduce dog to baby',
    'dog licks baby',
    'growls',
    'cat in the cot',
    'cat in crib',
    'litter tray',
    'pet hair',
    'fur',
    'reptile',
    'visitors',
    'guests',
    'relatives',
    'in-laws',
    'grandparents visiting',
    'kissing the baby',
    'cold sore',
    'herpes',
    'wash hands',
    'passing baby around',
    'visitor rules',
    'smoker holding baby',
    'brother',
    'sister',
    'older one',
    'oldest',
    'my 3 year old',
    'my 4 year old',
    'new baby',
    'since the baby came',
    'acting out',
    'attention',
    'left out',
    'send the baby back',
    'occupy toddler while I feed',
    'visit',
    'family coming over',
    'friends want to meet',
    'hold the baby',
    'kiss',
    'barks',
    'sniffs',
    'labrador',
    'spaniel',
    'rabbit',
    'animals',
    'my toddler',
    'my eldest',
    'big one',
    'his sister',
    'her brother',
    'pokes the baby',
    'hugs too hard',
    'ignores the baby',
    'wants a bottle again',
    'wetting again',
    'baby voice',
    'guilty about my first',
    'two at once',
    'jumps in the basket',
    'whines when the baby cries',
    'bring baby home',
    'everyone wants a cuddle',
    'drop in',
    'turn up unannounced',
    'ask them to stay away',
    'has a cold and wants to visit',
  ],
  body: `## In short

Older children and pets both need time to get used to a baby, and neither should be left alone with one. Ask visitors to wash their hands, not to kiss your newborn and to stay away when they are ill.

## What is normal

- Jealousy of a new baby is normal. An older child may be angry, have more tantrums or favour one parent for a while.
- Some big brothers and sisters go back to baby ways, such as wetting themselves or wanting a bottle. They need reassurance more than correction.
- Even a gentle, well-trained dog or cat can be startled by crying or grabbing and react by instinct.

## What helps

- Before the birth, tell your older child what babies are like and who will look after them when you go in. Make changes such as a new bed well ahead.
- Keep your firstborn's routines going and give them ten minutes alone with you each day. Offer small jobs, such as fetching a nappy, and keep a book handy for feeds.
- If your toddler is rough with the baby, step in calmly, show them how to touch gently and put their feeling into words.
- Prepare a dog by playing recordings of baby sounds and setting up the pram early. Make introductions slowly, with an adult holding either the baby or the animal.
- Keep cats and dogs out of the cot and any room where your baby sleeps. Give them a retreat of their own, and never let a child disturb a pet that is eating or resting.
- Wash hands after touching pets, keep litter trays and food bowls out of reach, and treat for worms and fleas. Reptiles are not suitable pets for a home with under-fives.
- Nobody with a cold sore should kiss or cuddle a newborn, because the virus can make a young baby dangerously ill. If you have one yourself, cover it, give no kisses and wash your hands before every contact.
- It is fine to postpone visits or keep them short, and to ask that nobody smokes in your home.

## When to ask for help

**Phone a doctor now** if an animal bite or scratch breaks the skin, your baby has been dropped or hit on the head, or a newborn has blisters or feeds poorly, even with no known cold sore nearby. **Get emergency help** for a deep bite, 38 °C or more under 3 months, or a baby who is hard to wake.

**Mention it soon** to your paediatrician if an older child keeps trying to hurt the baby. If a pet growls or snaps, separate them and ring your vet.`,
  sources: [
    {
      title: 'HSE: Preparing older children for a new baby',
      url: 'https://www2.hse.ie/pregnancy-birth/preparing-for-a-new-baby/preparing-older-children',
    },
    {
      title: 'HSE: Pets, health and safety risks',
      url: 'https://www2.hse.ie/babies-children/child-safety/pets/pets-health-and-safety-risks/',
    },
    {
      title: 'Just One Norfolk (NHS): Animal safety',
      url: 'https://www.justonenorfolk.nhs.uk/staying-safe/staying-safe-in-the-home/animal-safety/',
    },
    {
      title: 'HSE: Cold sores and newborn babies',
      url: 'https://www2.hse.ie/conditions/child-health/cold-sores-babies-and-children/cold-sores-and-newborn-babies.html',
    },
  ],
};
