// Amounts are stored in ml, g, mm and °C. Units are only how they are shown and typed.

export const METRIC_UNITS = { volume: 'ml', weight: 'kg', length: 'cm', temperature: '°C' };
export const UNIT_CHOICES = { volume: ['ml', 'oz'], weight: ['kg', 'lb'], length: ['cm', 'in'] };

/** `size` is one unit in the stored one. The ounce is the US fluid ounce that bottles are marked in. */
const UNITS = {
  ml: { size: 1, decimals: 0 },
  oz: { size: 29.5735, decimals: 1 },
  kg: { size: 1000, decimals: 3 },
  lb: { size: 453.59237, decimals: 2 },
  cm: { size: 10, decimals: 1 },
  in: { size: 25.4, decimals: 1 },
  min: { size: 60_000, decimals: 0 },
  '°C': { size: 1, decimals: 1, storedDecimals: 1 },
};

const roundTo = (value, decimals) => Number(value.toFixed(decimals));

export const toStored = (amount, unit) =>
  roundTo(amount * UNITS[unit].size, UNITS[unit].storedDecimals ?? 0);

export const fromStored = (stored, unit) =>
  roundTo(stored / UNITS[unit].size, UNITS[unit].decimals);

/** A stored range in a unit, rounded inwards so that both of its ends are allowed. */
export const rangeIn = ({ min, max }, unit) => {
  const { size, decimals } = UNITS[unit];
  const steps = 10 ** decimals;
  return {
    min: Math.ceil((min * steps) / size) / steps,
    max: Math.floor((max * steps) / size) / steps,
  };
};

/** Reads "3,52" like "3.52". Gives null for nothing typed, and NaN for anything but a number. */
export const parseDecimal = (typed) => {
  const text = typed.trim().replace(',', '.');
  if (text === '') return null;
  return /^(\d+(\.\d*)?|\.\d+)$/.test(text) ? Number(text) : NaN;
};

// Nobody is this warm in Celsius, so it can only have been read off a Fahrenheit thermometer.
const LOWEST_FAHRENHEIT = 80;

const parseCelsius = (typed) => {
  const degrees = parseDecimal(typed.replace(/°? ?[cf]?$/, ''));
  return degrees >= LOWEST_FAHRENHEIT ? ((degrees - 32) * 5) / 9 : degrees;
};

/** As `parseDecimal`, to the stored unit. The unit itself may have been typed too. */
export const parseAmount = (typed, unit) => {
  const text = typed.trim().toLowerCase();
  const amount = unit === '°C' ? parseCelsius(text) : parseDecimal(text.replace(unit, ''));
  return amount === null ? null : toStored(amount, unit);
};
