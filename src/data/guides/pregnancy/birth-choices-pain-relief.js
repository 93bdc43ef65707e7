export default {
  id: 'birth-choices-pain-relief',
  title: 'Birth choices and pain relief',
  stage: 'pregnancy',
  ageFromDays: -168,
  ageToDays: 0,
  premium: false,
  keywords: [
    'birth plan',
    'birth preferences',
    'where to give birth',
    'home birth',
    'birth centre',
    'birth center',
    'midwife-led unit',
    'choose a hospital',
    'labour ward',
    'water birth',
    'birthing pool',
    'natural birth',
    'unmedicated',
    'hypnobirthing',
    'breathing techniques',
    'birth positions',
    'birth ball',
    'pain relief',
    'labor pain',
    'how much does it hurt',
    'epidural',
    'PDA',
    'gas and air',
    'Entonox',
    'laughing gas',
    'nitrous oxide',
    'pethidine',
    'diamorphine',
    'remifentanil',
    'TENS machine',
    'doula',
    'birth partner',
    'antenatal class',
    'forceps',
    'ventouse',
    'perineal massage',
    'avoid tearing',
    'delayed cord clamping',
    'have the baby at home',
    'midwife unit',
    'home or hospital',
    'cope with the pain',
    'without drugs',
    'pain options',
    'injection in the back',
    'morphine',
    'opioids',
    'who can be in the room',
    'labour in water',
    'upright',
    'episiotomy',
    'skin to skin',
    'cut the cord',
    'deliver the placenta',
    'birth wishes',
    'needle in the back',
    'move around in labour',
    'numb legs',
    'pushing position',
    'on all fours',
    'not on my back',
    'low pain threshold',
    'take the edge off',
    'pool',
    'tub',
    'drugs',
    'woozy',
    'too late for an epidural',
    'change my mind',
    'consultant led',
    'doctors nearby',
    'living room',
    'what to put in my plan',
    'my mum at the birth',
    'sticky pads',
    'comb',
  ],
  body: `## In short

Depending on your health and where you live, you may give birth in hospital, in a midwife-led unit or at home. Pain relief ranges from movement and warm water to an epidural, which is the most effective and is given only in hospital. You can change your mind at any point, including in labour.

## What is normal

For a low-risk pregnancy, birth at home or in a midwife-led unit means less chance of forceps or ventouse. With a medical condition or complication, hospital is safest because specialists are close by.

A planned home birth carries a slightly higher risk for a first baby, and in an English study 45% of first-time mothers transferred to hospital, against 12% of those who had given birth before.

An epidural is placed in your lower back by an anaesthetist, and can take about 40 minutes to set up and start working. You will have a drip, and your baby's heartbeat will be monitored throughout.

An epidural can lower your blood pressure, make your legs heavy and lengthen the pushing stage, and it may make forceps or ventouse more likely. About 1 woman in 100 gets a severe headache afterwards, nerve damage is rare, and it does not cause long-term backache.

Gas and air works within seconds and wears off just as quickly. It dulls the pain without removing it, and may make you light-headed or sick.

Opioid injections such as pethidine ease labour pain for two to four hours. They can make you drowsy, and some reaches your baby, which may slow their first breaths and make the first feeds harder.

## What helps

- Staying upright, swaying, leaning forward and breathing slowly all make contractions easier to manage, as does a birth partner you trust.
- A bath or birthing pool soothes labour pain and reduces the need for drugs. A TENS machine is most useful early on, and must come off before you get into water.
- Keep a birth plan to one page: who will be with you, the pain relief you would like, and what matters to you if a caesarean is needed.
- Visit your birth place and ask which kinds of pain relief it offers, and how long any transfer would take.
- Massaging the perineum from about 34 weeks slightly lowers the chance of a deeper tear with a first baby. Leave it out if you have a vaginal infection or your waters may have broken.

## When to ask for help

**Phone your maternity unit now**, whatever you have planned, for bleeding, broken waters, reduced movements or contractions before 37 weeks, or if the pain is more than you can manage at home.

**Mention it soon** to your midwife or doctor if you would like a home birth, had a difficult birth before, or have a back or clotting problem that could affect an epidural.`,
  sources: [
    {
      title: 'NHS: Where to give birth',
      url: 'https://www.nhs.uk/conditions/pregnancy-and-baby/where-can-i-give-birth/',
    },
    {
      title: 'NCT: Choosing where to give birth',
      url: 'https://www.nct.org.uk/labour-birth/getting-ready-for-birth/birth-options-choosing-where-give-birth',
    },
    {
      title: 'NHS Kent and Medway: Pain relief',
      url: 'https://www.kentandmedwaylms.nhs.uk/my-birth/coping-labour/pain-relief',
    },
    {
      title: "Obstetric Anaesthetists' Association: Epidural advice and information",
      url: 'https://labourpains.org/during-labour/epidural-advice-and-information',
    },
  ],
};
