import { CLOCK_WORDS, NOW_WORDS, NUMBER_WORDS, OTHER_COUNTS, UNITS } from '../words/units.js';

const BODY_CELSIUS = { from: 32, to: 43.5 };
const BODY_FAHRENHEIT = { from: 90, to: 110 };
const FEVERISH_FAHRENHEIT = { from: 101, to: 104 };
const SYSTOLIC = { from: 80, to: 260 };
const DIASTOLIC = { from: 40, to: 160 };

const DECIMAL_POINTS = new Set(['point', 'komma']);
const PRESSURE_LINKS = new Set(['/', 'over', 'zu', 'auf']);
const TENS = new Set(['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy']);
const BEFORE_UNIT = new Set(['of', 'whole', 'full', 'solid', 'ganze', 'volle', '+']);

const isIn = (value, { from, to }) => value >= from && value <= to;

const valueOf = (token = '') => (/^\d/.test(token) ? Number(token) : NUMBER_WORDS.get(token));

const numberAt = (tokens, start) => {
  let value = valueOf(tokens[start]);
  let end = start;
  if (value === undefined) return null;

  if (TENS.has(tokens[start]) && valueOf(tokens[end + 1]) < 10) {
    end += 1;
    value += valueOf(tokens[end]);
  }
  if (DECIMAL_POINTS.has(tokens[end + 1]) && valueOf(tokens[end + 2]) < 10) {
    end += 2;
    value += valueOf(tokens[end]) / 10;
  }
  return { value, start, end };
};

const asPressure = (tokens, { value, start, end }) => {
  const lower = valueOf(tokens[end + 2]);
  const isPair = PRESSURE_LINKS.has(tokens[end + 1]) && lower < value;
  if (!isPair || !isIn(value, SYSTOLIC) || !isIn(lower, DIASTOLIC)) return null;
  return [
    { kind: 'systolic', value, start, end: end + 2 },
    { kind: 'diastolic', value: lower, start, end: end + 2 },
  ];
};

// "32+4" is how midwives write weeks and days of pregnancy.
const asGestation = (tokens, { value, start, end }) =>
  tokens[end + 1] === '+' && valueOf(tokens[end + 2]) <= 6
    ? [{ kind: 'gestation', value, start, end: end + 2 }]
    : null;

const asTimeOfDay = (tokens, { value, start, end }) => {
  const word = tokens[end + 1];
  if (!CLOCK_WORDS.has(word) || value > 24) return null;
  const hour = word === 'uhr' ? value : (value % 12) + CLOCK_WORDS.get(word);
  return [{ kind: 'timeOfDay', value: hour, start, end: end + 1 }];
};

// "last fed at 4am and it is now 2pm" says ten hours.
const hoursUntilNow = (tokens, measures) => {
  const times = measures.filter(({ kind }) => kind === 'timeOfDay');
  const isNow = ({ start, end }) =>
    [...tokens.slice(Math.max(0, start - 3), start), tokens[end + 1]].some((word) =>
      NOW_WORDS.has(word),
    );
  const now = times.filter(isNow).pop();
  if (!now) return [];

  return times
    .filter((time) => time !== now)
    .map((time) => ({ ...time, kind: 'hours', value: (now.value - time.value + 24) % 24 }));
};

const withUnit = (tokens, { value, start, end }) => {
  const isHalfOfOne = tokens[end] === 'half' && /^an?$/.test(tokens[end + 1]);
  const at = isHalfOfOne || BEFORE_UNIT.has(tokens[end + 1]) ? end + 2 : end + 1;
  const unit = UNITS.get(tokens[at]);
  return unit ? [{ kind: unit.kind, value: value * unit.factor, start, end: at }] : null;
};

const toCelsius = (value) => {
  if (isIn(value, BODY_CELSIUS)) return value;
  return isIn(value, BODY_FAHRENHEIT) ? Math.round(((value - 32) * 50) / 9) / 10 : null;
};

const asPlainNumber = (tokens, number) => {
  const plain = { ...number, kind: 'number' };
  const celsius = toCelsius(number.value);
  const hasDecimal = !Number.isInteger(number.value) || tokens[number.start].includes('.');
  const countsSomethingElse =
    OTHER_COUNTS.after.has(tokens[number.end + 1]) ||
    OTHER_COUNTS.prices.has(tokens[number.start - 1]) ||
    (!hasDecimal && OTHER_COUNTS.before.has(tokens[number.start - 1]));
  if (celsius === null || countsSomethingElse) return [plain];

  const isTelling = hasDecimal || isIn(number.value, FEVERISH_FAHRENHEIT);
  const kind = isTelling ? 'exactCelsius' : 'roundCelsius';
  return [plain, { ...number, kind, value: celsius }];
};

/** The numbers in the tokens, each as `{ kind, value, start, end }` in its kind's own unit. */
export const findMeasures = (tokens) => {
  const measures = [];
  for (let position = 0; position < tokens.length; position += 1) {
    const number = numberAt(tokens, position);
    if (!number) continue;

    const found =
      asPressure(tokens, number) ??
      asGestation(tokens, number) ??
      asTimeOfDay(tokens, number) ??
      withUnit(tokens, number) ??
      asPlainNumber(tokens, number);
    measures.push(...found);
    position = found[0].end;
  }
  return [...measures, ...hoursUntilNow(tokens, measures)];
};
