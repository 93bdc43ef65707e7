export default {
  id: 'pregnancy-nausea',
  title: 'Nausea and sickness in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -252,
  ageToDays: -126,
  premium: false,
  keywords: [
    'morning sickness',
    'nausea',
    'nauseous',
    'queasy',
    'feel sick',
    'feeling sick',
    'being sick',
    'sick all day',
    'evening sickness',
    'vomiting',
    'throwing up',
    'puking',
    'retching',
    'gagging',
    'dry heaving',
    'food aversion',
    'off my food',
    'no appetite',
    "can't face food",
    'smells',
    'cooking smells',
    'saliva',
    'cravings',
    'ginger',
    'ginger biscuits',
    'crackers',
    'dry toast',
    'sea bands',
    'acupressure',
    'wristbands',
    'anti-sickness tablets',
    'antiemetic',
    'hyperemesis',
    'HG',
    'first trimester',
    'when does sickness stop',
    'no symptoms',
    'empty stomach',
    'turns my stomach',
    'smell makes me heave',
    'gag brushing my teeth',
    'metallic taste',
    'seasick',
    'hungover feeling',
    'can only eat plain food',
    'gone off meat',
    'cyclizine',
    'Xonvea',
    'vitamin B6',
    'ease off',
    'feel rough all day',
    'green all day',
    "can't open the fridge",
    "can't stand the smell",
    'everything tastes wrong',
    'living on crackers',
    'head in the toilet',
    'bringing up breakfast',
    'settle my stomach',
    'churning',
    'like being on a boat',
    'carsick feeling',
    'thought of food',
    'worse when hungry',
    'mouth keeps watering',
    'water tastes awful',
    'when will I feel human',
    'perfume',
    'aftershave',
    'sets me off',
    'permanent hangover',
  ],
  body: `## In short

Feeling or being sick is very common in early pregnancy, at any hour of the day, and usually clears by 16 to 20 weeks. Small plain snacks, sips of fluid and rest take the edge off. If they are not enough, a doctor can prescribe anti-sickness medicine that suits pregnancy.

## What is normal

Pregnancy sickness typically starts at 6 or 7 weeks, is at its worst around 9 or 10 weeks and eases after the first trimester. About 1 woman in 10 still has it after 20 weeks.

Ordinary morning sickness is miserable, but it does not put your baby at greater risk. It tends to be stronger with twins, or if you are prone to travel sickness or migraine.

Having no nausea at all is normal too, because symptoms vary widely from one pregnancy to the next.

Smells can become overpowering in pregnancy, favourite foods may turn your stomach, and some women crave one food or make far more saliva.

Severe pregnancy sickness, called hyperemesis gravidarum, can leave you dehydrated and losing weight. It needs treatment, sometimes in hospital, and is not something to put up with.

## What helps

- Keep dry toast, crackers or a plain biscuit by the bed and eat a little before you get up.
- An empty stomach makes nausea worse, so try six small meals in place of three. Bread, rice, potatoes and pasta often stay down better than fatty or very sweet food.
- When you feel too sick to eat, concentrate on drinking, with small sips all through the day.
- Tiredness feeds nausea, so lie down when you can, and hand over the cooking or the bins if the smell sets you off.
- Ginger tea, ginger biscuits and acupressure wristbands ease sickness for some women, though the evidence is thin. Ask a pharmacist before taking ginger as a supplement.

## When to ask for help

**Call an ambulance** for sudden, intense tummy pain with dizziness or fainting. **Phone your midwife or doctor now** if you have kept no food or drink down for 24 hours, have very dark urine or none for 8 hours, feel faint, vomit blood, are losing weight, or have bleeding, a fever, or pain in your tummy or shoulder tip. Later in pregnancy, also phone for vomiting with a headache or blurred sight.

**Mention it soon** if nausea is getting in the way of work, sleep or ordinary life.`,
  sources: [
    {
      title: 'NHS: Vomiting and morning sickness',
      url: 'https://www.nhs.uk/conditions/pregnancy-and-baby/morning-sickness-nausea/?tabname=getting-pregnant',
    },
    {
      title: 'HSE: Morning sickness',
      url: 'https://www2.hse.ie/conditions/child-health/morning-sickness-nausea-and-vomiting/morning-sickness-nausea-and-vomiting.html',
    },
    {
      title: 'HSE: When to get medical advice for morning sickness',
      url: 'https://www2.hse.ie/conditions/morning-sickness/when-get-medical-advice/',
    },
    {
      title: 'Health for Under 5s: Ectopic pregnancy',
      url: 'https://healthforunder5s.co.uk/sections/pregnancy/ectopic-pregnancy',
    },
  ],
};
