export default {
  id: 'pregnancy-feelings',
  title: 'Feelings and worries in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -280,
  ageToDays: 0,
  premium: false,
  keywords: [
    'mood swings',
    'emotional',
    'hormonal',
    'weepy',
    'tearful',
    'cry at everything',
    'irritable',
    'snappy',
    'anxious',
    'anxiety',
    'nervous',
    'scared',
    'terrified',
    'panic',
    'stress',
    'stressed',
    'overwhelmed',
    'overthinking',
    "can't stop worrying",
    'fear of birth',
    'scared of giving birth',
    'tokophobia',
    'fear of miscarriage',
    'pregnancy after loss',
    'scan anxiety',
    'not excited',
    'mixed feelings',
    'not ready',
    'bond with bump',
    "don't feel connected",
    'good mum',
    'bad mother',
    'hate being pregnant',
    'body image',
    'antenatal depression',
    'prenatal depression',
    'feeling down',
    'therapy',
    'unplanned pregnancy',
    'crying',
    'snapping at my partner',
    'moody',
    'sad',
    'guilty',
    'lonely',
    'worry something will go wrong',
    'freaking out',
    "what if I can't cope",
    "won't love the baby",
    'regret',
    'doubts',
    'disappointed',
    'not enjoying pregnancy',
    'feel huge',
    'feel low',
    'googling',
    'terrible parent',
    'mental health',
    'rubbish mum',
    'be any good at this',
    'dreading it',
    'mind racing',
    'should be happy',
    'everyone else is excited',
    'feel nothing',
    "doesn't feel real",
    'previous miscarriage',
    'lost a baby before',
    "can't let myself hope",
    'waiting for bad news',
    "can't relax",
    'cry at adverts',
    'bite his head off',
    'up and down',
    'made a mistake',
    'life is over',
    'losing myself',
    'hate how I look',
    'thought of the birth',
    'cold feet',
    "wasn't planned",
    'all over the place',
  ],
  body: `## In short

Mood swings, doubts and spells of worry are an ordinary part of pregnancy, even a much-wanted one. When low or anxious feelings fill most days for two weeks, or get in the way of life, tell your midwife or doctor. Up to 1 woman in 5 has a mental health problem around this time, and treatment works.

## What is normal

Crying easily or feeling irritable in pregnancy has plenty of causes: hormones, sickness, poor sleep and a very big change ahead.

Not everyone feels excited or bonded with their bump straight away. Mixed feelings, or wondering whether you will be a good parent, are common and nothing to feel guilty about.

Most women feel nervous about giving birth. For a few the fear is so strong that it takes over, which is called tokophobia, and maternity teams can offer help with it.

Worry about the baby can be especially strong after a miscarriage or a difficult birth, and old memories may come back.

A changing body can be hard to get used to, particularly if you have ever had an eating disorder.

## What helps

- Say how you really feel to one person you trust. Money, housing and the relationship itself often weigh on a partner too, so it helps to compare worries.
- When anxiety surges, slow your breathing, and give yourself a few quiet minutes before deciding anything.
- A daily walk, regular meals and a little time for something you enjoy all steady your mood. Alcohol and cigarettes tend to make it worse.
- If the birth frightens you, bring it up early and name the part that you fear most. An antenatal class gives you facts, and company from people at the same stage.
- Step back from feeds and forums that leave you comparing your pregnancy with other people's.
- Talking therapy helps with depression and anxiety in pregnancy, and some medicines are suitable too. If you already take an antidepressant, speak to your doctor before changing anything.

## When to ask for help

**Phone a crisis line, your maternity unit or an ambulance now** if you think of harming yourself or your baby, feel out of touch with reality, or are not safe at home.

**Mention it soon** to your midwife or doctor if you have panic attacks, have lost interest in things, cannot shake upsetting thoughts, or have had a mental illness before. They are there to support you, and will not judge.`,
  sources: [
    {
      title: "Tommy's: Getting help and support with mental health",
      url: 'https://www.tommys.org/pregnancy-information/im-pregnant/mental-wellbeing/getting-help-and-support-mental-health',
    },
    {
      title: "Tommy's: How stressed or anxious should I be before I get help?",
      url: 'https://www.tommys.org/pregnancy-information/im-pregnant/mental-wellbeing/how-stressed-or-anxious-should-i-be-i-get-help',
    },
    {
      title: 'MAMA Academy: Mental health in pregnancy',
      url: 'https://www.mamaacademy.org.uk/pregnancy-birth/pregnancy-conditions/mental-health-in-pregnancy/',
    },
    {
      title: 'Maternity Matters Dorset: Mental health',
      url: 'https://maternitymattersdorset.nhs.uk/pregnant/yourself/mental-health/',
    },
  ],
};
