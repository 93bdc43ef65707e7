export default {
  id: 'baby-vaccinations',
  title: "Your child's vaccinations",
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'vaccination',
    'vaccine',
    'vaccines',
    'jabs',
    'shots',
    'injections',
    'immunisation',
    'immunization',
    'imms',
    'needles',
    'booster',
    'vaccine schedule',
    'first jabs',
    '8 week jabs',
    '2 month shots',
    'one year jabs',
    '6-in-1',
    'hexavalent',
    'menb',
    'bexsero',
    'meningitis vaccine',
    'mmr',
    'mmrv',
    'measles',
    'chickenpox vaccine',
    'rotavirus',
    'pneumococcal',
    'whooping cough',
    'polio',
    'rsv antibody',
    'nirsevimab',
    'beyfortus',
    'side effects',
    'after jabs',
    'sore leg',
    'lump on thigh',
    'injection site',
    'missed appointment',
    'delay vaccines',
    'vaccinate with a cold',
    'autism',
    'too many at once',
    'stiko',
    'impfung',
    'jabs due',
    'paracetamol after jabs',
    'grumpy after jabs',
    'sleepy after jabs',
    'bump where the needle went',
    'comfort during injections',
    'catch up',
    'oral vaccine',
    'BCG',
    'flu vaccine',
    'hepatitis',
    'TBE',
    'first set',
    'second lot',
    'next round',
    '12 week ones',
    'one year ones',
    'three at once',
    'both legs',
    'thigh',
    'hard lump on leg',
    'make it hurt less',
    'feed during',
    'Calpol before',
    'postpone',
    'still go with a sniffle',
    'running late with jabs',
    'space them out',
    'spat out the drops',
    'spots a week after',
    'live vaccine',
    'given by mouth',
  ],
  body: `## In short

Routine vaccinations start at 6 to 8 weeks, because illnesses such as whooping cough and meningitis are most dangerous to young babies. Side effects are usually mild and over within two days. Having each dose on time gives the earliest protection.

## What is normal

- Redness, swelling or a small hard lump where the needle went in is common and needs no treatment. Your baby may be grizzly or off their feeds for up to 48 hours.
- A fever in the first day or two after vaccination is common, especially with the meningococcal B (MenB) vaccine.
- The rotavirus vaccine is given by mouth and can cause mild diarrhoea, so wash your hands well after nappy changes.
- About 6 to 10 days after the MMR vaccine, some children get a fever and a faint measles-like rash, which is not catching. A few spots can follow a chickenpox or MMRV vaccine within a month; until they go, keep your child away from young babies and anyone with weak immunity.
- Vaccines do not cause autism, and giving several together does not overload or weaken a baby's immune system.

## What helps

- A cold without fever is no reason to postpone a vaccination. If your child has a high temperature, ring the practice to rebook.
- If you miss a dose, the course does not have to start again; just take the next free appointment. Rotavirus is the one with a strict upper age limit.
- Bring the vaccination record and dress your baby so that the thighs are easy to reach. A cuddle and a feed usually settle the tears.
- After the injections, offer extra feeds, keep clothes loose and lay a cool, clean cloth on a sore leg for a few minutes.
- Ask at the appointment whether to give paracetamol, as it is often advised with MenB, and what to do about a fever that night.
- Before the first vaccines, say if your baby has an immune or bowel condition, or if medicines that suppress immunity were taken in pregnancy or while breastfeeding, because the live rotavirus vaccine may be unsuitable. Mention any earlier serious reaction too.

## When to ask for help

**Call an ambulance** for trouble breathing, a swollen face, a fit or floppiness after a vaccine. Under 3 months, 38 °C or more still needs a doctor straight away; say when the vaccines were given. **Phone a doctor now** for 39 °C when older, or crying that you cannot soothe. Bouts of tummy pain with vomiting or bloody poo after the rotavirus vaccine are urgent too.

**Mention it soon** to your paediatrician if redness keeps spreading, side effects outlast two days, or you have doubts about a vaccine.`,
  countryNotes: {
    DE: `In Germany, rotavirus doses start at 6 weeks. The 6-in-1 and pneumococcal vaccines are given at 2, 4 and 11 months, MenB at 2, 4 and 12 months, and MMR and chickenpox at 11 and 15 months. Babies are also offered an RSV antibody for their first winter, and premature babies get an extra 6-in-1 and pneumococcal dose.`,
    GB: `In the UK, vaccinations are at 8, 12 and 16 weeks and cover the 6-in-1, MenB, rotavirus and pneumococcal vaccines. Children born from 2025 then have MMRV with MenB and pneumococcal boosters at 1 year, and MMRV and the 6-in-1 at 18 months.`,
    IE: `In Ireland, the baby vaccination visits are at 2, 4, 6, 12 and 13 months, with MMR at 12 months.`,
    CH: `In Switzerland, the 6-in-1 and pneumococcal vaccines are given at 2, 4 and 12 months, and MMRV at 9 and 12 months. Rotavirus and meningococcal vaccines are recommended as supplementary, and an RSV antibody is offered for the first winter.`,
    other: `Each country sets its own vaccination calendar and revises it from time to time. Your child's doctor can give you the current one and fit in doses given abroad.`,
  },
  sources: [
    {
      title: 'HSE: After immunisation',
      url: 'https://hse.ie/eng/health/immunisation/pubinfo/pcischedule/commonqs/afterimmunisation',
    },
    {
      title: 'Immunisation Scotland: What to expect after immunisation',
      url: 'http://immunisationscotland.org.uk/your-questions-answered/about-vaccines/what-to-expect-children.aspx',
    },
    {
      title: 'NHS Fife: Protect your child against serious diseases',
      url: 'https://www.nhsfife.org/news-updates/latest-news/2023/01/protect-your-child-against-serious-diseases/',
    },
    {
      title: 'Oxford Vaccine Knowledge: Rotavirus vaccine',
      url: 'https://vk.ovg.ox.ac.uk/node/2504116',
    },
  ],
};
