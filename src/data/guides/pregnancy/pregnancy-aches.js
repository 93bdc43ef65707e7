export default {
  id: 'pregnancy-aches',
  title: 'Back, pelvic and leg aches in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -210,
  ageToDays: 0,
  premium: true,
  keywords: [
    'back pain',
    'backache',
    'sore back',
    'lower back',
    'pelvic pain',
    'pelvic girdle pain',
    'PGP',
    'SPD',
    'symphysis',
    'pubic bone',
    'groin',
    'hip pain',
    'sore hips',
    'sciatica',
    'buttock',
    'tailbone',
    'hurts to walk',
    'turning over in bed',
    'clicking pelvis',
    'round ligament',
    'leg cramps',
    'calf cramp',
    'charley horse',
    'swollen ankles',
    'swollen feet',
    'puffy feet',
    'oedema',
    'edema',
    'water retention',
    'varicose veins',
    'heavy legs',
    'carpal tunnel',
    'tingling fingers',
    'numb hands',
    'support belt',
    'belly band',
    'physio',
    'massage',
    'hot water bottle',
    'my back is killing me',
    'pelvis',
    'shooting pain down my leg',
    'cramp at night',
    'twinge when I sneeze',
    'stretching pain',
    'pulling at the side of my bump',
    'sore ribs',
    'crotch',
    'waddling',
    'climbing stairs hurts',
    "shoes don't fit",
    'rings are tight',
    'cankles',
    'pins and needles',
    'wrists',
    'veins',
    'chiropractor',
    'osteopath',
    'my hips',
    'my ankles',
    'my calves',
    'my hands go numb',
    'dead hands',
    'feet like balloons',
    'sausage fingers',
    'kicked between the legs',
    'getting out of the car hurts',
    'putting on trousers',
    'grinding at the front',
    'sharp pull when I stand up',
    'seizes up',
    'pain in one bum cheek',
    'can barely walk',
    'stiff',
    'coccyx',
    'lightning crotch',
    'end of the day ache',
  ],
  body: `## In short

Backache, pelvic pain, night cramps and puffy ankles are common as your bump grows and your posture changes. Gentle movement, frequent changes of position and well-placed pillows ease most of them. Pain that limits walking or sleep can be treated, and physiotherapy works best when started early.

## What is normal

Backache in pregnancy comes from extra weight and a shifting centre of gravity. It is often worse by evening and may spread to the buttock or thigh, much like sciatica.

About 1 pregnant woman in 5 has pelvic girdle pain, felt over the pubic bone, hips or lower back when walking, climbing stairs or turning in bed. It usually settles after the birth and does not rule out a vaginal birth.

Ankles, feet and fingers often swell gradually over the day, more so in hot weather or after standing. This ordinary swelling affects both sides and eases overnight.

Tingling or numb fingers in late pregnancy are often due to fluid pressing on a nerve in the wrist (carpal tunnel). A wrist splint can help, and it generally fades in the months after birth.

From the second trimester, a sudden movement can pull on the round ligaments that hold the womb and give a brief twinge low in the bump. It should pass within minutes of resting; tummy pain that is strong or stays needs a call to your maternity unit.

## What helps

- For a sore back, keep moving within your comfort, use gentle warmth, bend your knees to pick things up and leave heavy loads to someone else. Water takes the weight off, so try a pool.
- With pelvic pain, sit down to dress, take stairs one at a time, and keep your knees together when you roll over or get out of a car. Avoid breaststroke.
- For aching hips at night, put one pillow between your knees and a small one under your bump.
- When leg cramp strikes, pull your toes up towards your shin and rub the muscle. Flexing and circling each foot every day helps to prevent it.
- For swollen ankles or varicose veins, avoid standing for long, wear roomy shoes, put your feet up and ask about support stockings.

## When to ask for help

**Phone your maternity unit now** for one painful, red or swollen calf; sudden swelling of your face, hands or feet; a bad headache or disturbed sight; lasting tummy pain; or back pain that comes in waves or with bleeding or fever. Call an ambulance for chest pain or sudden breathlessness.

**Mention it soon** to your midwife if an ache lasts beyond a week or two or limits your day, and ask about physiotherapy.`,
  sources: [
    {
      title: 'Cambridge University Hospitals: Pelvic girdle pain in pregnancy',
      url: 'https://cuh.nhs.uk/patient-information/pelvic-girdle-pain-pgp-in-pregnancy',
    },
    {
      title: 'Milton Keynes University Hospital: Back and pelvic girdle pain',
      url: 'https://www.mkuh.nhs.uk/patient-information-leaflet/back-and-pelvic-girdle-pain-in-pregnancy-advice-and-exercise',
    },
    {
      title: 'womenshealth.ie: Swollen ankles, feet and fingers',
      url: 'https://www.womenshealth.ie/pregnancy-a-to-z/swollen-ankles-feet-and-fingers',
    },
    {
      title: 'Rotunda Hospital: Problems and concerns in pregnancy',
      url: 'https://rotunda.ie/pregnancy-journey/problems-and-concerns-in-pregnancy/',
    },
  ],
};
