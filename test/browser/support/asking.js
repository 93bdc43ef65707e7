import { button, field, openTab } from './steps.js';

export const questionField = (phone) => field(phone, 'Your question');

export const answers = (phone) => phone.getByTestId('answer');

export const openAsk = async (opening) => {
  const phone = await opening;
  await openTab(phone, 'Ask');
  return phone;
};

export const ask = async (phone, question) => {
  await questionField(phone).fill(question);
  await button(phone, 'Send').click();
};

export const openGuide = async (phone, title) => {
  await button(phone, 'Browse the guides').click();
  await phone.getByRole('button', { name: title }).click();
};
