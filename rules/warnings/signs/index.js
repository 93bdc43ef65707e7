import { only } from '../concepts.js';
import { mayBePregnant } from '../words/stages.js';
import { airwaySigns } from './baby/airway.js';
import { alertnessSigns } from './baby/alertness.js';
import { breathingSigns } from './baby/breathing.js';
import { colourSigns } from './baby/colour.js';
import { digestionSigns } from './baby/digestion.js';
import { infectionSigns } from './baby/infection.js';
import { injurySigns } from './baby/injury.js';
import { poisoningSigns } from './baby/poisoning.js';
import { unwellSigns } from './baby/unwell.js';
import { worrySigns } from './worry.js';
import { bodySigns } from './mother/body.js';
import { mindSigns } from './mother/mind.js';
import { violenceSigns } from './mother/violence.js';
import { illnessSigns } from './pregnancy/illness.js';
import { labourSigns } from './pregnancy/labour.js';

const pregnancySigns = [...labourSigns, ...illnessSigns].map((sign) => ({
  ...sign,
  subject: 'pregnancy',
  when: [only(mayBePregnant, ...sign.when)],
}));

const motherSigns = [...bodySigns, ...mindSigns, ...violenceSigns].map((sign) => ({
  ...sign,
  subject: 'mother',
}));

const babySigns = [
  ...breathingSigns,
  ...airwaySigns,
  ...colourSigns,
  ...alertnessSigns,
  ...infectionSigns,
  ...digestionSigns,
  ...injurySigns,
  ...poisoningSigns,
  ...unwellSigns,
].map((sign) => ({ ...sign, subject: 'baby' }));

/**
 * A sign holds when any entry of its `when` is found.
 * A baby's sign marked `anyone` is the mother's when the text says so.
 */
export const SIGNS = [...pregnancySigns, ...babySigns, ...motherSigns, ...worrySigns];
