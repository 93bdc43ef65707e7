export default {
  id: 'naps-wake-windows',
  title: 'Naps, tired signs and wake windows',
  stage: 'baby',
  ageFromDays: 28,
  ageToDays: 730,
  premium: true,
  keywords: [
    'nap',
    'naps',
    'napping',
    'daytime sleep',
    'day sleep',
    'wake window',
    'awake time',
    'how long awake',
    'catnap',
    'cat naps',
    'short naps',
    '30 minute naps',
    'only naps half an hour',
    'contact nap',
    'pram nap',
    'stroller nap',
    'fights naps',
    'nap refusal',
    'nap strike',
    'skipped nap',
    "won't nap",
    'drop a nap',
    'two naps to one',
    'nap transition',
    'how many naps',
    'nap schedule',
    'late nap',
    'last nap',
    'cap naps',
    'wake from a nap',
    'long nap',
    'overtired',
    'undertired',
    'sleepy cues',
    'tired signs',
    'yawning',
    'rubbing eyes',
    'lunchtime sleep',
    'afternoon sleep',
    'snooze',
    'siesta',
    'awake between sleeps',
    'stay awake',
    'up between naps',
    'morning nap',
    'afternoon nap',
    'third nap',
    'extend naps',
    'wakes after 40 minutes',
    'sweet spot',
    'tell when he is tired',
    'naps in the cot',
    'naps to two',
    'one long sleep after lunch',
    'refusing the second nap',
    'exactly 30 minutes',
    'power naps',
    'danger nap',
    'nap too close to bedtime',
    'should I wake him from a nap',
    'too much day sleep',
    'miss the window',
    'keep him up',
    'gap before bed',
    'red eyebrows',
    'zones out',
    "won't sleep in the day",
    'only naps moving',
    'link cycles',
    'lunch nap',
    'wake him after two hours',
  ],
  body: `## In short

Babies go from several naps a day in the early months to two by around 9 months, and to one between 12 and 18 months. Your child's tired signs are a better guide to nap time than any table.

## What is normal

- Counting naps, babies of 4 to 11 months usually sleep 12 to 16 hours a day, and one-year-olds 11 to 14 hours. At about 6 months, two or three naps are typical.
- Wake windows are a rule of thumb with little research behind them. Rough figures are 60 to 90 minutes at 2 months, up to two hours at 3 to 4 months, two to three hours at 5 to 6 months, three to four hours near the first birthday, and four to six hours after it.
- Short naps of 30 to 45 minutes are common, because that is about one sleep cycle. If your baby wakes content and nights are manageable, catnaps need no fixing.
- Tired signs in a young baby are staring, yawning, frowning, clenched fists and jerky movements. Older babies rub their eyes and lose interest in toys, and toddlers turn clumsy or cross.

## What helps

- Start winding down at the first tired signs. An overtired child can look full of energy and then fight the nap.
- Use a brief version of bedtime before naps, such as a dim room, the sleeping bag and one song, at roughly the same times each day.
- From about 9 months, try to end the last nap by 3.30 p.m. It is fine to wake your child from a late nap to protect bedtime.
- A child may be ready to drop a nap when they resist it day after day and stay cheerful without it. To go from two naps to one, move the morning nap gradually towards lunchtime.
- After a missed nap, offer quiet time and an earlier night. Cutting daytime sleep on purpose tends to unsettle nights rather than lengthen them.
- Naps in a flat pram, in a sling or in the arms of an awake adult all count as sleep, but on the back on a firm, flat surface is safest. In a sling, keep the face in view and the chin off the chest, and check breathing often.

## When to ask for help

**Phone a doctor now** if your child is suddenly far sleepier than usual, especially with a fever or poor feeding. **Get emergency help** if you cannot wake them properly, or for 38 °C or more under 3 months.

**Mention it soon** to your paediatrician or midwife if your child seems worn out on most days despite chances to rest, wakes from naps as if in pain, or regularly sleeps much more or less than is usual for their age.`,
  sources: [
    {
      title: 'HSE: Sleep needs at 6 months to 2 years',
      url: 'https://www2.hse.ie/babies-children/sleep/childs-sleep-needs-6-months-2-years/',
    },
    {
      title: 'Better Health Channel: Children and naps',
      url: 'https://www.betterhealth.vic.gov.au/health/HealthyLiving/sleep-children-and-naps',
    },
    {
      title: 'HSE: Baby carrier and sling safety',
      url: 'https://www2.hse.ie/babies-children/child-safety/choking-strangulation-suffocation/baby-carriers-sling-safety/',
    },
  ],
};
