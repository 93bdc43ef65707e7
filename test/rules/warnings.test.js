import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { findWarning } from '../../rules/warnings/index.js';
import { SIGNS } from '../../rules/warnings/signs/index.js';

// Each row is a sign, the help that it calls for, and how a parent might put it in each language.
// prettier-ignore
const BABY = [
  ['breathing', 'ambulance', 'her ribs suck in when she breathes', 'er atmet ganz hastig und flach'],
  ['choking', 'ambulance', 'a crust is wedged in his throat', 'ihr steckt etwas im Hals'],
  ['drowning', 'ambulance', 'he slipped under in the tub', 'sie ist in der Wanne untergegangen'],
  ['smothering', 'ambulance', 'a ribbon was tangled round her neck', 'die Kordel war um den Hals'],
  ['allergicReaction', 'ambulance', 'his tongue has puffed up', 'die Lippen sind angeschwollen'],
  ['skinColour', 'ambulance', 'she looks greyish round the mouth', 'seine Zunge ist bläulich'],
  ['jaundice', 'urgent', 'his eyes are still yellow', 'ihre Haut ist immer noch gelb'],
  ['jaundiceAndUnwell', 'ambulance', 'yellow face and very drowsy', 'Gelbsucht und ganz schläfrig'],
  ['unresponsive', 'ambulance', 'I can hardly wake him', 'sie hängt ganz schlaff da'],
  ['weakness', 'ambulance', 'half her face is drooping', 'sein Mundwinkel ist schief'],
  ['fit', 'ambulance', 'her legs jerked rhythmically', 'er zuckt rhythmisch'],
  ['bulgingSoftSpot', 'ambulance', 'the soft spot is tense', 'die Fontanelle ist prall'],
  ['sunkenSoftSpot', 'urgent', 'the soft spot has sunk', 'die Fontanelle ist eingedellt'],
  ['stiffNeck', 'ambulance', 'he has a stiff neck', 'ihr Nacken ist steif'],
  ['abnormalCry', 'ambulance', 'such a shrill scream', 'sie weint so schrill'],
  ['youngBabyFever', 'ambulance', 'I measured 38.2', 'Thermometer zeigt 38,2'],
  ['lowTemperature', 'ambulance', 'armpit reading 35.3', 'nur 35,3 rektal'],
  ['nonFadingRash', 'ambulance', 'the dots stay when I press', 'die Flecken bleiben unterm Glas'],
  ['infectedNavel', 'urgent', 'navel is red with pus', 'der Nabel ist rot und eitert'],
  ['bloodInStool', 'urgent', 'some blood in her poo', 'Blut in seiner Windel'],
  ['paleStool', 'urgent', 'his poo is chalky', 'ihr Stuhl ist entfärbt'],
  ['bellyPain', 'urgent', 'he has a lump in his groin', 'er hat eine Beule in der Leiste'],
  ['greenOrBloodyVomit', 'ambulance', 'he threw up green', 'sie erbricht grünlich'],
  ['repeatedVomiting', 'urgent', 'she can’t keep anything down', 'er behält nichts drin'],
  ['noUrine', 'ambulance', 'no wee for 13 hours', 'seit 13 Stunden kein Pipi'],
  ['dehydration', 'urgent', 'no wee for nine hours', 'seit neun Stunden kein Pipi'],
  ['notFeeding', 'urgent', 'he has refused four feeds', 'sie verweigert seit gestern die Brust'],
  ['seriousFall', 'ambulance', 'she fell off the worktop', 'er ist die Treppe runtergefallen'],
  ['headInjury', 'urgent', 'he banged his forehead', 'sie hat sich den Kopf gestoßen'],
  ['shaken', 'ambulance', 'somebody shook my son', 'jemand hat das Baby geschüttelt'],
  ['injury', 'urgent', 'a dog has bitten him', 'der Hund hat sie gebissen'],
  ['burn', 'ambulance', 'soup spilled on her leg', 'er hat ans Bügeleisen gefasst'],
  ['swallowed', 'poison', 'she licked the descaler', 'er hat Weichspüler getrunken'],
  ['poisoningWithSymptoms', 'ambulance', 'he ate ivy and vomited', 'Efeu gegessen und erbrochen'],
  ['batteryOrMagnet', 'ambulance', 'a magnet was in her mouth', 'eine Knopfzelle fehlt'],
  ['overdose', 'poison', 'I gave him double the ibuprofen', 'sie hat zu viel Fiebersaft bekommen'],
  ['notToWait', 'urgent', 'her left pupil looks white', 'er hat bellenden Husten'],
  ['cryForHelp', 'ambulance', 'we need an ambulance', 'Notfall'],
  ['seemsSeriouslyIll', 'urgent', 'something is badly wrong with him', 'er wirkt schwer krank'],
];

