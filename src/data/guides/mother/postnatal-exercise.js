export default {
  id: 'postnatal-exercise',
  title: 'Tummy muscles and returning to exercise',
  stage: 'mother',
  ageFromDays: 14,
  ageToDays: 730,
  premium: true,
  keywords: [
    'exercise after birth',
    'postpartum workout',
    'work out again',
    'get fit',
    'back in shape',
    'back to the gym',
    'start running again',
    'jogging',
    'couch to 5k',
    'swimming after birth',
    'cycling',
    'yoga',
    'pilates',
    'HIIT',
    'CrossFit',
    'lifting weights',
    'squats',
    'sport',
    'buggy fitness',
    'postnatal class',
    'Rückbildung',
    'diastasis recti',
    'ab separation',
    'split abs',
    'tummy gap',
    'finger gap',
    'stomach muscles',
    'abdominal muscles',
    'abs',
    'core',
    'doming',
    'coning',
    'ridge down my belly',
    'sit-ups',
    'crunches',
    'planks',
    'mummy tummy',
    'mom pooch',
    'weak back',
    'exercise',
    'run',
    'gym',
    'workout',
    'training',
    'swim',
    'gap down the middle',
    'two fingers',
    'separated muscles',
    'tummy bulges when I sit up',
    'tone up',
    'strengthen',
    'spin class',
    'high impact',
    'long walks',
    'get back to',
    'get moving again',
    'ease back in',
    'after the six week check',
    'cleared',
    'trainers',
    'how far can I walk',
    'walk with the pram',
    'run with the buggy',
    'back in the pool',
    'lift again',
    'pokes up in the middle',
    'tent shape',
    'close the gap',
    'no core strength',
    'safe moves',
    'home workout',
    'sports bra',
    'exercise and milk',
  ],
  body: `## In short

Walking, pelvic floor exercises and gentle stretches can start as soon as you feel up to them. Add low-impact exercise after your postnatal check at six to eight weeks, and leave running and jumping until at least three months. After a caesarean or a complicated birth, expect each step to come a little later.

## What is normal

The two long tummy muscles move apart in most pregnancies to make room for the womb, which is called diastasis recti. The gap has usually narrowed by about eight weeks after the birth, though for some women it takes longer.

To check for separated tummy muscles, lie on your back with your knees bent, lift your shoulders slightly and feel above and below your navel. Note how many fingers fit in the gap, and whether it shrinks over the weeks.

Your back and core will be weaker than before pregnancy and your joints less firm, however fit you were. Regaining your old strength can take up to a year.

## What helps

- In the first six weeks, begin with about ten minutes of walking a day and lengthen it slowly.
- Wake up your deep tummy muscles by breathing out and gently drawing in your lower belly along with your pelvic floor. Pelvic tilts and knee rolls are good next steps.
- Leave sit-ups, crunches and planks for at least three months, and ease off any move that makes your tummy bulge along the middle.
- From six to twelve weeks, try brisk pram walks, an exercise bike, squats or a postnatal Pilates class. Swim only once bleeding has stopped and any wound has healed.
- When you return to running, the gym or weights, build up over several weeks. Leaking, pelvic heaviness or pain tells you to drop back a stage.
- If you are breastfeeding, exercise is more comfortable just after a feed and in a supportive bra.

## When to ask for help

**Stop and call an ambulance** if you get chest pain, unusual breathlessness, a sudden heavy bleed, or one painful, swollen or red calf. **Phone your doctor or midwife now** about severe tummy pain or a wound that opens.

**Mention it soon** if the muscle gap is still obvious at eight weeks, or exercise brings on backache, leaking or a dragging feeling. A physiotherapist can give you a programme of your own.`,
  sources: [
    {
      title: 'NCT: Postnatal exercise',
      url: 'https://www.nct.org.uk/life-parent/your-body-after-birth/postnatal-exercise-how-soon-can-i-start-again-after-baby',
    },
    {
      title: 'Bromley 0 to 19: Your post-pregnancy body',
      url: 'https://bromley0to19.co.uk/0-4-years/health-and-care/your-post-pregnancy-body/physical-problems-after-pregancy',
    },
    {
      title: 'NHS London: Gradual return to running',
      url: 'https://myhealth.london.nhs.uk/maternity/video-companion-guide-gradual-return-to-running',
    },
    {
      title: 'POGP: Exercise in the childbearing years',
      url: 'https://thepogp.co.uk/patient_information/womens_health/advice_guidance_for_exercise_in_the_childbearing_years.aspx',
    },
  ],
};
