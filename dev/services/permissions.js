import { phoneState } from './phoneState.js';

const ANSWERS_TO_PROMPT = { undetermined: 'granted', declines: 'denied' };

export const setPermission = (name, value) =>
  phoneState.set({ permissions: { ...phoneState.get().permissions, [name]: value } });

export const readPermission = (name) => {
  const value = phoneState.get().permissions[name];
  return value in ANSWERS_TO_PROMPT ? 'undetermined' : value;
};

export const requestPermission = async (name) => {
  const answer = ANSWERS_TO_PROMPT[phoneState.get().permissions[name]];
  if (answer) await setPermission(name, answer);
  return readPermission(name);
};
