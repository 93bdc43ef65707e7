import { readMaternityFields } from '../../../../rules/pregnancy/index.js';
import { useRecords } from '../../../context/useRecords.js';

export const useMaternityFields = (childId) =>
  readMaternityFields(useRecords('maternityField', { childId }));
