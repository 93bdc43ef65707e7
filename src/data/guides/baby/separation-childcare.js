export default {
  id: 'separation-childcare',
  title: 'Clinginess, strangers and starting childcare',
  stage: 'baby',
  ageFromDays: 150,
  ageToDays: 730,
  premium: true,
  keywords: [
    'separation anxiety',
    'clingy',
    'velcro baby',
    'cries when I leave',
    'leave the room',
    'follows me everywhere',
    'only wants mum',
    'only wants mom',
    'rejects dad',
    'parent preference',
    'stranger anxiety',
    'stranger danger',
    'scared of strangers',
    'shy',
    'cries with grandparents',
    "won't go to anyone",
    'nursery',
    'daycare',
    'creche',
    'kita',
    'childminder',
    'nanny',
    'babysitter',
    'childcare',
    'starting nursery',
    'settling in',
    'eingewöhnung',
    'drop off',
    'drop-off tears',
    'pick up',
    'saying goodbye',
    'sneak out',
    'key worker',
    'comfort object',
    'returning to work',
    'first night away',
    'guilty leaving',
    'attachment',
    'fremdeln',
    'cling',
    'out of sight',
    'walk out of the room',
    "can't go to the toilet alone",
    'hangs on my leg',
    'only wants me',
    "won't go to dad",
    'anyone else holds her',
    'new people',
    'new faces',
    'leave her with grandparents',
    'hand over',
    'cries at drop off',
    'settle at nursery',
    'back to work',
    'carer',
    'preschool',
    'kindergarten',
    'au pair',
    'settling-in sessions',
    'leave her all day',
    'wary',
    'limpet',
    'shadow',
    'lip wobbles',
    'peeled off me',
    'prised off',
    'only mum will do',
    'pushes dad away',
    'favourite parent',
    'go to the toilet without him',
    'second I leave',
    "can't put her down",
    'used to go to anyone',
    'buries her face',
    'hides behind me',
    'slip away',
    'sobs at the door',
    'cries when I collect',
    'starts next month',
    'prepare for nursery',
    'weekend away from her',
    'never been left',
  ],
  body: `## In short

Clinginess and wariness of strangers are a normal stage from about 6 months, and usually fade by 3 years. Your child has realised how much they rely on you and is still learning that you come back. Gradual practice and short, confident goodbyes teach them that you do.

## What is normal

- A baby who cries when you leave the room is showing a healthy attachment. You have not caused it by holding them too much.
- Fear of strangers can include grandparents or friends who were welcome a month ago, even while you are there. Wanting only one parent for a while is common too.
- Separation anxiety often flares again with change, such as a move, a new baby or starting childcare.
- Many children cry at nursery drop-off and are playing soon afterwards. Most settle in within a few weeks, and some need longer.

## What helps

- Practise small separations at home by playing peekaboo and calling out from the next room. Then leave your child for a few minutes with someone familiar, and build up from there.
- Let your child meet new people from the safety of your arms. Ask relatives to wait, talk softly and offer a toy instead of reaching for a cuddle.
- Allow a few weeks for settling in at nursery or with a childminder before you return to work. Stay together at first, then lengthen the time apart as your child comes to trust one carer.
- Always say goodbye rather than sneaking off, which makes children more watchful. Smile, use the same short ritual, say when you will be back and then go.
- Send a familiar cuddly toy that smells of you, though not for the cot in the first year, and tell the carers how your child likes to eat, nap and be comforted.
- Try not to part when your child is hungry or tired, and keep the time after pick-up quiet and close.

## When to ask for help

**Phone a doctor now** if sudden clinginess comes with fever, pain or unusual drowsiness, or if your child has an injury that nobody can explain.

**Mention it soon** to your paediatrician if your child stays distressed for most of the time you are apart after several weeks, is too anxious to play, or eats and sleeps much worse. If leaving them fills you with dread, your own doctor will want to hear that too.`,
  sources: [
    {
      title: 'West Yorkshire Healthier Together (NHS): Separation anxiety',
      url: 'https://wyhealthiertogether.nhs.uk/parentscarers/your-childs-development/separation-anxiety',
    },
    {
      title: 'Anna Freud Centre: Separation anxiety',
      url: 'https://www.annafreud.org/early-years/early-years-in-mind/common-difficulties/separation-anxiety/',
    },
  ],
};
