export default {
  id: 'overdue-induction',
  title: 'Going past the due date and induction',
  stage: 'pregnancy',
  ageFromDays: -28,
  ageToDays: 0,
  premium: false,
  keywords: [
    'overdue',
    'past due date',
    'past my due date',
    'late baby',
    'still pregnant',
    'no sign of baby',
    '40 weeks',
    '41 weeks',
    '42 weeks',
    'post term',
    'post dates',
    'induction',
    'induced',
    'induce labour',
    'induce labor',
    'membrane sweep',
    'stretch and sweep',
    'stripping membranes',
    'pessary',
    'prostaglandin',
    'gel',
    'balloon catheter',
    'hormone drip',
    'oxytocin',
    'Pitocin',
    'Syntocinon',
    'break my waters',
    'bring on labour',
    'get things moving',
    'start labour naturally',
    'raspberry leaf tea',
    'curry',
    'pineapple',
    'eating dates',
    'castor oil',
    'acupuncture',
    'nipple stimulation',
    'decline induction',
    'fed up waiting',
    'sweep',
    'due date came and went',
    'due today',
    'days over',
    'days late',
    'week over',
    'how long will they let me go',
    'evict',
    'kick start labour',
    'hurry things along',
    'start me off',
    'wait for labour',
    'Propess',
    'Foley',
    'Bishop score',
    'clary sage',
    'extra monitoring',
    'nothing happening',
    'still no baby',
    'still waiting',
    'still in there',
    'get her out',
    'not budging',
    '40+5',
    'booked in to be induced',
    'want to book me in',
    'can I say no',
    'rather wait',
    'bouncing on the ball',
    'spicy food',
    "old wives' tales",
    'kerb walking',
    'drip',
    'more painful induced',
    'encourage him out',
  ],
  body: `## In short

A due date is an estimate, and labour normally starts anywhere between 37 and 42 weeks. Induction is commonly offered from around 41 weeks, because the small risk of stillbirth rises after that. The choice is yours, and if you prefer to wait you should be offered extra monitoring.

## What is normal

Only about 1 baby in 20 arrives on the due date. Going over is more likely with a first baby, and most labours still begin by themselves before 42 weeks.

A membrane sweep is an internal examination in which a midwife or doctor circles a finger inside the cervix to encourage labour. It can be uncomfortable and cause slight spotting, and it makes an induction less likely to be needed.

Induction usually starts by softening the cervix with a hormone medicine or a small balloon. Your waters may then be broken, and a hormone drip is added if contractions need help. Induced contractions may be more painful, and a home birth or birth centre may no longer be an option.

An induction can take several days from start to birth, especially with a first baby. If it does not work, you can discuss resting and trying again, or a caesarean.

Induction may be advised earlier if your waters have broken without labour, you have diabetes or high blood pressure, or there is concern about your baby's growth.

## What helps

- Before agreeing to an induction, ask about the benefits and risks for you, the alternatives, and what would happen if you waited a few days.
- Curry, pineapple, raspberry leaf tea, acupuncture and sex have not been shown to start labour. Do not take castor oil or herbal remedies without talking to your midwife.
- For an induction, bring your hospital bag with snacks and something to pass the time. Ask which pain relief you can have and whether your partner may stay overnight.
- While you are overdue, go to every check, plan one small pleasant thing each day, and tell relatives that you will call when there is news.

## When to ask for help

**Phone your maternity unit now** if your baby's movements lessen or change, your waters break, or you have fresh bleeding, constant tummy pain, a severe headache or disturbed sight. During an induction at home, also phone once contractions are regular or painful, or if you feel unwell, cannot pass urine, or the pessary or balloon falls out.

**Mention it soon** to your midwife or doctor if your due date has passed with no further check booked, or you have doubts about the plan.`,
  sources: [
    {
      title: 'Sussex Local Maternity and Neonatal System: Inducing labour',
      url: 'https://sussexlmns.org/labour-and-birth/inducing-labour/',
    },
    {
      title: 'NCT: What happens if my baby is late?',
      url: 'https://www.nct.org.uk/labour-birth/getting-ready-for-birth/overdue-baby-what-happens-if-my-baby-late',
    },
    {
      title: 'Somerset NHS: When pregnancy goes beyond your due date',
      url: 'https://somersetft.nhs.uk/maternity-new/maternity/labour-and-birth/assisted-birth/when-pregnancy-goes-beyond-your-due-date',
    },
    {
      title: 'NHS Lothian: Can I be at home during induction?',
      url: 'https://services.nhslothian.scot/maternity/all-about-birth/induction-of-labour/can-i-be-at-home-during-induction',
    },
  ],
};
