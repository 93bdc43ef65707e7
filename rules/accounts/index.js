// What people type to sign in and to share a household. A message is the key of a UI text.
import { z } from 'zod';

import { NAME_LENGTH, requiredText } from '../records/fields.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const INVITE_CODE_LENGTH = 8;
export const INVITE_HOURS = 48;

const EMAIL_LENGTH = 254;

/** Codes get pasted with spaces and dashes, and typed in either case. */
const typedCode = (pattern, message) =>
  z
    .string(message)
    .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
    .regex(pattern, message);

const isTimeZone = (timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

export const emailSchema = z
  .string('validation.email')
  .trim()
  .toLowerCase()
  .max(EMAIL_LENGTH, 'validation.email')
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, error: 'validation.email', abort: true })
      .regex(/\.[^.@]{2,}$/, 'validation.email'),
  );

export const signInCodeSchema = typedCode(
  new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
  'validation.signInCode',
);

export const inviteCodeSchema = typedCode(
  new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`),
  'validation.inviteCode',
);

export const displayNameSchema = requiredText(NAME_LENGTH);

/** ISO 3166-1 alpha-2. */
export const countrySchema = typedCode(/^[A-Z]{2}$/, 'validation.choiceNeeded');

export const timeZoneSchema = z
  .string('validation.invalid')
  .refine(isTimeZone, 'validation.invalid');
