import { randomUUID } from 'node:crypto';

export const newEmail = () => `${randomUUID()}@example.org`;
