export default {
  id: 'pregnancy-exercise-weight',
  title: 'Exercise and weight gain in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -280,
  ageToDays: 0,
  premium: true,
  keywords: [
    'exercise while pregnant',
    'workout',
    'working out',
    'sport',
    'keep fit',
    'gym',
    'running',
    'jogging',
    'swimming',
    'aqua',
    'prenatal yoga',
    'pilates',
    'cycling',
    'bike',
    'spinning',
    'lifting weights',
    'strength training',
    'hiking',
    'altitude',
    'skiing',
    'horse riding',
    'climbing',
    'scuba diving',
    'football',
    'tennis',
    'sauna',
    'hot tub',
    'jacuzzi',
    'hot yoga',
    'heart rate',
    'weight gain',
    'putting on weight',
    'gained too much',
    'not gaining',
    'kilos',
    'pounds',
    'BMI',
    'overweight',
    'calories',
    'eating for two',
    'dieting',
    'exercise',
    'stay active',
    'fitness class',
    'spin class',
    'CrossFit',
    'HIIT',
    'squats',
    'deadlifts',
    'planks',
    'sit-ups',
    'ab exercises',
    'dancing',
    'Zumba',
    'walking',
    '5k',
    'netball',
    'put on kg',
    'gained a stone',
    'scales',
    'heavier',
    'how much should I gain',
    'carry on training',
    'keep going to classes',
    'keep lifting',
    'ride my bike',
    'out of breath',
    'start exercising',
    'never exercised',
    'gentle exercise',
    'lengths of the pool',
    'piling on weight',
    'already put on',
    'up 10 kg',
    "haven't put on any",
    'getting big',
    'steps a day',
  ],
  body: `## In short

In a straightforward pregnancy, exercise is good for you both: aim for about 150 minutes a week at a pace that lets you talk. A gain of roughly 10 to 16 kg is usual if you began at a healthy weight. Pregnancy is not a time to diet.

## What is normal

If you already run, swim or go to the gym, you can usually carry on in pregnancy for as long as it feels comfortable. Aim to keep your fitness, and save personal bests for later.

Staying active while pregnant lowers the chance of gestational diabetes and blood pressure problems, and helps sleep and mood.

Weight gain is usually small in the first trimester and picks up after that. Much of it is your baby, the placenta, the waters, extra blood and growing breasts.

Women who start pregnancy underweight are generally advised to gain more, and those who start overweight less, so ask what range suits you.

There is no need to eat for two. You need only about 200 to 250 extra calories a day, and only in the last three months: a yoghurt and a banana will do it.

## What helps

- If you are new to exercise, begin with 15 minutes three times a week and build up to half an hour on most days.
- Walking, swimming, an exercise bike, and pregnancy yoga or Pilates all suit a growing bump. Tell the instructor how many weeks you are, and ask how to adapt any weights.
- Leave out sports where you could fall or be hit, such as horse riding, skiing and contact sports, and be cautious about cycling as your balance shifts. Do not scuba dive, or exercise above 2,500 metres before you have acclimatised.
- Avoid overheating in pregnancy: drink water, ease off in hot weather, and give saunas, hot tubs and hot yoga a miss.
- After the first trimester, avoid exercises that keep you flat on your back, because the weight of the womb can make you feel faint.

## When to ask for help

**Stop and phone your maternity unit now** for bleeding, leaking fluid, regular tightenings, fewer movements, dizziness, a painful or swollen calf, or after a fall or a blow to your bump. Chest pain or breathlessness at rest needs an ambulance.

**Mention it soon** to your midwife if your weight worries you. Ask before exercising if you have a low placenta, high blood pressure, a heart or lung condition, or had an early birth before.`,
  sources: [
    {
      title: 'HSE: Activities to avoid and recommended exercises',
      url: 'https://www2.hse.ie/wellbeing/child-health/exercise-during-pregnancy/activities-to-avoid-and-recommended-exercises.html',
    },
    {
      title: 'Frimley Health and Care: Exercise in pregnancy',
      url: 'https://www.frimleyhealthandcare.org.uk/maternity/your-pregnancy/exercise-in-pregnancy/',
    },
    {
      title: 'Whittington Health: Weight in pregnancy',
      url: 'https://whittington.nhs.uk/default.asp?c=45275',
    },
    {
      title: 'Wort & Bild Verlag: Gewichtszunahme in der Schwangerschaft',
      url: 'https://www.presseportal.de/pm/52678/5753632',
    },
  ],
};
