export default {
  id: 'pregnancy-sleep',
  title: 'Sleep and tiredness in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -280,
  ageToDays: 0,
  premium: false,
  keywords: [
    'sleep position',
    'sleeping on my back',
    'woke up on my back',
    'lying on back',
    'left side',
    'right side',
    'side sleeping',
    'sleep on my stomach',
    'pregnancy pillow',
    "can't get comfortable",
    'bump in the way',
    "I can't sleep",
    'insomnia',
    'wide awake',
    'lying awake',
    'tired',
    'so tired',
    'exhausted',
    'shattered',
    'knackered',
    'fatigue',
    'no energy',
    'sleepy all day',
    'need naps',
    'vivid dreams',
    'nightmares',
    'restless legs',
    'snoring',
    'peeing at night',
    'up to wee',
    'sleeping pills',
    'melatonin',
    'third trimester sleep',
    'first trimester tiredness',
    'energy',
    'get my energy back',
    'early to bed',
    "can't keep my eyes open",
    'nodding off',
    'falling asleep at my desk',
    'tossing and turning',
    'comfy in bed',
    'which side to lie on',
    'roll onto my back',
    'pillow between my knees',
    'weird dreams',
    'twitchy legs',
    'jumpy legs',
    "can't keep my legs still",
    'awake at night',
    'loo at night',
    'I keep waking',
    'wake at 3am',
    "can't drop off",
    "can't get back to sleep",
    'flat on my back',
    'front sleeper',
    'could sleep all day',
    'need a nap',
    'asleep on the sofa by 8',
    'no get up and go',
    "legs won't settle",
    'crawling feeling in my legs',
    'fidgety',
    'up five times for the toilet',
    'bizarre dreams',
    'started snoring',
    'body pillow',
    'U-shaped pillow',
  ],
  body: `## In short

Deep tiredness is usual in the first and last months of pregnancy, and broken nights are very common. From 28 weeks, go to sleep on your side, for naps as well, because falling asleep on your back raises the risk of stillbirth. If you wake on your back, simply roll over again.

## What is normal

In the first trimester, hormones can leave you exhausted however much you sleep. The tiredness is unpleasant, but it does not harm you or your baby.

In late pregnancy almost everyone wakes at night, whether from a full bladder, heartburn, cramp, kicks or the effort of turning over.

Sleeping on your back is safe in the first trimester, and lying on your front is fine for as long as it is comfortable. Later on, lying on your back lets the womb press on large blood vessels, which can reduce the flow to your baby.

Waking up on your back is no cause for alarm. What counts is the position you fall asleep in, as that is the one you stay in longest.

Vivid dreams and nightmares are common while you are expecting, and snoring and restless legs become more likely too.

## What helps

- Settle on your left or right side with your knees bent. Pillows under your bump, between your legs and behind your back make it easier to stay there.
- Allow more time for rest than you used to need. An earlier bedtime or a 20-minute nap can lift your energy without leaving you groggy.
- For pregnancy insomnia, keep a regular bedtime, wind down with a bath or a book, and keep caffeine to the earlier part of the day.
- If you are lying awake, turn the clock away and read something gentle until you feel drowsy. Some activity during the day also improves sleep.
- Do not take sleeping tablets, melatonin or herbal sleep aids in pregnancy without asking a doctor or pharmacist.

## When to ask for help

**Phone your maternity unit now**, even in the night, if your baby's movements have changed, or strong itching or a severe headache is keeping you awake. Struggling to breathe needs an ambulance.

**Mention it soon** to your midwife if you feel weak as well as tired, have restless legs or heavy snoring, or cannot sleep and also feel low or anxious.`,
  sources: [
    {
      title: 'Health for Under 5s: Your sleep position during pregnancy',
      url: 'https://healthforunder5s.co.uk/sections/pregnancy/your-sleep-position-during-pregnancy/',
    },
    {
      title: 'Well Pharmacy: Sleep and pregnancy',
      url: 'https://well.co.uk/health-advice/womens-health/pregnancy/sleep-and-pregnancy/',
    },
    {
      title: 'My BabyManual: Tiredness and sleep problems in pregnancy',
      url: 'https://mybabymanual.co.uk/pregnancy/common-pregnancy-problems/tiredness-and-sleep-problems-in-pregnancy/',
    },
    {
      title: "Tommy's: Sleep On Side",
      url: 'https://www.tommys.org/pregnancy-information/sleep-side-pregnancy-campaign',
    },
  ],
};
