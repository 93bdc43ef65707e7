/**
 * A word that the guides use, and narrower or more colourful words that hint at it. Unlike a
 * synonym, such a word also keeps its own meaning: "brie" finds brie first and other cheese next.
 */
export const BROADER_WORDS = {
  // Food and drink
  alcohol: 'lager, pint, whisky, rum, tipple, tipsy, aperol, guinness, hen do',
  cheese: `brie, camembert, cheddar, stilton, gorgonzola, roquefort, feta, halloumi, mozzarella,
    ricotta, mascarpone, gouda, fondue`,
  eat: 'nibble, munch, scoff, devour, mouthful',
  egg: 'omelette, yolk, quiche, carbonara, hollandaise, mayo, aioli',
  fish: 'salmon, cod, mackerel, sardine, trout, swordfish, sashimi, crab, lobster, scallop',
  food: `pasta, rice, bread, toast, cracker, chips, pizza, sandwich, soup, noodle, weetabix, crisps,
    pancake, crust, breadstick, rusk, porridge, yoghurt, plate, bowl, tray`,
  fruit: 'apple, pear, mango, melon, peach, plum, berry, raspberry, raisin, grape, satsuma',
  meal: 'breakfast, lunch, dinner, supper, teatime, mealtime',
  meat: 'chicken, beef, pork, lamb, steak, mince, burger, bolognese, pastrami',
  vegetable: 'peas, broccoli, carrot, spinach, courgette, cauliflower, sweetcorn, parsnip, potato',
  feed: 'guzzle, suckle, graze, tank up',
  hungry: 'ravenous, insatiable, starving, bottomless',

  // The body and illness
  cold: 'lurgy, sniffle, snuffle, snot, catarrh, sinus',
  cream: 'ointment, balm, lotion',
  medicine: `lemsip, beechams, strepsils, piriton, loratadine, cetirizine, antihistamine, codeine,
    amoxicillin, penicillin, antibiotic, citalopram, fluoxetine, sertraline, ssri, sumatriptan,
    imodium, canesten, paracetamol, ibuprofen, calpol, painkiller, chemist, pharmacist, migraine`,
  nail: 'claws, talons, fingernail, toenail',
  nausea: 'heave, retch, hangover',
  rash: 'blotch, pimple, welt, scab, spotty',
  sore: 'killing, throb, sting, twinge, tender, ouch, wince, excruciating, uncomfortable, stabbing',
  small: 'tiny, dinky, diddy, titchy, smallest, smaller, shortest, shorter, lightest, scrawny',
  weight: 'kg, kilo, gram, lb, lbs, heaviest, heavier, chunk, chonk, podgy, weigh',
  perineum: 'down there, down below, undercarriage, lady bits, vulva, nether',

  // What people do
  bite: 'chomp, nip, gnaw',
  cry: 'scream, shriek, screech, roar, yell, grizzle, whinge, whimper, hysterical, weep, blub',
  exercise: `parkrun, marathon, jog, treadmill, peloton, bootcamp, barre, aerobics, kettlebell,
    dumbbell, lunge, burpee, badminton, padel, hockey, bouldering, surf, hike, reformer, cardio`,
  hit: 'whack, wallop, clobber, thump, smack, slap, shove, punch, swipe',
  kick: 'gymnastics, acrobatics, disco, boot, jiggle, prod, poke, ripple, karate',
  roll: 'flip',
  swim: 'breaststroke, backstroke, aquanatal',
  sleep: 'doze, snooze, kip, nod off, drift off, drop off, conk out, zonk',
  throw: 'chuck, lob, hurl, fling, launch',
  climb: 'clamber, scramble up, mountaineer',
  travel: `spain, italy, france, greece, portugal, turkey, dubai, thailand, australia, america,
    ryanair, easyjet, eurostar, motorway`,
  language: 'english, german, french, spanish, italian, polish, dutch, turkish, welsh, arabic',

  // Things, places and people
  furniture: 'bookcase, shelf, shelves, wardrobe, drawer, sideboard, cabinet',
  clothes: 'jumper, romper, babygrow, outfit, jacket, leggings, pramsuit, pjs',
  pet: `dog, cat, hamster, guinea pig, parrot, tortoise, terrier, collie, retriever, cockapoo,
    greyhound, staffy, pug`,
  sibling: 'brother, sister, stepson, stepdaughter, preschooler',
  hot: 'boiling, sweltering, scorching, stuffy, clammy',

  // Colours
  brown: 'brownish, browny',
  green: 'greenish, greeny',
  orange: 'orangey, carroty',
  red: 'reddish, scarlet',
  yellow: 'yellowish, yellowy',

  // Feelings
  angry: 'furious, livid, fury, ragey, seething, rage',
  anxious: 'panicky, jittery, paranoid, spiral, fret, obsess, on edge, convinced',
  sad: 'miserable, unhappy, gloomy, hollow, joyless, hopeless, grieve',
};
