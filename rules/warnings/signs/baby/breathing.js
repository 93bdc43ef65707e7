import { close, words } from '../../concepts.js';

const breathing = words({ en: 'breath*', de: 'atmet, atmen, atmung, luft' });
const failing = words({ en: 'not, isnt, cant, stopped, struggling', de: 'nicht, keine, kaum' });

export const breathingSigns = [
  { sign: 'breathing', help: 'ambulance', when: [close(breathing, failing)] },
];
