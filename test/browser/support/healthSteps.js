import { button, field, openFamilyTile, openTab } from './steps.js';

export const openHealthRecord = async (phone, tab = 'Growth') => {
  await openFamilyTile(phone, 'Health record');
  await openTab(phone, tab);
};

/** `typed` is the text for each field, by its label. */
export const addMeasurement = async (phone, typed) => {
  await button(phone, 'Add a measurement').click();
  for (const [label, text] of Object.entries(typed)) await field(phone, label).fill(text);
  await button(phone, 'Save').click();
};
