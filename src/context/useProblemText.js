import { useTranslation } from 'react-i18next';

import { BOTTLE_ML, PUMPED_ML, TEMPERATURE_C } from '../../rules/records/kinds/care.js';
import { HEAD_MM, LENGTH_MM, WEIGHT_G } from '../../rules/records/kinds/growth.js';
import { rangeIn } from '../../rules/units/index.js';
import { useFormat } from './FormatContext.js';

const RANGES = {
  'validation.bottleRange': { range: BOTTLE_ML, quantity: 'volume' },
  'validation.pumpedRange': { range: PUMPED_ML, quantity: 'volume' },
  'validation.weightRange': { range: WEIGHT_G, quantity: 'weight' },
  'validation.lengthRange': { range: LENGTH_MM, quantity: 'length' },
  'validation.headRange': { range: HEAD_MM, quantity: 'length' },
  'validation.temperatureRange': { range: TEMPERATURE_C, quantity: 'temperature' },
};

/** Gives a function from a schema's message key to its text, with ranges in the user's units. */
export const useProblemText = () => {
  const { t, i18n } = useTranslation();
  const { units } = useFormat();

  return (message) => {
    if (!i18n.exists(message)) return t('validation.invalid');
    if (!RANGES[message]) return t(message);

    const { range, quantity } = RANGES[message];
    return t(message, { ...rangeIn(range, units[quantity]), unit: units[quantity] });
  };
};