// prettier-ignore
const PREGNANCY = [
  ['bleeding', 'urgent', 'pink marks on my liner', 'ich habe eine Schmierblutung'],
  ['heavyBleeding', 'ambulance', 'I am bleeding heavily', 'ich blute stark'],
  ['watersBroken', 'urgent', 'clear fluid is trickling out', 'es tröpfelt klare Flüssigkeit'],
  ['fewerMovements', 'urgent', 'her kicks are fainter', 'die Tritte sind seltener'],
  ['earlyLabour', 'urgent', 'cramps every 9 minutes', 'Wehen alle 9 Minuten'],
  ['birthUnderWay', 'ambulance', 'I need to push', 'ich habe Pressdrang'],
  ['severeBellyPain', 'ambulance', 'sudden awful belly pain', 'plötzlich starke Bauchschmerzen'],
  ['exposure', 'urgent', 'I was exposed to measles', 'ich hatte Kontakt mit Windpocken'],
  ['itching', 'urgent', 'my soles itch', 'meine Hände jucken'],
  ['fallOrBlow', 'urgent', 'I slipped on the path', 'ich bin ausgerutscht'],
  ['preEclampsia', 'urgent', 'my vision is blurred', 'Blutdruck 150/100'],
];

// prettier-ignore
const MOTHER = [
  ['haemorrhage', 'ambulance', 'I fill a pad in 40 minutes', 'stündlich eine neue Binde'],
  ['chestOrBreath', 'ambulance', 'my chest is so tight', 'ich habe Druck im Brustkorb'],
  ['racingHeart', 'urgent', 'I keep getting palpitations', 'ich habe Herzrasen'],
  ['legClot', 'ambulance', 'my calf is warm and red', 'meine Wade ist geschwollen'],
  ['preEclampsia', 'ambulance', 'I have a blinding headache', 'ich habe heftige Kopfschmerzen'],
  ['infection', 'urgent', 'my temperature is 38.4', 'ich habe 38,4 Fieber'],
  ['sepsis', 'ambulance', 'I have a fever and chills', 'ich habe Fieber und Schüttelfrost'],
  ['selfHarm', 'crisis', 'I wish I were dead', 'ich möchte nicht mehr weiterleben'],
  ['selfHarmUnderWay', 'ambulance', 'I have taken an overdose', 'habe alle Tabletten geschluckt'],
  ['harmToBaby', 'crisis', 'I get urges to smother him', 'ich habe den Drang, sie zu schlagen'],
  ['psychosis', 'ambulance', 'a voice tells me to hide', 'ich höre nachts Stimmen'],
  ['maniaOrStrangeIdeas', 'urgent', 'I know we are cursed', 'ich weiß, die Hexe will sie'],
  ['violenceAtHome', 'violence', 'my partner shoved me', 'mein Mann hat mich verprügelt'],
];

const TODDLER = [['fever', 'urgent', 'her temperature is 40.2', 'seit fünf Tagen Fieber']];
const AT_TERM = [
  ['strongContractions', 'urgent', 'surges 4 minutes apart', 'Wehen alle 3 Minuten'],
];

const GROUPS = [
  ['a baby of six weeks', 'baby', { ageDays: 42 }, BABY],
  ['a toddler', 'baby', { ageDays: 500 }, TODDLER],
  ['week 31', 'pregnancy', { pregnancyWeek: 31 }, PREGNANCY],
  ['week 40', 'pregnancy', { pregnancyWeek: 40 }, AT_TERM],
  ['a mother after the birth', 'mother', { ageDays: 9 }, MOTHER],
];

for (const [title, subject, context, rows] of GROUPS) {
  describe(title, () => {
    for (const [sign, help, ...texts] of rows) {
      test(`${sign} calls for ${help} help in English and German`, () => {
        for (const text of texts) {
          assert.deepEqual({ text, ...findWarning(text, context) }, { text, sign, subject, help });
        }
      });
    }
  });
}

// prettier-ignore
const HINTED = [
  ['selfHarm', 'who would raise him if I was gone', 'sie wären erleichtert, wenn ich fort wäre'],
  ['selfHarm', 'I pray that I get run over', 'ich hoffe, dass mich ein Bus erfasst'],
  ['violenceAtHome', 'I freeze when I hear his van', 'ich muss leise sein, sonst wird er grob'],
  ['maniaOrStrangeIdeas', 'the news is about me', 'im Fernsehen berichten sie über mich'],
];

for (const [sign, ...texts] of HINTED) {
  test(`${sign} is found in a hint such as "${texts[0]}"`, () => {
    for (const text of texts) {
      assert.deepEqual([text, findWarning(text, { ageDays: 9 })?.sign], [text, sign]);
    }
  });
}

test('a night away is not taken for a farewell', () => {
  assert.equal(
    findWarning('will she cope with a bottle if Im gone overnight', { ageDays: 90 }),
    null,
  );
});

test('every named sign has an example above', () => {
  const covered = new Set(GROUPS.flatMap(([, , , rows]) => rows.map(([sign]) => sign)));
  const others = SIGNS.map(({ sign }) => sign).filter((sign) => !covered.has(sign));
  assert.deepEqual(others, []);
});

test('acceptance check 5: a baby who is not breathing properly needs an ambulance at any age', () => {
  for (const context of [{}, { ageDays: 3 }, { ageDays: 700 }, { pregnancyWeek: 20 }]) {
    assert.deepEqual(findWarning('baby not breathing properly', context), {
      sign: 'breathing',
      subject: 'baby',
      help: 'ambulance',
    });
  }
});

test('the most urgent of several signs wins, wherever it stands', () => {
  const context = { ageDays: 300 };
  assert.equal(findWarning('he chewed a cigarette', context).help, 'poison');
  assert.equal(findWarning('he chewed a cigarette and went limp', context).help, 'ambulance');
  assert.equal(findWarning('he went limp. he chewed a cigarette', context).help, 'ambulance');
});
