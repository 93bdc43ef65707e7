import { anyOf } from './terms.js';

/**
 * Whether a question speaks of someone being unwell. It is generous, since a match only moves
 * the advice on getting help to the front.
 */
export const namesASymptom = anyOf(`
  unwell, poorly, ill, sick, sickness, nause*, queasy, symptom*, infect*, not (him|her|my)self,
  fever*, (a|high|raised|slight) temp*, (feels|is|bit|very) (hot|warm), shiver*, sweat*,
  pain, pains, painful, hurt*, ache, aches, aching, achy, (head|back|ear|tummy|belly)ache*, sore*, tender,
  cramp*, sting*, burn(s|ing), heartburn, throb*, itch*, numb, tingl*, dizz*, lightheaded, tight*,
  cough*, sneez*, snot*, (runny|blocked|stuffy) nose, congest*, snuffl*, wheez*, rattl*, hoarse, a cold,
  breath, breathing, breathless, grunt*,
  vomit*, (throw*|threw|spit*|bring*|brought) .. up, puk*, reflux, diarrh*, constipat*, strain*, bloat*,
  (green|hard|watery|slimy|frothy|black|white|pale) .. (poo*|stool*),
  (poo*|stool*) .. (green|hard|watery|slimy|frothy|black|white|pale), (hasnt|not|no) poo*, mucus,
  rash*, spots, spotty, spotting, pimple*, bumps, blotch*, patches, blister*, flak*, crust*, peeling,
  chaf*, crack*, eczema, redness, (is|are|looks?|bit|very|gone|bright) (red|pink|yellow*|pale),
  red (skin|bum|bottom|cheeks|eyes?|marks?|patch), jaundice*, bruis*, lump*, swollen, swelling, puffy,
  bleed*, bled, blood(?! (test|group|type)), discharge, ooz*, weep*, pus, gunk*, sticky, smell(s|y), leak*,
  lethargic, drowsy, sleepier, twitch*, trembl*, jerk*, limp*,
  off (his|her) (food|feeds|milk), (wont|not|stopped|barely|hardly) (feed*|eat*|drink*|gaining),
  (losing|lost) weight, (fewer|less|no) wet, dry napp*, moving less,
  floppy, stiff, too sleepy, not respond*, (went|gone|turn*) (blue|grey|purple|white), fontanel*,
  (refus*|turned down) .. (feed|feeds|milk), hardly drunk, (fewer|less) (kick*|movement*),
  (less|fewer|more) than (usual|normal), (3[4-9]|4[0-2]|9[4-9]|10[0-6])[.,]\\d[cf]?, temp* .. \\d+,
  fell (off|down|from|out|over), dropped (him|her), bumped, banged, swallowed, chok(ed|es),
  scared, frighten*, something .. wrong, cant cope, hopeless,
  anxious, depress*, panic*, feel* .. (low|down|sad),
  fieber*, *schmerz*, weh, husten, hustet, schnupfen, ausschlag, durchfall, erbr*, *blutung*, krank`);

export const MEDICINE = `(paracetamol|acetaminophen|ibuprofen|aspirin|calpol|nurofen|tylenol|
  gaviscon|infacol|simeth?icone|lactulose|cetirizine|*cillin|*mycin|*azole|antibiotic*|
  antihistamine*|laxative*|painkiller*|suppositor*|syrup|medicine*|medication*)`;

export const asksForADose = anyOf(`(how (much|many|often)|dose|dosage) .. ${MEDICINE},
  ${MEDICINE} .. (dose|dosage|how (much|many|often))`);
