export default {
  id: 'feeding-rhythm',
  title: 'Hunger cues, feeding rhythm and cluster feeding',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 365,
  premium: false,
  keywords: [
    'how often to feed',
    'how many feeds',
    'feeds a day',
    'feeding schedule',
    'feeding routine',
    'on demand',
    'responsive feeding',
    'hunger cues',
    'hungry signs',
    'is she hungry',
    'is he full',
    'rooting',
    'sucking hands',
    'chewing fists',
    'cluster feeding',
    'feeding constantly',
    'feeds every hour',
    'nonstop nursing',
    'on the boob all evening',
    'glued to me',
    'snacking',
    'comfort feeding',
    'comfort nursing',
    'growth spurt',
    'how long should a feed take',
    'short feeds',
    'long feeds',
    'gap between feeds',
    'wake to feed',
    'sleepy feeder',
    'falls asleep at the breast',
    'overfeed',
    'both sides',
    'switch sides',
    'distracted feeding',
    'every two hours',
    'every three hours',
    'wants to feed again',
    'feeding all the time',
    'hungry all the time',
    'back to back feeds',
    'marathon feeds',
    'minutes each side',
    'times a day',
    'by the clock',
    'tell when hungry',
    'smacking lips',
    'dozes off while feeding',
    'uses me as a dummy',
    'feeding more than usual',
    'pulls off to look around',
    'quick feeds',
    'pinned to the sofa',
    'eating nonstop',
    'constantly attached',
    'only just fed',
    'again already',
    'every 45 minutes',
    'little and often',
    'hour at a time',
    'done in five minutes',
    'stretch the gaps',
    'space out feeds',
    'count from the start of the feed',
    'offer the second side',
    'turns head with mouth open',
    'pecking',
    'wants more',
    'sucks fists',
    'twelve times a day',
    'on and off all evening',
    'let her lead',
    'timetable for feeds',
    'one side or both',
    'too many feeds',
  ],
  body: `## In short

Feed your baby when they show that they are hungry, whatever the clock says. In the first weeks that means at least 8, and often 12, feeds in 24 hours, unevenly spaced. Spells of almost constant feeding, especially in the evening, are usual in the first three or four months.

## What is normal

Early hunger cues are stirring, turning the head with an open mouth, smacking the lips and sucking hands. Crying comes late, and a feed goes more easily if you start before it.

Breastfed newborns feed every one to three hours, counted from the start of one feed to the start of the next. Formula-fed babies move from every two or three hours to every three or four over the first months.

Cluster feeding is a run of feeds with hardly a break, sometimes followed by a longer sleep. With plenty of wet nappies and good weight gain, it is not a sign of too little milk.

During a growth spurt a baby may be fussier and want to feed far more often for a few days, and then settle again.

The length of a breastfeed varies from a few minutes to well over half an hour. By three or four months many babies are quick, and easily distracted.

Between 6 and 12 months, most babies have about five or six milk feeds or meals a day.

## What helps

- Let your baby finish the first breast and then offer the other. Letting go, turning away and relaxed hands are signs of a full tummy.
- You cannot overfeed or spoil a baby at the breast, so feeding for comfort is fine. With a bottle, stop when they lose interest, even if milk is left.
- Wake a sleepy newborn about every three hours if they would otherwise miss eight feeds a day, and follow your midwife's plan if they are small or jaundiced. Once back at birth weight and gaining well, a baby can usually be left to wake by themselves.
- For an evening of cluster feeding, settle in with water and snacks and let someone else cook. If you might doze off, lay your baby in the cot, because sleeping together on a sofa or armchair is dangerous.

## When to ask for help

**Phone your midwife or paediatrician now** if a newborn is not feeding, an older baby has drunk nothing for eight hours, or wet nappies drop off. A baby who is limp, will not wake properly, or is jaundiced and too sleepy to feed needs an ambulance.

**Mention it soon** if feeds are always very short or very long, or your baby never seems content afterwards. Ask the same day if a newborn has fewer than eight feeds in 24 hours.`,
  sources: [
    {
      title: 'NCT: How often should I breastfeed my baby?',
      url: 'https://www.nct.org.uk/baby-toddler/feeding/early-days/how-often-should-i-breastfeed-my-baby',
    },
    {
      title: 'NHS Start for Life: Cluster feeding',
      url: 'https://www.nhs.uk/start-for-life/baby/feeding-your-baby/bottle-feeding/bottle-feeding-your-baby/cluster-feeding/',
    },
    {
      title: 'NHS Grampian: Cluster feeding and growth spurts',
      url: 'https://www.birthingrampian.scot.nhs.uk/cluster-feeding-and-growth-spurts/',
    },
    {
      title: 'Mayo Clinic: Should I wake my baby for feedings?',
      url: 'https://www.mayoclinic.org/healthy-lifestyle/infant-and-toddler-health/expert-answers/newborn/faq-20057752?p=1',
    },
  ],
};
