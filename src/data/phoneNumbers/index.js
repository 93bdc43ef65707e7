// Public numbers by country; docs/health-content.md lists their sources. `note` is the key of a UI
// text on a number's limits, and says what to call outside them.

const EUROPEAN_EMERGENCY = { number: '112' };

const ONLY_112 = { ambulance: [EUROPEAN_EMERGENCY] };

const LINES = {
  AT: {
    ambulance: [{ number: '144' }],
    police: [{ number: '133' }, EUROPEAN_EMERGENCY],
    outOfHours: [
      { number: '1450', note: 'healthAdvice' },
      { number: '141', note: 'hoursVaryByState' },
    ],
    poison: [{ number: '01 406 43 43', note: 'dayAndNight' }],
    crisis: [{ number: '142', name: 'Telefonseelsorge', note: 'dayAndNight' }],
    violence: [{ number: '0800 222 555', name: 'Frauenhelpline', note: 'forWomen' }],
  },
  BE: {
    ...ONLY_112,
    police: [{ number: '101' }, EUROPEAN_EMERGENCY],
    outOfHours: [{ number: '1733', note: 'weekendsAndSomeNights' }],
    poison: [{ number: '070 245 245', note: 'dayAndNight' }],
    crisis: [
      { number: '1813', name: 'Zelfmoordlijn', note: 'inDutch' },
      { number: '107', name: 'Télé-Accueil', note: 'inFrench' },
    ],
    violence: [
      { number: '1712', name: 'Hulplijn 1712', note: 'flemishAdvice' },
      { number: '0800 30 030', name: 'Écoute Violences Conjugales', note: 'inFrench' },
    ],
  },
  CH: {
    ambulance: [{ number: '144' }, EUROPEAN_EMERGENCY],
    police: [{ number: '117' }],
    poison: [{ number: '145', name: 'Tox Info Suisse', note: 'dayAndNight' }],
    crisis: [{ number: '143', name: 'Die Dargebotene Hand', note: 'dayAndNight' }],
    parents: [{ number: '0848 35 45 55', name: 'Elternnotruf', note: 'dayAndNight' }],
  },
  DE: {
    ...ONLY_112,
    police: [{ number: '110' }],
    outOfHours: [{ number: '116117', note: 'doctorOnCall' }],
    poison: [
      { number: '030 19240', name: 'Giftnotruf Berlin', note: 'berlinCentre' },
      { number: '0228 19240', name: 'Giftnotruf Bonn', note: 'bonnCentre' },
      { number: '0361 730730', name: 'Giftnotruf Erfurt', note: 'erfurtCentre' },
      { number: '0761 19240', name: 'Giftnotruf Freiburg', note: 'freiburgCentre' },
      { number: '0551 19240', name: 'Giftnotruf Göttingen', note: 'goettingenCentre' },
      { number: '06131 19240', name: 'Giftnotruf Mainz', note: 'mainzCentre' },
      { number: '089 19240', name: 'Giftnotruf München', note: 'munichCentre' },
    ],
    crisis: [
      { number: '0800 111 0 111', name: 'TelefonSeelsorge', note: 'dayAndNight' },
      { number: '0800 111 0 222', name: 'TelefonSeelsorge', note: 'dayAndNight' },
    ],
    violence: [{ number: '116 016', name: 'Hilfetelefon', note: 'forWomen' }],
    parents: [
      { number: '0800 111 0 550', name: 'Elterntelefon', note: 'weekdayDaytime' },
      { number: '0800 40 40 020', name: 'Schwangere in Not', note: 'pregnantAndInDistress' },
    ],
  },
  DK: {
    ...ONLY_112,
    poison: [{ number: '82 12 12 12', note: 'dayAndNight' }],
    violence: [{ number: '1888', name: 'Lev Uden Vold', note: 'dayAndNight' }],
  },
  ES: {
    ...ONLY_112,
    poison: [{ number: '91 562 04 20', note: 'dayAndNight' }],
    crisis: [{ number: '024', name: 'Línea 024', note: 'dayAndNight' }],
    violence: [{ number: '016', name: 'Servicio 016', note: 'forWomen' }],
  },
  FR: {
    ambulance: [{ number: '15' }, EUROPEAN_EMERGENCY],
    police: [{ number: '17' }, EUROPEAN_EMERGENCY],
    outOfHours: [
      { number: '15', note: 'findsDoctorOnCall' },
      { number: '116 117', note: 'someRegions' },
    ],
    poison: [
      { number: '01 45 42 59 59', note: 'nationalNumber' },
      { number: '01 40 05 48 48', note: 'parisCentre' },
    ],
    crisis: [{ number: '3114', name: 'Prévention du suicide', note: 'dayAndNight' }],
    violence: [{ number: '3919', name: 'Violences Femmes Info', note: 'forWomen' }],
  },
  GB: {
    ambulance: [{ number: '999' }],
    police: [{ number: '999' }],
    outOfHours: [{ number: '111', name: 'NHS 111', note: 'notNorthernIreland' }],
    poison: [{ number: '111', name: 'NHS 111', note: 'noBritishPoisonLine' }],
    crisis: [
      { number: '116 123', name: 'Samaritans', note: 'dayAndNight' },
      { number: '111', name: 'NHS 111', note: 'mentalHealthOption' },
    ],
    violence: [
      { number: '0808 2000 247', name: 'National Domestic Abuse Helpline', note: 'dayAndNight' },
      { number: '0800 027 1234', name: 'Domestic Abuse Helpline', note: 'scotland' },
      { number: '0808 80 10 800', name: 'Live Fear Free', note: 'wales' },
      { number: '0808 802 1414', name: 'DSA Helpline', note: 'northernIreland' },
    ],
  },
  IE: {
    ambulance: [EUROPEAN_EMERGENCY, { number: '999' }],
    poison: [{ number: '01 809 2166', note: 'irishPoisonHours' }],
    crisis: [
      { number: '116 123', name: 'Samaritans', note: 'dayAndNight' },
      { number: '1800 247 247', name: 'Pieta', note: 'dayAndNight' },
    ],
    violence: [{ number: '1800 341 900', name: 'Women’s Aid', note: 'forWomen' }],
    parents: [{ number: '1800 111 888', name: 'HSE', note: 'signposting' }],
  },
  IT: {
    ambulance: [EUROPEAN_EMERGENCY, { number: '118' }],
    poison: [
      { number: '02 6610 1029', note: 'milanCentre' },
      { number: '06 305 4343', note: 'romeCentre' },
    ],
    violence: [{ number: '1522', name: 'Antiviolenza e stalking', note: 'forWomen' }],
  },
  NL: {
    ...ONLY_112,
    crisis: [{ number: '113', name: '113 Zelfmoordpreventie', note: 'dayAndNight' }],
    violence: [{ number: '0800-2000', name: 'Veilig Thuis', note: 'dayAndNight' }],
  },
  PL: {
    ambulance: [EUROPEAN_EMERGENCY, { number: '999' }],
    poison: [{ number: '12 411 99 99', note: 'krakowCentre' }],
    crisis: [{ number: '116 123', name: 'Kryzysowy telefon zaufania', note: 'dayAndNight' }],
    violence: [{ number: '800 120 002', name: 'Niebieska Linia', note: 'dayAndNight' }],
  },
  SE: {
    ...ONLY_112,
    outOfHours: [{ number: '1177', note: 'healthAdvice' }],
    poison: [
      { number: '112', note: 'acutePoisoning' },
      { number: '010-456 6700', note: 'lessUrgent' },
    ],
    crisis: [{ number: '90101', name: 'Självmordslinjen', note: 'dayAndNight' }],
  },
};

const OTHER_EU_COUNTRIES = 'BG CY CZ EE FI GR HR HU LT LU LV MT PT RO SI SK'.split(' ');

/** The region code for "unknown", for a family that lives in none of the listed countries. */
export const ELSEWHERE = 'ZZ';

export const countries = [...Object.keys(LINES), ...OTHER_EU_COUNTRIES];

export const listedCountry = (country) => (countries.includes(country) ? country : ELSEWHERE);

/** A country's lines by purpose. A list is empty where we know of no national line. */
export const phoneLinesIn = (country) => ({
  ...ONLY_112,
  police: [EUROPEAN_EMERGENCY],
  outOfHours: [],
  poison: [],
  crisis: [],
  violence: [],
  parents: [],
  ...LINES[country],
});
