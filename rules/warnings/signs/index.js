import { breathingSigns } from './baby/breathing.js';

export const SIGNS = [...breathingSigns].map((sign) => ({ ...sign, subject: 'baby' }));
