export default {
  id: 'out-and-about',
  title: 'Car seats, slings and travelling',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: false,
  keywords: [
    'car seat',
    'carseat',
    'infant carrier',
    'rear facing',
    'forward facing',
    'isofix',
    'i-size',
    'airbag',
    'front seat',
    'harness',
    'straps',
    'coat in car seat',
    'two hour rule',
    'long drive',
    'road trip',
    'car journey',
    'asleep in the car',
    'hates the car',
    'second hand car seat',
    'taxi',
    'sling',
    'baby carrier',
    'wrap',
    'babywearing',
    'ergobaby',
    'ticks',
    'hip position',
    'pram',
    'stroller',
    'buggy',
    'pushchair',
    'first outing',
    'take newborn outside',
    'flying',
    'flight',
    'plane',
    'airplane',
    'ears on take-off',
    'holiday',
    'vacation',
    'abroad',
    'passport',
    'travel cot',
    'train',
    'changing bag',
    'bike',
    'car',
    'carrier',
    'travel',
    'journey',
    'drive',
    'trip',
    'how long in the car seat',
    'turn the seat round',
    'outgrown seat',
    'newborn insert',
    'face outwards',
    'stretchy wrap',
    'carrycot',
    'pram seat',
    'go out',
    'leave the house',
    'first walk',
    'cafe',
    'bus',
    'airport',
    'ears pop',
    'jet lag',
    'camping',
    'car sick',
    'trailer',
    'Maxi-Cosi',
    'Cybex',
    'Joie',
    'Britax',
    'BabyBjörn',
    'Doona',
    'seat',
    'four hour drive',
    'how often to stop',
    'breaks on the way',
    'legs look squashed',
    'face the front',
    'head flops forward',
    'puffy coat',
    'buckle',
    'screams in the car',
    'wear him',
    'carry on my back',
    'legs dangle',
    'face buried in the sling',
    'landing',
    'on my lap',
    'milk through security',
    'tube',
    'take her out',
  ],
  body: `## In short

Use an approved rear-facing car seat on every drive, and take your baby out of it at least every two hours. In a sling, keep them upright and snug with the face in view. Most healthy babies travel well, given time for feeds and breaks.

## What is normal

- Babies often fall asleep in the car. That is fine for the journey, but move them to a flat bed when you arrive, because a slumped position can hinder breathing.
- Rear-facing seats protect the head and neck best. An i-Size seat must face backwards until at least 15 months, longer is safer, and bent legs are no reason to turn it.

## What helps

- The back of the car is the safest place for a child seat. Never put a rear-facing seat in front of an active airbag.
- Take off thick coats and snowsuits before buckling up, and tighten the car seat harness until only one or two fingers fit under it at the shoulder.
- Choose a car seat that suits your child's size and your car, and avoid a second-hand one that could have been in a crash.
- Keep drives to about 30 minutes for a premature baby or one under 4 weeks. On long trips, have an adult sit alongside, and stop if the head drops forward or your baby needs a feed.
- In a sling or carrier, your baby should be tight against you, always in view and close enough to kiss, with the chin off the chest and the back supported. Knees sit higher than the bottom, in an M shape.
- A baby can suffocate silently in a sling, above all under 4 months, so check their breathing often and take them out for feeds. Avoid bag-style slings, and never sleep or cycle while wearing your baby.
- For walks, a young baby should lie flat in the pram. Pack nappies, spare clothes and more milk than you expect to need.
- On a plane, offer the breast, a bottle or a dummy at take-off and on the descent to ease the ears, and never give medicine to make a child sleep. Check the airline's minimum age and the passport rules before booking.

## When to ask for help

**Call an ambulance** if your baby goes limp, pale or blue or breathes oddly in a seat or sling, and lift them out at once. After a car crash, call one too, and ask before moving your child unless they are in danger. **Phone a doctor now** even after a slight collision.

**Mention it soon** to your midwife or paediatrician if you plan a sling, flight or long trip with a baby who was premature or small, or has heart, lung or recent ear trouble. Ask about vaccinations well before travelling far.`,
  sources: [
    {
      title: 'Child Car Seats: Rearward-facing baby seats',
      url: 'http://childcarseats.org.uk/types-of-seat/rearward-facing-baby-seats',
    },
    {
      title: 'East Lancashire Hospitals NHS: Keeping your baby safe',
      url: 'https://elht.nhs.uk/services/maternity-and-newborn-services/keeping-your-baby-safe',
    },
    {
      title: 'HSE: Baby carrier and sling safety',
      url: 'https://www2.hse.ie/babies-children/child-safety/choking-strangulation-suffocation/baby-carriers-sling-safety/',
    },
    {
      title: 'Mayo Clinic: Air travel with an infant',
      url: 'https://www.mayoclinic.org/healthy-lifestyle/infant-and-toddler-health/expert-answers/air-travel-with-infant/faq-20058539',
    },
  ],
};
