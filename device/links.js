import { Linking } from 'react-native';

// In "+49 (0)30 …" the bracketed zero is dialled only without the country code.
const OPTIONAL_ZERO = /(\+\d+)[\s)]*\(0\)/;

export const toTelUrl = (number) =>
  `tel:${number.replace(OPTIONAL_ZERO, '$1').replace(/[^\d+]/g, '')}`;

/** @type {Links} */
export const links = {
  call: (number) => Linking.openURL(toTelUrl(number)),
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
