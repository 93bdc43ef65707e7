export default {
  id: 'caesarean-recovery',
  title: 'Recovering from a caesarean',
  stage: 'mother',
  ageFromDays: 0,
  ageToDays: 365,
  premium: false,
  keywords: [
    'c-section',
    'c section',
    'csection',
    'caesarean',
    'cesarean',
    'after my section',
    'emergency section',
    'recovery time',
    'scar',
    'incision',
    'wound',
    'dressing',
    'staples',
    'clips',
    'numb scar',
    'itchy scar',
    'pulling',
    'tugging',
    'scar massage',
    'silicone strips',
    'overhang',
    'shelf',
    'keloid',
    'shower after c-section',
    'drive after c-section',
    'driving again',
    'lifting toddler',
    'lift the pram',
    'stairs',
    'hoovering',
    'getting out of bed',
    'hurts to cough',
    'hurts to laugh',
    'high waisted knickers',
    'belly binder',
    'VBAC',
    'next birth',
    'Kaiserschnitt',
    'surgery',
    'operation',
    'numb tummy',
    'lift',
    'carry the car seat',
    'pick up my toddler',
    'when can I drive',
    'waistband rubs',
    'pouch over scar',
    'keep the wound clean',
    'bath after caesarean',
    'blood thinning injections',
    'pins and needles',
    'my cut',
    'above the scar',
    'no feeling',
    'ridge',
    'lip over the scar',
    'came out the sunroof',
    'knickers rub',
    'sit up from lying',
    'hold a pillow',
    'nothing heavier than the baby',
    'behind the wheel',
    'insurer',
    'overdone it',
    'housework after surgery',
    'take the dressing off',
    'get the wound wet',
    'rub oil in',
  ],
  body: `## In short

A caesarean is major surgery, and recovery takes about six weeks, sometimes longer. Take your pain relief regularly, walk a little each day and lift nothing heavier than your baby. The wound should look and feel slightly better week by week.

## What is normal

A caesarean wound hurts for the first few weeks, above all when you get up, cough or laugh. Trapped wind is common in the early days, and you will have vaginal bleeding as after any birth.

A caesarean scar can be itchy, numb, red or a little bumpy while it heals. It flattens and fades slowly, which can take two years or more.

Caesarean stitches either dissolve or, like clips, are taken out after about five to seven days. Removal feels odd but should not hurt much.

One caesarean does not always mean another. Ask why yours was needed, and what that means for a vaginal birth next time.

## What helps

- To get out of bed after a caesarean, roll onto your side, drop your legs over the edge and push up with your arms. Press a folded towel to the wound when you cough or sneeze.
- Once the dressing is off, rinse the wound daily in the shower and pat it dry. Loose clothes and high-waisted cotton knickers keep seams off it.
- For six weeks, leave the pram, car seat, shopping and vacuuming to others, and let a toddler climb up beside you for cuddles.
- Drive after a caesarean only when you can do an emergency stop without pain, often at around six weeks. Check with your doctor and your insurer first.
- Short daily walks help to prevent blood clots after the operation, as does finishing any blood-thinning injections that you were given. Add low-impact exercise after your postnatal check, and wait at least three months before running or jumping.
- When the scar has fully closed and healed, gentle massage can soften it and ease tightness.

## When to ask for help

**Call an ambulance** for chest pain, breathlessness, heavy bleeding, a painful or swollen calf, a severe headache, or fever together with tummy pain. **Phone your midwife or doctor now** for any fever, worsening tummy pain, numb or weak legs, trouble passing urine or a headache that is worse upright. Ring too if the wound is red, opening, oozing or smelly.

**Mention it soon** if you still have pain at six weeks, or the way the birth went keeps troubling you.`,
  sources: [
    {
      title: 'Somerset NHS: Caesarean after care',
      url: 'https://www.somersetft.nhs.uk/maternity-new/maternity/after-your-babys-birth/for-you/caesarean-after-care/',
    },
    {
      title: "Tommy's: Recovering at home after a c-section",
      url: 'https://www.tommys.org/pregnancy-information/giving-birth/caesarean-section/recovering-home-after-c-section',
    },
    {
      title: 'University Hospitals Plymouth: After a caesarean section',
      url: 'https://www.plymouthhospitals.nhs.uk/display-pil/pil-post-caesarean-section-c-section--5733',
    },
    {
      title: 'North Bristol NHS Trust: Discharge advice after an epidural or spinal anaesthetic',
      url: 'https://www.nbt.nhs.uk/maternity-services/after-birth/discharge-advice-after-an-epidural-or-spinal-anaesthetic',
    },
  ],
};
