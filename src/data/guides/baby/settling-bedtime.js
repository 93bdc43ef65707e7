export default {
  id: 'settling-bedtime',
  title: 'Settling and bedtime routines',
  stage: 'baby',
  ageFromDays: 42,
  ageToDays: 730,
  premium: true,
  keywords: [
    'bedtime',
    'bedtime routine',
    'what time to bed',
    'evening routine',
    'wind down',
    'self settle',
    'self soothe',
    'fall asleep alone',
    'independent sleep',
    'drowsy but awake',
    'feed to sleep',
    'nurse to sleep',
    'rock to sleep',
    'rocking',
    'bad habit',
    'sleep association',
    'sleep crutch',
    'sleep training',
    'cry it out',
    'cio',
    'ferber',
    'controlled crying',
    'gradual retreat',
    'chair method',
    'pick up put down',
    'fights sleep',
    'bedtime battles',
    'takes ages to fall asleep',
    'screams at bedtime',
    "won't go down",
    'stands up in cot',
    'stands in crib',
    'gets out of bed',
    'white noise',
    'lullaby',
    'night light',
    'bath and story',
    'late bedtime',
    'dad doing bedtime',
    'settle',
    'put to bed',
    'get him to sleep',
    'drop off alone',
    'only falls asleep on the breast',
    'go to sleep on her own',
    'put down awake',
    'bath book bed',
    'stay until asleep',
    'hold hand to sleep',
    'pat and shush',
    'bouncing to sleep',
    'leave to cry',
    'rod for my back',
    'earlier bedtime',
    'night routine',
    'stalling',
    'lie next to the cot',
    'creep out',
    'only goes off',
    'nipple in mouth to sleep',
    'needs rocking',
    'too heavy to rock',
    'takes an hour to go down',
    'goes down at 10pm',
    'bring bedtime forward',
    'what order',
    'screams when I leave the bedroom',
    'only I can put him down',
    'teach her to fall asleep',
    'by himself',
    'without crying',
    'gentle method',
    'keeps standing up',
    'one more story',
    'second wind',
    'evenings back',
  ],
  body: `## In short

From about 3 months, a short, calm routine in the same order every evening tells your child that sleep is coming. Feeding or rocking to sleep only needs changing if it has stopped working for your family. Any new way of settling goes best in small, consistent steps.

## What is normal

- Very young babies have no fixed bedtime. Later in the first year, many go down for the night between 7 and 9 p.m., and a steady time matters more than an early one.
- Most young babies need a feed, a cuddle or movement to fall asleep, and this does not have to lead to problems later.
- Protests at bedtime, standing up in the cot and calls for one more story are common as children grow more aware that you are leaving.

## What helps

- Keep the bedtime routine to 20 or 30 minutes: perhaps milk, a wash or bath, teeth, sleeping bag, a story and the same goodnight words. Any carer can follow the same steps.
- Make the hour before bed quiet, with dim lights and no screens or boisterous games. A faint night light or soft, steady background sound is fine if it helps.
- To encourage self-settling, put your baby down drowsy but awake and stay close. If they become upset, pick them up, calm them and try again.
- To move away from feeding to sleep, shift the feed to the start of the routine and finish with a song or cuddle instead.
- Gradual retreat is a gentle kind of sleep training for babies over 6 months. Sit by the cot until your child sleeps, then move your chair a little further off every few nights; it can take a few weeks.
- Controlled crying, with checks every few minutes, is not for babies under 6 months or a child who is unwell. No family has to sleep train, so use only what you feel comfortable with.
- If falling asleep takes ages, start the routine near the time your child really drops off, then bring it forward by 5 to 15 minutes a week.

## When to ask for help

**Phone a doctor now** if bedtime screaming is sudden and unlike your child, or comes with fever or vomiting. A shrill or unending cry, or 38 °C or more under 3 months, is an emergency. If you fear you might lose your temper, leave them safely in the cot and ring someone straight away.

**Mention it soon** to your paediatrician or midwife if evenings are still a long struggle after several weeks of a steady routine, or if lying down seems to hurt.`,
  sources: [
    {
      title: 'HSE: Helping your child get back to sleep, 6 months and older',
      url: 'https://www2.hse.ie/babies-children/sleep/child-back-to-sleep-0-6-months/child-back-to-sleep-6-months-plus/',
    },
    {
      title: 'HSE: Sleep needs at 6 months to 2 years',
      url: 'https://www2.hse.ie/babies-children/sleep/childs-sleep-needs-6-months-2-years/',
    },
    {
      title: 'NHS: Common sleep problems in children',
      url: 'http://www.nhs.uk/Conditions/pregnancy-and-baby/Pages/sleep-problems-in-children.aspx',
    },
    {
      title: 'Plunket: Sleep and settling',
      url: 'https://www.plunket.org.nz/your-child/facebook-chats/top-tips-from-our-facebook-chats/sleep-and-settling/',
    },
  ],
};
