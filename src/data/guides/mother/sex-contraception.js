export default {
  id: 'sex-contraception',
  title: 'Sex, periods and contraception after birth',
  stage: 'mother',
  ageFromDays: 14,
  ageToDays: 730,
  premium: true,
  keywords: [
    'sex after birth',
    'have sex again',
    'intercourse',
    'intimacy',
    'being intimate',
    'sleep together again',
    'painful sex',
    'sex hurts',
    'dryness',
    'lube',
    'libido',
    'sex drive',
    'not in the mood',
    'touched out',
    'first period',
    'period back',
    'periods return',
    'no period yet',
    'irregular cycle',
    'menstruation',
    'ovulation',
    'fertile',
    'get pregnant again',
    'another baby',
    'second baby',
    'age gap',
    'contraception',
    'birth control',
    'protection',
    'the pill',
    'mini pill',
    'combined pill',
    'coil',
    'IUD',
    'Mirena',
    'implant',
    'condoms',
    'morning after pill',
    'breastfeeding as contraception',
    'LAM',
    'sex',
    'period',
    'cycle',
    'conceive',
    'try for another',
    'fall pregnant',
    'pregnant while breastfeeding',
    'do it again',
    'desire',
    "don't want to be touched",
    'dry down there',
    'bedroom',
    'injection',
    'dry and uncomfortable',
    'first time since the birth',
    'we tried',
    'in bed together',
    'he is keen',
    'zero interest',
    "don't fancy it",
    'nervous about sex',
    'how long to wait for sex',
    'leak during sex',
    'monthly',
    'time of the month',
    'come back yet',
    'heavier than before',
    "don't want another yet",
    'rely on breastfeeding',
    'unprotected',
    'be careful',
    'gap between babies',
    'progesterone only',
  ],
  body: `## In short

There is no set date for sex after a birth: wait until soreness has gone and you both want to. You can become pregnant again from three weeks after the birth, before any period and even while breastfeeding. Choose your contraception before you need it.

## What is normal

Having little interest in sex for months after a baby is common, for partners too. Tiredness, tender breasts and fear of pain all play a part.

Hormone changes after birth can leave the vagina drier than usual, which may make sex uncomfortable at first.

Without breastfeeding, periods can return from five or six weeks after the birth. With full breastfeeding they often stay away for many months, and sometimes more than a year.

The first periods after a baby may be irregular, heavier or more crampy than before. Milk supply can dip for a few days around them, and you can carry on feeding.

Breastfeeding is up to 98% effective as contraception only while all three of these hold: your baby is under six months, your periods have not returned, and every feed is at the breast, at least every four hours by day and six by night. Longer gaps, expressing or a dummy make it less reliable.

## What helps

- The first few times that you have sex, go slowly, use plenty of lubricant and stop if it hurts. Say what feels good, and remember that closeness need not mean penetration.
- Condoms, the progestogen-only pill and the implant can be started soon after birth and suit breastfeeding.
- A copper or hormonal coil can be fitted within 48 hours of the birth, or otherwise from about four to six weeks.
- The combined pill, patch and ring contain oestrogen, which is unsuitable in the first weeks (at least six if you breastfeed) and can reduce milk supply. Do not restart an old packet without asking your doctor.
- If you hope for another baby, leaving at least a year before the next pregnancy is safest for you both.

## When to ask for help

**Call an ambulance** for very heavy bleeding, fever with pelvic pain in the weeks after birth, or sudden tummy pain with faintness. **Phone a doctor now** for one-sided or shoulder-tip pain when you could be pregnant. After unprotected sex, ask a pharmacist about emergency contraception the same day, and say if you are breastfeeding, as that can affect which pill you get.

**Mention it soon** to your midwife or doctor if sex keeps hurting, your periods are much heavier than before, or you feel pressured into sex.`,
  sources: [
    {
      title: 'Mid Yorkshire Teaching NHS Trust: Contraception after birth',
      url: 'https://www.midyorks.nhs.uk/contraception-after-birth',
    },
    {
      title: 'NHS Healthier Together: Sex and contraception',
      url: 'https://www.what0-18.nhs.uk/after-you-have-had-your-baby-2/postnatal-information/sex-and-contraception',
    },
    {
      title: 'Hywel Dda University Health Board: Lactation amenorrhoea method',
      url: 'https://hduhb.nhs.wales/healthcare/services-and-teams/maternity-services1/being-pregnant/health-in-pregnancy/sexual-health/sexual-health/lactation-amenorrhoea-method/',
    },
  ],
};
