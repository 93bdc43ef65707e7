export default {
  id: 'tummy-time-head-shape',
  title: 'Tummy time and head shape',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 240,
  premium: false,
  keywords: [
    'tummy time',
    'hates tummy time',
    'cries on tummy',
    'on her front',
    'on his belly',
    'prone',
    'face plants',
    'how much tummy time',
    'lift head',
    'head control',
    'hold head up',
    'neck strength',
    'wobbly head',
    'flat head',
    'flat spot',
    'flat on one side',
    'back of head flat',
    'head shape',
    'wonky head',
    'lopsided',
    'misshapen',
    'cone head',
    'plagiocephaly',
    'brachycephaly',
    'torticollis',
    'always looks one way',
    'prefers one side',
    'head tilt',
    'tight neck',
    'helmet',
    'head shaping pillow',
    'physio',
    'play mat',
    'rolled towel',
    'soft spot',
    'fontanelle',
    'head',
    'skull',
    'neck',
    'put on her tummy',
    'lie on my chest',
    'flattening',
    'uneven head',
    'pointy head',
    'round out',
    'turns head to the right',
    'turns head to the left',
    'favourite side',
    'bald patch',
    'push up on arms',
    'on his front',
    'face down on the mat',
    'lasts a minute',
    'minutes a day',
    'on my chest count',
    'just lies there face down',
    'hates the floor',
    'lift it up',
    'squashed on one side',
    'from above',
    'parallelogram',
    'egg shaped',
    'even out',
    'only looks left',
    'faces the same way',
    'one ear further forward',
    'special pillow',
  ],
  body: `## In short

Tummy time is play on the front while your baby is awake and you are watching. It builds the muscles for rolling, sitting and crawling, and takes pressure off the back of the head. Start with a minute or two in the first weeks and work up to at least 30 minutes spread over the day.

## What is normal

- Many babies protest at tummy time at first, because lifting the head is hard work. It gets easier with short, frequent practice.
- By about 3 months most babies can prop on their forearms and lift their head, and by 6 months they push up on straight arms.
- A head that was moulded into a cone during birth rounds out within the first few weeks.
- A flat patch at the back or side of the head affects up to four babies in ten. It does not press on the brain, and usually improves as your baby sits and moves more.

## What helps

- If your baby hates tummy time on the floor, lie back and rest them on your chest, or lay them across your lap. Choose a wakeful moment that is not straight after a feed.
- A small rolled towel under the chest, with the arms forward, makes lifting the head easier. Get down face to face, or set a toy or mirror in front.
- If your baby always looks to one side, put toys, light and your own face on the other. Swap arms for feeding and carrying, and alternate which end of the cot their head lies at.
- To help a flat spot, cut down time in car seats and bouncers, and carry your baby upright or in a sling more.
- Keep putting your baby to sleep on their back even with a flat head, and do not use a head-shaping pillow.
- Helmets are costly, can cause sores and have not been shown to do better than natural growth for ordinary flattening.

## When to ask for help

**Get emergency help** if the soft spot bulges or your baby suddenly goes floppy, and **phone a doctor now** if it is sunken, or after any injury to your baby's head.

**Mention it soon** to your midwife or paediatrician if your baby cannot turn the head both ways, holds it tilted, has little head control at 4 months, or has a head shape that is becoming more uneven. Physiotherapy can help a tight neck.`,
  sources: [
    {
      title: "Scottish Government: Protect your baby's natural head shape",
      url: 'https://www.gov.scot/publications/protect-babys-natural-headshape-tummy-time-play-back-sleep/',
    },
    {
      title: 'Oxford Health NHS: Gross motor skills in babies and toddlers',
      url: 'https://www.oxfordhealth.nhs.uk/cit/resources/gross-motor-skills-babies-and-toddlers/',
    },
    {
      title: 'Academy of Medical Royal Colleges: Helmet therapy',
      url: 'https://www.aomrc.org.uk/ebi/clinicians/helmet-therapy-for-treatment-of-positional-plagiocephaly-brachycephaly-in-children/',
    },
    {
      title: 'NHS Greater Glasgow and Clyde: Common areas of concern',
      url: 'https://nhsggc.org.uk/kids/healthcare-professionals/paediatric-physiotherapy/early-years/common-areas-of-concern',
    },
  ],
};
