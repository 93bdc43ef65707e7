export default {
  id: 'newborn-jaundice',
  title: 'Newborn jaundice',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 28,
  premium: false,
  keywords: [
    'jaundice',
    'jaundiced',
    'yellow',
    'yellow skin',
    'yellow eyes',
    'whites of eyes',
    'yellowish',
    'yellow tinge',
    'yellow face',
    'looks tanned',
    'orange skin',
    'golden',
    'sallow',
    'bilirubin',
    'bili',
    'bili levels',
    'bili check',
    'bilirubinometer',
    'skin meter',
    'phototherapy',
    'light therapy',
    'light treatment',
    'blue light',
    'under the lamp',
    'biliblanket',
    'sunlight for jaundice',
    'by the window',
    'breast milk jaundice',
    'prolonged jaundice',
    'still yellow',
    'liver',
    'blood group',
    'flush it out',
    'icterus',
    'gelbsucht',
    'tan',
    'orange',
    'yellowy',
    'tint',
    'lamp',
    'UV lights',
    'daylight',
    'levels rechecked',
    'treatment line',
    'yellow fade',
    'looks like he has been on holiday',
    'suntan',
    'Simpson',
    'bronzed',
    'lemon',
    'glow',
    'eyes not white',
    'colour of his skin',
    'goggles',
    'light box',
    'sunbed',
    'forehead reading',
    'below the line',
    'blood level',
    'put him in the sun',
  ],
  body: `## In short

About six in ten newborns turn a little yellow, usually from day 2 or 3, and the colour fades by 2 weeks. It is mostly harmless, but the level cannot be judged by eye, so tell your midwife or doctor on the day you notice it. Yellow skin in the first 24 hours needs checking at once.

## What is normal

- Jaundice comes from bilirubin, a yellow pigment released when red blood cells break down. A newborn makes a lot of it, and the liver takes up to two weeks to catch up.
- The yellow colour starts on the face and can spread down the body. On brown or black skin it is easier to see in the whites of the eyes, the palms and the soles.
- Jaundice is more common in babies born before 37 weeks, and can take three weeks to clear in them.
- In some breastfed babies a yellow tinge lasts a month or longer. Breastfeeding can nearly always continue, but tests are needed to rule out other causes.
- Bilirubin is measured with a painless meter held to the skin or with a small blood sample. Only about one baby in twenty needs treatment.

## What helps

- Feed a jaundiced baby often, at least eight times in 24 hours, and wake them for feeds if they do not ask.
- Look at your undressed baby in daylight each day, to see whether the yellow is fading or getting deeper.
- Watch the nappies while jaundice lasts: wee should be colourless, and poo should turn yellow rather than pale or chalky.
- Do not put your baby in the sun or a sunny window to treat jaundice. It does not work like hospital light treatment, and can burn or overheat them.
- If the bilirubin level is high, the usual treatment is phototherapy, in which your baby lies under a special lamp that helps the body clear the pigment.

## When to ask for help

**Call an ambulance** if a yellow baby is feeding poorly, unusually sleepy or floppy, or has a high-pitched cry, a fit, pauses in breathing, or a temperature of 38 °C or more. **Phone your midwife or doctor now** if jaundice appears on the first day, is deepening, comes with pale poo or dark wee, or is still there at 2 weeks (3 weeks if premature).

**Mention it soon**, that same day, whenever you first see yellow skin or eyes, even if your baby seems well.`,
  sources: [
    {
      title: 'Health for Under 5s (NHS): Newborn jaundice',
      url: 'https://healthforunder5s.co.uk/sections/baby/newborn-jaundice',
    },
    {
      title: 'West Yorkshire Healthier Together (NHS): My baby is yellow',
      url: 'https://wyhealthiertogether.nhs.uk/parentscarers/worried-your-baby-unwell-under-3-months/jaundice',
    },
    {
      title: 'North Tees and Hartlepool NHS: Neonatal jaundice',
      url: 'https://nth.nhs.uk/resources/neonatal-jaundice',
    },
  ],
};
