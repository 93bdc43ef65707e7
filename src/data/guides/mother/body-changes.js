export default {
  id: 'body-changes',
  title: 'Hair, skin and weight after birth',
  stage: 'mother',
  ageFromDays: 0,
  ageToDays: 730,
  premium: true,
  keywords: [
    'my hair is falling out',
    'hair loss',
    'losing hair',
    'shedding',
    'clumps',
    'handfuls',
    'thinning',
    'going bald',
    'hairline',
    'regrowth',
    'stretch marks',
    'linea nigra',
    'dark line on belly',
    'melasma',
    'pigmentation',
    'brown patches',
    'my skin',
    'acne',
    'loose skin',
    'saggy belly',
    'still look pregnant',
    'baby weight',
    'lose weight',
    'losing weight after birth',
    'slim down',
    'diet',
    'old jeans',
    "clothes don't fit",
    'wider hips',
    'bigger feet',
    'bounce back',
    'hate my body',
    'body image',
    'night sweats',
    'wake up drenched',
    'sweating',
    'hot flushes',
    'hot flashes',
    'body odour',
    'thyroid',
    'my hair',
    'hair coming out',
    'plughole',
    'hairbrush',
    'temples',
    'my body',
    'my weight',
    'shift the weight',
    'pre-pregnancy weight',
    'pre-baby clothes',
    'wobbly belly',
    'jelly belly',
    'flabby',
    'purple marks',
    'stripes',
    'fade',
    'line down my stomach',
    'mirror',
    "don't recognise myself",
    'shoe size',
    'I smell',
    'moulting',
    'shower drain',
    'ponytail',
    'receding',
    'tufts',
    'wispy',
    'baby hairs',
    'tiger stripes',
    'silver lines',
    'crepey',
    'wrinkly tummy',
    'dough',
    'apron',
    "asked when I'm due",
    'maternity jeans',
    'nothing fits',
    'stone heavier',
    "won't budge",
    'snap back',
    'feet have grown',
    'patches on my face',
    'my spots',
    'dripping at night',
    'saggy breasts',
  ],
  body: `## In short

Hair shedding, night sweats, stretch marks and a soft belly are all ordinary after a birth. Hair is usually back to its old fullness by your baby's first birthday, and marks fade over a similar time. Weight tends to come off gradually over six to twelve months, and some changes of shape may stay.

## What is normal

Hair often starts coming out in handfuls three or four months after the birth, as oestrogen falls. You are losing the extra hair that you kept during pregnancy, and it stops without treatment.

Heavy sweating at night is common in the first weeks after birth, while hormones settle and your body sheds spare fluid.

Stretch marks fade from red or purple to paler, silvery lines, though they do not vanish. The dark line on your belly and brown patches on your face usually lighten over several months.

Most women lose about half of their pregnancy weight by six weeks, and the rest far more slowly. A softer tummy, wider hips or a bigger waist can remain even at your old weight.

## What helps

- While your hair is shedding, use a thickening shampoo, keep conditioner to the ends and go easy on heat and chemical treatments. A different cut can make it look fuller.
- For night sweats, wear something light and loose, lay a towel over your pillow and drink plenty.
- Daily sunscreen helps to keep pigment patches on the face from darkening.
- Wait until after your postnatal check before trying to lose weight, or at least two months if you breastfeed. Up to half a kilo a week is a sensible pace; crash diets drain your energy and can reduce your milk.
- Get a few clothes that fit the body you have today, and mute any account that makes you feel you should have bounced back.

## When to ask for help

**Call an ambulance** for chest pain, breathlessness, one swollen and painful leg, a severe headache, blurred sight, or a racing heart with faintness. **Phone your midwife or doctor now** for sudden swelling, new palpitations, or sweating with a fever or shivering.

**Mention it soon** if you have bald patches, thin hair after a year or a changed mole, or if feelings about your body affect your eating. Unexplained weight change and deep exhaustion are reasons to ask for a thyroid and iron check.`,
  sources: [
    {
      title: "News-Medical: A dermatologist's tips on hair loss in new mothers",
      url: 'https://news-medical.net/news/20160809/SUNY-Downstate-professor-provides-tips-for-new-mothers-who-experience-severe-hair-loss.aspx',
    },
    {
      title: 'A.D.A.M. Health Guide: Losing weight after pregnancy',
      url: 'https://avh.adam.com/content.aspx?gid=000586&pid=60&productid=117',
    },
    {
      title: 'Mayo Clinic: Weight loss after pregnancy',
      url: 'http://www.mayoclinic.org/healthy-lifestyle/labor-and-delivery/in-depth/art-20047813?footprints=mine&pg=2',
    },
    {
      title: 'Milton Keynes University Hospital: Important symptoms after birth',
      url: 'https://www.mkuh.nhs.uk/maternity-services/your-pregnancy-journey/postnatal-care/important-symptoms',
    },
  ],
};
