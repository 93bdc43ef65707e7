import AppText from './AppText.js';

/** The title of a card or a section, one level below the screen's. */
const Heading = (textProps) => (
  <AppText role="heading" aria-level={2} variant="heading" {...textProps} />
);

export default Heading;
