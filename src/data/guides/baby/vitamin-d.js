export default {
  id: 'vitamin-d',
  title: 'Vitamin D and other baby supplements',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'vitamin D',
    'vit D',
    'D3',
    'D drops',
    'vitamin drops',
    'baby vitamins',
    'vitamin tablet',
    'supplement for baby',
    'multivitamin',
    'toddler vitamins',
    'Vigantol',
    'Vigantoletten',
    'Zymafluor',
    'D-Fluoretten',
    'Abidec',
    'Wellbaby',
    'Healthy Start',
    'forgot the drops',
    'missed a dose',
    'skipped a day',
    'how to give drops',
    'dissolve tablet',
    'when to stop vitamin D',
    'IU',
    'micrograms',
    'rickets',
    'bones',
    'sunshine vitamin',
    'in summer',
    'fluoride tablet',
    'vitamin K',
    'vitamin A',
    'vitamin C',
    'iron drops',
    'B12',
    'vegan baby',
    'cod liver oil',
    'omega 3',
    'probiotics',
    'supplement',
    'drops',
    'daily drops',
    'little tablet',
    'need vitamins on formula',
    'winter sunlight',
    'Ddrops',
    'A C and D',
  ],
  body: `## In short

Breastfed babies need a daily vitamin D supplement from their first weeks, and in some countries formula-fed babies are given one too. It builds strong bones and prevents rickets. The amount, and how long to continue, follow national advice.

## What is normal

Babies cannot safely get vitamin D from sunshine, since their skin has to be kept out of direct sun. The supplement therefore carries on through the summer of the first year.

Breast milk holds little vitamin D, so a breastfed baby needs their own supplement even if you take one yourself.

Infant formula has vitamin D added. Some countries therefore drop the supplement above a certain amount of formula a day, while others keep it however a baby is fed.

Vitamin K is a separate supplement for newborns. It is given by the midwife or doctor, either as one injection or as drops at the first check-ups.

Premature babies, and children on a vegan or very limited diet, may need further supplements. Give iron or other extras only when your paediatrician recommends them.

## What helps

- Read the label each time you buy vitamin D, because products differ in strength and the number of drops is not the same for every brand.
- Give vitamin D on a small spoon with a little milk, or with the dropper or syringe provided. Let a tablet dissolve on the spoon first. Do not put it in a full bottle, which may not be finished.
- If you forget the vitamin D one day, simply give the usual amount the next. Never double up to make up for it.
- Tie the drops to something that you do each morning, such as getting your baby dressed, and agree who gives them so that it does not happen twice.
- Too much vitamin D is harmful, so use only one product that contains it. Multivitamin drops and cod liver oil count as well.

## When to ask for help

**Phone a poison line or your paediatrician now** if your child has swallowed a lot of any supplement, or has been given too much over several days. Have the packet in your hand when you ring.

**Mention it soon** to your midwife or paediatrician if you have missed weeks of vitamin D, are unsure of the amount, or have changed between breast and formula.`,
  countryNotes: {
    DE: `In Germany, all babies get 400 to 500 IU of vitamin D a day, however they are fed, until their second early summer. It is usually combined with fluoride until the first tooth; ask first if you make formula with water that is high in fluoride.`,
    AT: `In Austria, babies are given 400 IU (10 micrograms) of vitamin D a day throughout the first year.`,
    CH: `In Switzerland, the advice is 400 IU of vitamin D a day in the first year, then 600 IU a day until the third birthday.`,
    GB: `In the UK, give 8.5 to 10 micrograms of vitamin D a day in the first year, and 10 micrograms from age 1 to 4. Vitamins A and C are added from six months. Babies who drink 500 ml or more of formula a day need none of these.`,
    IE: `In Ireland, give 5 micrograms of vitamin D3 a day from birth to 12 months if your baby is breastfed or drinks less than 300 ml of formula a day. From age 1 to 4, all children get 5 micrograms a day between 31 October and 17 March.`,
    other: `The recommended daily amount of vitamin D varies between countries, so ask your paediatrician or pharmacist which product to use and for how long.`,
  },
  sources: [
    {
      title: 'HSE: Vitamin D for babies 0 to 12 months',
      url: 'https://www2.hse.ie/babies-children/weaning-eating/nutrition-baby/vitamin-d/',
    },
    {
      title: 'familienplanung.de: Vitamin D',
      url: 'https://www.familienplanung.de/schwangerschaft/nach-der-geburt/das-wochenbett-von-a-bis-z/das-kind-im-wochenbett/vitamin-d',
    },
    { title: 'Hebamme hoch 2: Vitamin D', url: 'https://hebammehoch2.ch/hebammenblog/1669' },
    {
      title: 'NHS: Vitamins for children',
      url: 'https://www.nhs.uk/conditions/pregnancy-and-baby/vitamins-for-children/',
    },
  ],
};
