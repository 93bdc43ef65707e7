import { derivedId, validateFields } from '../records/index.js';

const RESULTS = ['negative', 'positive'];
const IMMUNITY = ['immune', 'notImmune'];
// The household can read this record, so the most private tests are only noted as done.
const TAKEN = ['taken'];

/** A field with `choices` holds one of them. Any other holds free text. */
export const maternitySections = [
  {
    id: 'blood',
    fields: [
      { name: 'bloodGroup', choices: ['A', 'B', 'AB', 'O'] },
      { name: 'rhesus', choices: ['positive', 'negative'] },
      { name: 'antibodyScreen', choices: RESULTS },
      { name: 'secondAntibodyScreen', choices: RESULTS },
    ],
  },
  {
    id: 'results',
    fields: [
      { name: 'rubella', choices: IMMUNITY },
      { name: 'toxoplasmosis', choices: IMMUNITY },
      { name: 'hepatitisB', choices: RESULTS },
      { name: 'groupBStrep', choices: RESULTS },
      { name: 'glucoseTest', choices: ['notRaised', 'raised'] },
      { name: 'chlamydia', choices: TAKEN },
      { name: 'syphilis', choices: TAKEN },
      { name: 'hiv', choices: TAKEN },
      { name: 'scans' },
    ],
  },
  {
    id: 'history',
    fields: [
      { name: 'earlierPregnancies' },
      { name: 'ownHealth' },
      { name: 'allergies' },
      { name: 'medicines' },
      { name: 'familyHealth' },
      { name: 'findings' },
      { name: 'birth' },
    ],
  },
];

/** What has been filled in, by field name. */
export const readMaternityFields = (records) =>
  Object.fromEntries(records.map(({ field, value }) => [field, value]));

/**
 * Checks a form and gives the `changes` to save: a record for each field that differs from what the
 * form opened with. The rest are left alone, as the other parent may have filled them in meanwhile.
 */
export const validateMaternityChanges = ({ childId, before, after }) => {
  const changes = Object.entries(after)
    .map(([field, value]) => ({
      id: derivedId('maternityField', childId, field),
      childId,
      field,
      value: (value ?? '').trim(),
    }))
    .filter(({ field, value }) => value !== (before[field] ?? ''));

  const problems = changes.flatMap((change) => {
    const found = validateFields('maternityField', change).problems ?? [];
    return found.map(({ message }) => ({ field: change.field, message }));
  });
  return problems.length > 0 ? { problems } : { value: { changes } };
};

const RAISED_PRESSURE = { systolic: 140, diastolic: 90 };

export const isPressureRaised = ({ systolic, diastolic }) =>
  systolic >= RAISED_PRESSURE.systolic || diastolic >= RAISED_PRESSURE.diastolic;
