export default {
  id: 'bottle-feeding',
  title: 'Formula: amounts, preparation and cleaning',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 365,
  premium: false,
  keywords: [
    'formula',
    'formula fed',
    'bottle feeding',
    'how much formula',
    'how many ml',
    'ounces',
    'oz',
    'make up a bottle',
    'prepare formula',
    'powder',
    'scoop',
    'kettle',
    'boiled water',
    'water temperature',
    '70 degrees',
    'tap water',
    'bottled water',
    'flask',
    'thermos',
    'Perfect Prep',
    'ready made',
    'make bottles in advance',
    'night bottle',
    'leftover formula',
    'reheat',
    'microwave',
    'bottle warmer',
    'sterilise',
    'sterilize',
    'steriliser',
    'wash bottles',
    'dishwasher',
    'teat size',
    'nipple flow',
    'first milk',
    'Pre milk',
    'follow-on',
    'stage 2',
    'hungry baby milk',
    'switch brand',
    'Aptamil',
    'HiPP',
    'Kendamil',
    'goat formula',
    "doesn't finish bottle",
    'bottle',
    'teat',
    'tin',
    'carton',
    'how big a bottle',
    'drains the bottle',
    'how long does a bottle keep',
    'cool a bottle',
    'cold bottle',
    'bottles when out',
    'prep machine',
    'Milton',
    'faster flow',
    'own brand',
    'SMA',
    'Cow & Gate',
    'comfort milk',
    'half finished bottle',
    'make up in advance',
    'bottles in the fridge',
    'left half',
    'offer it again',
    'unfinished',
    'tip it away',
    'save the rest',
    'water or powder first',
    'level scoop',
    'extra scoop',
    'how hot the water',
    'let the kettle cool',
    'keep sterilising',
    '150 ml',
    'the box says',
    'expensive brand',
    'Aldi',
    'Mamia',
    'pre-made',
    'next size teat',
    'teat collapses',
    'warm the bottle',
    'shake',
    'rapid cool',
  ],
  body: `## In short

First infant formula is the only kind that most babies need in the first year. Make each bottle fresh, with exactly the amounts on the tin, and throw away what is left after the feed. Let your baby's appetite decide how much they drink.

## What is normal

In the first days babies take about 30 to 60 ml of formula every two or three hours. From one week to six months, a rough guide is 150 to 200 ml per kilo of body weight a day, so 600 to 800 ml for a 4 kg baby.

Appetite changes from feed to feed, and a baby does not have to finish the bottle. Steady growth and about six wet nappies a day tell you more than the table on the tin.

All brands of first formula are nutritionally very similar, and it is fine to switch. Follow-on and hungry-baby milks are not needed, and soya, comfort or anti-reflux formulas are only for use on medical advice.

Formula powder is not sterile, and bacteria multiply fast in warm milk. Countries deal with this differently, so advice on water temperature and sterilising depends on where you live.

## What helps

- To make a bottle, wash your hands, measure the water first and then add level scoops, using the scoop from that tin. Never make formula stronger or weaker, or add anything to it.
- Test the milk on the inside of your wrist, where it should feel lukewarm. Never warm a bottle in the microwave, because hot spots can scald.
- At night or on the go, keep measured powder and a vacuum flask of freshly boiled water apart, or use ready-made liquid formula. Mix just before the feed, with the water at the temperature advised in your country. Do not keep made-up milk warm or reheat leftovers.
- Hold your baby fairly upright with the bottle almost level, begin with a slow teat and allow pauses. Never prop a bottle or leave them alone with it.
- Straight after each feed, take the bottle and teat apart, scrub them in hot soapy water and rinse well.

## When to ask for help

**Phone your paediatrician or midwife now** if your baby refuses bottles, has far fewer wet nappies, has blood in their poo or is unusually sleepy. Call an ambulance for green vomit, a baby who is floppy or hard to wake, or swelling or breathing trouble after a feed.

**Mention it soon** if they always take much more or less than expected, or you are thinking of a special formula.`,
  countryNotes: {
    DE: `In Germany, mix formula with water at no more than 40 °C, just before the feed. Run the tap until it is cold, and in the first months boil the water and let it cool first. Do not use water from lead pipes, an untested well or a household filter. Thorough washing is considered enough for a healthy baby's bottles; boil rubber teats now and then.`,
    GB: `In the UK, boil at least a litre of fresh tap water and leave it for no more than 30 minutes, so that it is still 70 °C or hotter when you add the powder. Water from a flask must be just as hot. Cool the bottle under the cold tap before feeding. Avoid bottled water, and sterilise bottles and teats until 12 months.`,
    IE: `In Ireland, boil one litre of fresh tap water and leave it for 30 minutes, no longer, so that it is at least 70 °C when the powder goes in. Use sterilised bottles and teats, and cool the feed quickly before you give it.`,
    other: `Some countries advise mixing formula with boiled water that is still at least 70 °C and then cooling the bottle; others use boiled water cooled to drinking temperature. Follow the tin and your midwife, and ask whether to sterilise, above all for a premature baby.`,
  },
  sources: [
    {
      title: 'Nottinghamshire Healthcare: Formula feeding',
      url: 'https://www.nottinghamshirehealthcare.nhs.uk/bis-formula-feeding',
    },
    {
      title: 'Gesund ins Leben: Hygienische Zubereitung von Säuglingsmilchnahrung',
      url: 'https://www.gesund-ins-leben.de/fuer-fachkreise/bestens-unterstuetzt-durchs-1-lebensjahr/nachgefragt/worauf-ist-bei-einer-hygienischen-zubereitung-von-saeuglingsmilchnahrung-zu-achten/',
    },
    {
      title: 'kindergesundheit-info.de: Hygiene bei der Flaschenfütterung',
      url: 'http://www.kindergesundheit-info.de/themen/ernaehrung/alltagstipps/0-12-monate/hygiene-flaschenfuetterung/tipps/50694/',
    },
    {
      title: 'safefood: Guidelines on preparing bottle feeds',
      url: 'https://www.safefood.eu/News/2008/New-guidelines-on-preparing-bottle-feeds-for-babie.aspx',
    },
  ],
};
