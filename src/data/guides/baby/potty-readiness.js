export default {
  id: 'potty-readiness',
  title: 'Getting ready for the potty',
  stage: 'baby',
  ageFromDays: 480,
  ageToDays: 730,
  premium: true,
  keywords: [
    'potty',
    'potty training',
    'toilet training',
    'toilet',
    'loo',
    'ready for the potty',
    'signs of readiness',
    'when to start potty',
    'out of nappies',
    'out of diapers',
    'ditch diapers',
    'dry during the day',
    'dry at night',
    'night training',
    'bedwetting',
    'wets the bed',
    'accidents',
    'wets himself',
    'pants',
    'underwear',
    'knickers',
    'pull-ups',
    'training pants',
    'toilet seat',
    'step stool',
    'tells me when she wees',
    'hides to poo',
    'takes nappy off',
    'scared of the potty',
    'refuses the potty',
    'only poos in a nappy',
    'sticker chart',
    'rewards',
    'three day method',
    'elimination communication',
    'potty regression',
    'train',
    'sit on the potty',
    'interested in the toilet',
    'tells me he has pooed',
    'dry after naps',
    'stays dry',
    'wees on the floor',
    'pulls nappy off',
    'knows when she is wet',
    'big boy pants',
    'announces',
    'says poo',
    'after she has done it',
    'behind the sofa',
    'squats in the corner',
    'follows me to the toilet',
    'wants to flush',
    'copy us on the toilet',
    'asks to be changed',
    'hates a wet nappy',
    'dry for two hours',
    'too young to train',
    'trained by two',
    'nursery wants to start',
    'bare bum',
    'try this summer',
  ],
  body: `## In short

Most children show that they are ready for the potty between 18 months and 3 years. Before 2, it is usually enough to make the potty familiar and let your child try it without pressure. Bladder control comes with maturity and cannot be forced.

## What is normal

- Signs of potty readiness are noticing a wet or dirty nappy, staying dry for an hour or more, fidgeting or hiding to poo, and telling you during or before a wee.
- Some children are dry by day at 2 years, which is still early. By 3, nine in ten are dry on most days.
- Control of poo usually comes before control of wee.
- Staying dry at night comes later, mostly between 3 and 5 years, and up to one five-year-old in five still sometimes wets the bed.
- Accidents are part of potty training, above all when a child is excited, upset or absorbed in play. Setbacks after a new sibling or another big change are common.

## What helps

- Prepare by talking about wee and poo in plain words at nappy changes. Leave a potty where your child can see it, and let them watch you use the toilet.
- Invite your toddler to sit on the potty for a moment after waking or after a meal, with their feet firmly supported. Let them get up when they want to.
- Leave nappies off in a calm stretch with no move, new nursery or new baby. Choose clothes that pull down easily, and ask all carers to do things the same way.
- Praise your child for trying, and mop up accidents without fuss or blame.
- If your child refuses the potty or gets upset, put it aside for a few weeks and then try again.
- Keep drinks and fibre up while your child is learning, since one hard, painful poo can put them off the potty.

## When to ask for help

**Phone a doctor now** if weeing hurts, there is blood in the wee, or your child has a fever with tummy pain. Ring the same day if they are suddenly very thirsty and weeing far more, which can be a sign of diabetes.

**Mention it soon** to your paediatrician if your child holds poo in or is constipated, starts wetting again after months of being dry, or shows no signs of readiness by about 3 years.`,
  sources: [
    {
      title: 'NHS: When should we start potty training?',
      url: 'https://www.nhs.uk/video/Pages/when-should-we-start-potty-training.aspx',
    },
    {
      title: 'Public Health Nursing 4 Slough: Toilet training',
      url: 'https://publichealthnursing4slough.co.uk/health-visiting/your-childs-development/toilet-training',
    },
    {
      title: 'Healthy Dudley: Potty training',
      url: 'https://healthydudley.co.uk/12-months-five-years-pre-school/potty-training/',
    },
    {
      title: 'Northampton General Hospital (NHS): Signs of type 1 diabetes',
      url: 'https://northamptongeneral.nhs.uk/News/Articles/AllNews/Public-urged-to-get-to-know-the-signs-and-symptoms-of-Type1-diabetes.aspx',
    },
  ],
};
