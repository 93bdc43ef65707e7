export default {
  id: 'pregnancy-travel-work',
  title: 'Travel and work in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -280,
  ageToDays: 0,
  premium: true,
  keywords: [
    'fly while pregnant',
    'flying',
    'flight',
    'plane',
    'airline',
    'long haul',
    'fit to fly letter',
    'airport scanner',
    'holiday',
    'vacation',
    'babymoon',
    'going abroad',
    'travel insurance',
    'compression socks',
    'flight socks',
    'road trip',
    'long drive',
    'seat belt',
    'seatbelt',
    'train',
    'ferry',
    'cruise',
    'malaria',
    'Zika',
    'work',
    'job',
    'boss',
    'employer',
    'tell my manager',
    'maternity leave',
    'Mutterschutz',
    'stop working',
    'night shifts',
    'standing all day',
    'heavy lifting',
    'chemicals',
    'risk assessment',
    'time off for appointments',
    'rights at work',
    'travel',
    'trip',
    'office',
    'desk',
    'colleagues',
    'commute',
    'on my feet at work',
    'shifts',
    'HR',
    'when to tell work',
    'sick leave',
    'lifting boxes',
    'teacher',
    'hairdresser',
    'car journey',
    'driving',
    'belt over the bump',
    'mosquitoes',
    'latest I can fly',
    'booked a holiday',
    'weekend away',
    "doctor's note to fly",
    'security scanner',
    'hours in the car',
    'lap belt',
    '12 hour shifts',
    'my job involves',
    'warehouse',
    'care home',
    'salon',
    'fumes',
    'sit all day',
    'work from home',
    'finish work',
    'go on leave',
    'mat leave',
    'paid time off',
    'lighter duties',
    'sacked',
    'redundant',
  ],
  body: `## In short

With a straightforward pregnancy you can usually keep travelling and working. Most airlines ask for a letter after 28 weeks and stop carrying you at about 36 weeks, or 32 with twins. At work, telling your employer is what sets your legal protections in motion.

## What is normal

Flying does not cause miscarriage, early labour or waters breaking in a healthy pregnancy, and the small amount of radiation from occasional flights is not thought to be a risk.

Many women find the middle months the easiest for a holiday, once early sickness and exhaustion have lifted and while the birth is still well away.

Pregnancy makes blood clots more likely, and sitting still on any journey of more than four hours adds to that chance.

Some work needs adjusting when you are pregnant, such as heavy lifting, long hours, standing or sitting without breaks, and contact with harmful substances.

## What helps

- Before you book a trip, check the airline's pregnancy rules for the return date as well. Make sure that your insurance covers pregnancy and the care of a baby born early.
- On a long flight, choose an aisle seat, move your legs or walk about every half hour, drink plenty of water and wear fitted compression stockings.
- In the car, always wear the seat belt, with the lap strap under your bump and the diagonal strap between your breasts. Stop regularly to stretch, and share the driving.
- Take your maternity record on every trip, and find out where the nearest maternity unit is.
- Get travel health advice before booking anywhere tropical. Infections carried by mosquitoes, such as malaria and Zika, are more dangerous in pregnancy, so avoid affected areas if you can. Some travel vaccines cannot be given.
- Tell your employer early if your job is physical or involves hazards, and ask for a risk assessment. Different duties, shorter hours or more breaks are common adjustments.

## When to ask for help

**Phone a maternity unit now**, wherever you are, for bleeding, leaking fluid, tightenings, fewer movements, a painful swollen leg, or after any car accident or fall. Get an ambulance if you have chest pain or are suddenly short of breath.

**Mention it soon** to your midwife or doctor if you plan a long-haul trip, have had a clot before, or work is wearing you out.`,
  countryNotes: {
    DE: `In Germany, maternity protection (Mutterschutz) runs from six weeks before the due date to eight weeks after the birth, or twelve after a premature or multiple birth.`,
    GB: `In the UK, tell your employer at least 15 weeks before the week your baby is due. Employees get paid time off for antenatal care and up to 52 weeks of maternity leave.`,
    other: `Maternity leave and notice periods are set nationally, so ask your employer or union for the dates that apply to you.`,
  },
  sources: [
    {
      title: 'CDC Yellow Book: Pregnant travelers',
      url: 'https://wwwnc.cdc.gov/travel/yellowbook/2024/family/pregnant-travelers',
    },
    {
      title: 'East Cambridgeshire District Council: Pregnant employees',
      url: 'https://www.eastcambs.gov.uk/content/pregnant-employees',
    },
    {
      title: 'Regierungspräsidium Kassel: Schutzfristen',
      url: 'https://rp-kassel.hessen.de/%C3%BCber-uns/gleichstellungsshybeauftragte/elternstammtisch/elternwerden/schutzfristen',
    },
    {
      title: 'Nursing in Practice: Travel and pregnancy',
      url: 'https://www.nursinginpractice.com/article/travel-and-pregnancy-advice-mothers-be',
    },
  ],
};
