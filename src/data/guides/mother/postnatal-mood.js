export default {
  id: 'postnatal-mood',
  title: 'Baby blues, low mood and worry',
  stage: 'mother',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'baby blues',
    'postnatal depression',
    'postpartum depression',
    'PND',
    'PPD',
    'postpartum anxiety',
    'I keep crying',
    "I can't stop crying",
    'weepy',
    'teary',
    'tearful',
    'sad',
    'feel low',
    'feeling down',
    'flat',
    'numb',
    'empty',
    'not myself',
    'no joy',
    'not enjoying',
    'guilty',
    'bad mum',
    'bad mom',
    'failing',
    'not bonding',
    'no rush of love',
    "don't feel connected",
    'anxious',
    'on edge',
    'panic attacks',
    'constant worry',
    'keep checking',
    'intrusive thoughts',
    'scary thoughts',
    'OCD',
    'rage',
    'angry',
    'irritable',
    'birth trauma',
    'flashbacks',
    'dad depressed',
    'counselling',
    'therapy',
    'mental health',
    'hormones',
    'mood',
    'mood swings',
    'emotional',
    'depressed',
    'burst into tears',
    'cry over nothing',
    'cried at an advert',
    'overwhelmed',
    'feel nothing',
    "don't love my baby",
    'bond',
    'miss my old life',
    'regret',
    'useless',
    'not good enough',
    "can't switch off",
    'racing mind',
    'something bad will happen',
    'imagine dropping him',
    'replaying the birth',
    'snapping',
    'miserable',
    'feel like myself',
    'what ifs',
    'doom',
    'fog',
    'going through the motions',
    'should be happy',
    'feel like a babysitter',
    "someone else's baby",
    'deserves better',
    'everyone else copes',
    'rubbish mum',
    'day three tears',
    'well up',
    'dread the evening',
    'dread the day',
    'check she is breathing',
    "can't sleep when he sleeps",
    'horrible images',
    'scared to leave the house',
    'lost who I am',
    "can't stop thinking about the birth",
    'more than the blues',
    'partner seems low',
    'feel flat',
    'nothing to look forward to',
  ],
  body: `## In short

Feeling tearful and up and down in the first week is so common that it is called the baby blues, and it passes within two weeks. Low mood or worry that lasts longer, or starts later, may be postnatal depression or anxiety. Neither is your fault, and with support most people recover fully.

## What is normal

The baby blues affect up to 8 in 10 mothers, usually from the third or fourth day as hormones shift. You may cry for no clear reason, or feel touchy and anxious for a few days.

Postnatal depression affects more than 1 mother in 10 and can begin at any time in the first year. Signs include lasting sadness, enjoying nothing, guilt, withdrawing from people and being unable to sleep when you have the chance.

Fathers and partners can become depressed after a birth too, and the same help is open to them.

Not every parent feels an instant bond with their newborn. Love often grows through ordinary days of feeding, holding and getting to know each other.

Many new parents have sudden unwanted thoughts or images of harm coming to the baby. Having them does not make you a bad parent, and if they keep returning or drive you to check constantly, treatment helps.

## What helps

- Tell someone how you are really doing, today if you can. "I have not felt like myself since the birth" is enough to start the conversation with a midwife or doctor.
- Lack of sleep drags mood down, so ask someone to take the baby while you get one longer stretch. Regular meals and a short walk outside help as well.
- Talking therapy works for postnatal depression and anxiety, and there are antidepressants that can be taken while breastfeeding.
- If the birth was frightening and comes back as flashbacks or nightmares, ask to talk it through and to be referred for trauma support.

## When to ask for help

**Phone a crisis line or an ambulance now** if you have thoughts of harming yourself or your baby, or feel suddenly cut off from them. Confusion, racing energy, strange beliefs, or hearing or seeing things can be postpartum psychosis, which needs emergency care; someone close may need to make the call.

**Mention it soon** to your midwife or doctor if low mood or worry lasts beyond two weeks, and earlier if you are struggling to cope.`,
  sources: [
    {
      title: 'Buckinghamshire Family Information Service: Postnatal depression',
      url: 'https://familyinfo.buckinghamshire.gov.uk/advice-and-support/health-pregnancy-and-early-years/postnatal-depression/',
    },
    {
      title: 'NHS Healthier Together: Maternal obsessive compulsive disorder',
      url: 'https://www.what0-18.nhs.uk/popular-topics/mental-health/maternal-mental-health/maternal-obsessive-compulsive-disorder-ocd',
    },
    {
      title: "Tommy's: Getting help and support with mental health",
      url: 'https://www.tommys.org/pregnancy-information/im-pregnant/mental-wellbeing/getting-help-and-support-mental-health',
    },
    {
      title: 'Action on Postpartum Psychosis: What is postpartum psychosis?',
      url: 'https://www.app-network.org/postpartum-psychosis/',
    },
  ],
};
