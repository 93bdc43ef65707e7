/** A type of entry keeps its tone and icon in tiles, rows and charts. */
export const CARE_LOOK = {
  breast: { tone: 'breast', icon: 'mother-nurse' },
  bottle: { tone: 'primary', icon: 'baby-bottle' },
  nappy: { tone: 'nappy', icon: 'baby-changing-station' },
  sleep: { tone: 'sleep', icon: 'bedtime' },
  pump: { tone: 'teal', icon: 'water-drop' },
  solids: { tone: 'amber', icon: 'restaurant' },
  temperature: { tone: 'coral', icon: 'thermostat' },
  note: { tone: 'neutral', icon: 'edit-note' },
};

/** The feed forecast looks like the last feed. */
export const FORECAST_LOOK = {
  nappy: CARE_LOOK.nappy,
  tired: CARE_LOOK.sleep,
  wake: { tone: 'sleep', icon: 'wb-sunny' },
};

/** The tone of each figure in a day's summary. */
export const FIGURE_TONES = {
  feeds: 'breast',
  breastMs: 'breast',
  bottleMl: 'primary',
  nappies: 'nappy',
  sleepMs: 'sleep',
  pumpedMl: 'teal',
};
