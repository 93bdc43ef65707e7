import { i18n } from '../../../src/locales/index.js';

const AREAS = Object.keys(i18n.getResourceBundle('en', 'translation'));

const RAW_KEY = new RegExp(`(?<![\\w./-])(${AREAS.join('|')})\\.\\w`);
const UNFILLED = /\{\{|\b(undefined|null|NaN|Invalid Date)\b|\[object /;
// This is how an icon font draws a name that it does not have.
const UNKNOWN_ICON = /^\?$/;

const readTexts = () => [
  ...document.body.innerText.split('\n'),
  ...[...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel),
  ...[...document.querySelectorAll('[placeholder]')].map(({ placeholder }) => placeholder),
];

/** What is shown or read aloud in place of a text, a value or an icon. */
export const missingText = async (phone) =>
  (await phone.evaluate(readTexts)).filter((text) =>
    [RAW_KEY, UNFILLED, UNKNOWN_ICON].some((fault) => fault.test(text)),
  );
