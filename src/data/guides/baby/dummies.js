export default {
  id: 'dummies',
  title: 'Dummies and thumb sucking',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: true,
  keywords: [
    'dummy',
    'pacifier',
    'paci',
    'binky',
    'soother',
    'dodie',
    'schnuller',
    'nuggi',
    'thumb',
    'thumb sucking',
    'sucks fingers',
    'finger sucking',
    'comfort sucking',
    'need to suck',
    'nipple confusion',
    'introduce a dummy',
    "won't take a dummy",
    'spits dummy out',
    'dummy falls out',
    'dummy run',
    'replace the pacifier',
    'get rid of dummy',
    'ditch the dummy',
    'pacifier weaning',
    'dummy fairy',
    'addicted to dummy',
    'orthodontic',
    'cherry teat',
    'latex',
    'silicone',
    'dummy clip',
    'pacifier chain',
    'clean dummy',
    'sterilise dummy',
    'dropped dummy',
    'crooked teeth',
    'buck teeth',
    'open bite',
    'overbite',
    'lisp',
    'put the dummy back in',
    'take the dummy away',
    'give up the dummy',
    'dummy and teeth',
    'dummy and speech',
    'dummy while breastfeeding',
    'dummy size',
    'sleep with a dummy',
    'MAM',
    'Bibs',
    'found her thumb',
    'fingers in mouth to sleep',
    'plug',
    'pop it back in',
    'loses it at night',
    'wean off the dummy',
    'only for sleep',
    'bad to give a dummy',
    'which shape',
    'wants to suck all the time',
    'thumb or dummy',
    'sore thumb',
    'how often to replace',
  ],
  body: `## In short

A dummy is optional: it calms many babies, and using one for sleep may lower the risk of cot death. If you breastfeed, wait until feeding is going well, usually at about 4 weeks. Phasing it out between 6 and 12 months protects teeth and speech.

## What is normal

- Babies have a strong urge to suck for comfort, whether on a dummy, a thumb or their fingers.
- Some babies refuse every dummy. They do not need one, so there is no reason to insist.
- Frequent dummy use or thumb sucking beyond the first birthday can push the front teeth apart into an open bite, and can affect speech sounds.
- A thumb is always there and cannot be lost at night, but a dummy is easier to limit and to give up later.

## What helps

- If you use a dummy for sleep, offer it at every nap and bedtime in the early months. There is no need to put it back when it falls out of a sleeping baby's mouth.
- If an older baby wakes you for a lost dummy, leave a few in the cot and guide their hand to one, so that they learn to replace it themselves.
- Choose an orthodontic dummy in the size for your child's age. Clean and sterilise it as the maker directs, tug the teat before each use, and throw it away at the first hole, tear or bite mark.
- Carry a clean spare rather than sucking a dropped dummy yourself, which passes germs to your baby.
- Never dip a dummy in anything sweet or put it on a cord, clip or chain, which can strangle or choke a baby.
- From about 6 months, keep the dummy for sleep only, and take it out whenever your child is babbling or talking.
- To give up the dummy, pick a settled week, drop it for daytime, then naps, then nights, and offer extra comfort. Agree the plan with everyone who looks after your child.
- For thumb sucking, skip the scolding. Notice when it happens, such as when your toddler is tired or bored, and offer a cuddle or something to do with both hands.

## When to ask for help

**Call an ambulance** if a piece of dummy has come off and your child is choking, and **phone a doctor now** if one may have been swallowed.

**Mention it soon** to your midwife if your newborn feeds less often or gains weight slowly after starting a dummy. Ask your dentist or paediatrician to take a look if the front teeth no longer meet or you are concerned about speech.`,
  sources: [
    {
      title: 'The Lullaby Trust: Dummies and SIDS',
      url: 'https://www.lullabytrust.org.uk/safer-sleep-advice/product-information/dummies-and-sids/',
    },
    {
      title: 'HSE: Reducing the risk of cot death',
      url: 'https://www2.hse.ie/conditions/cot-death/reduce-risk/',
    },
    {
      title: 'Nottinghamshire Healthcare NHS: Limit the use of dummies',
      url: 'https://www.nottinghamshirehealthcare.nhs.uk/lfl-dummies',
    },
    {
      title: 'South Yorkshire Healthier Together (NHS): Dummies and thumb sucking',
      url: 'https://sybhealthiertogether.nhs.uk/parentscarers/keeping-your-child-safe-and-healthy/general-wellbeing/oral-health/oral-health-babies/dummies-and-thumb-sucking',
    },
  ],
};
