export default {
  id: 'pregnancy-digestion',
  title: 'Heartburn, constipation and piles in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -252,
  ageToDays: 0,
  premium: true,
  keywords: [
    'heartburn',
    'indigestion',
    'acid reflux',
    'acid',
    'burning throat',
    'burning after eating',
    'sour taste',
    'burping',
    'belching',
    'bloated',
    'bloating',
    'gassy',
    'feel full',
    'antacid',
    'Gaviscon',
    'Rennie',
    'Tums',
    'omeprazole',
    'constipated while pregnant',
    'constipation',
    "can't poo",
    "can't poop",
    'hard stools',
    'straining',
    'bunged up',
    'bowels',
    'laxative',
    'lactulose',
    'Fybogel',
    'stool softener',
    'fibre',
    'fiber',
    'prunes',
    'piles',
    'haemorrhoids',
    'hemorrhoids',
    'itchy bottom',
    'lump on bottom',
    'Anusol',
    'iron tablets',
    'chest burns',
    'throat on fire',
    'burning when I lie down',
    'food comes back up',
    'trapped wind',
    "haven't pooed for days",
    'not been to the toilet',
    'backed up',
    'blocked up',
    'sore bottom',
    'hurts to poo',
    'go to the loo',
    'senna',
    'grapes down there',
    'fire in my chest',
    'lava',
    'repeats on me',
    'after every meal',
    'after dinner',
    'acid in my mouth',
    'sleep propped up',
    'chalky tablets',
    "haven't been for days",
    'nothing is moving',
    'sluggish',
    'iron blocks me up',
    'full after a few bites',
    'itchy lump',
    'back passage',
    'when I wipe',
    'so windy',
  ],
  body: `## In short

Pregnancy hormones relax your gut and your growing womb presses on it, so heartburn, constipation and piles are all common. Smaller meals help heartburn, while fibre, water and walking keep the bowels moving. A pharmacist or midwife can suggest remedies that are suitable in pregnancy.

## What is normal

Up to 8 in 10 pregnant women get indigestion or heartburn: a burning feeling behind the breastbone, burping or fullness soon after eating. It often grows in the last three months and eases quickly once the baby is born.

Constipation and bloating can begin in the first weeks of pregnancy, because food travels through the bowel more slowly. Iron tablets can add to it.

Piles (haemorrhoids) are swollen blood vessels in or around the bottom. They may itch, ache, feel like a soft lump or leave a little bright red blood after a poo, and they usually shrink in the weeks after birth.

## What helps

- To calm heartburn, eat small meals sitting upright, and notice whether fatty or spicy food, coffee or citrus juice sets it off.
- For heartburn at night, finish eating about three hours before bed and raise the head of the bed by 10 to 15 cm.
- Several antacids and alginates can be used for heartburn in pregnancy. Ask the pharmacist which one, and how to space it from iron or other tablets.
- For constipation, eat wholemeal bread, fruit, vegetables, beans and lentils, drink plenty of water and take a daily walk.
- Go to the toilet as soon as you feel the urge, rest your feet on a low stool and try not to strain.
- If food changes do not shift constipation, your midwife or doctor can recommend a gentle laxative. Speak to them before giving up prescribed iron.
- Soothe piles with a cloth wrung out in iced water, pat clean with moist paper and avoid standing for long. Check with a pharmacist before using a cream.

## When to ask for help

**Phone your maternity unit now** for strong or lasting pain under the ribs, or heartburn that antacids do not ease, especially with a headache, disturbed sight or sudden swelling, since pre-eclampsia can feel like heartburn. Phone too for severe tummy pain or any blood that might be vaginal. Chest pain or trouble breathing calls for an ambulance.

**Mention it soon** to your midwife or doctor if constipation or piles are not improving, eating is difficult, or you notice bleeding from your bottom.`,
  sources: [
    {
      title: 'NHS: Piles in pregnancy',
      url: 'https://www.nhs.uk/pregnancy/related-conditions/common-symptoms/piles/',
    },
    {
      title: 'Rotunda Hospital: Problems and concerns in pregnancy',
      url: 'https://rotunda.ie/pregnancy-journey/problems-and-concerns-in-pregnancy/',
    },
    {
      title: 'Action on Pre-eclampsia: What is pre-eclampsia?',
      url: 'https://action-on-pre-eclampsia.org.uk/public-area/what-is-pre-eclampsia/',
    },
    {
      title: 'NCT: Heartburn, indigestion and acid reflux in pregnancy',
      url: 'https://www.nct.org.uk/pregnancy/worries-and-discomforts/common-discomforts/heartburn-indigestion-and-acid-reflux-pregnancy',
    },
  ],
};
