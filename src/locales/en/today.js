export default {
  today: {
    tiles: {
      label: 'Quick log',
      breast: 'Breast',
      bottle: 'Bottle',
      nappy: 'Nappy',
      sleep: 'Sleep',
      wake: 'Awake',
      more: 'More',
    },
    empty: {
      title: 'Log your first feed',
      import: 'Bring a log from another app',
      text: 'Tap Breast or Bottle below. With each entry, Lullwren learns a little more of {{name}}’s rhythm.',
    },
    quiet: {
      title: 'Nothing logged lately',
      text: '{{name}}’s earlier entries are in History. Pick up again whenever it helps.',
    },
    latest: {
      feed: 'Last feed',
      nappy: 'Last nappy',
      sleep: 'Last sleep',
      none: 'None yet',
      now: 'Now',
      next: { left: 'Left next', right: 'Right next' },
    },
    corridor: {
      title: 'Today so far',
      feeds_one: '1 feed',
      feeds_other: '{{today}} feeds',
      bottleMl: '{{today}} bottle',
      breastMs: '{{today}} breast',
      usually: 'usually {{from}} to {{to}}',
      usuallyAbout: 'usually {{to}}',
      explained: 'The band is {{name}}’s usual whole day, not a target.',
      learning: 'After three days of feeds, {{name}}’s usual range shows here.',
    },
  },

  forecast: {
    title: 'What’s likely next',
    now: 'Now',
    kinds: { feed: 'Next feed', nappy: 'Next nappy', tired: 'Tired', wake: 'Waking' },
    confidence: { low: 'low', medium: 'medium', high: 'high' },
    rowLabel: '{{name}}, {{window}}, {{outlook}}, {{level}} confidence',
    looseWindow: 'Any time {{from}}–{{to}}',
    outlook: {
      ahead: 'in {{duration}} or so',
      soon: 'soon',
      open: 'about now',
      past: 'window has passed',
    },
    cues: '{{name}}’s cues matter more than the clock.',
    why: {
      countedFrom: {
        feed: 'From the feed at {{time}}',
        nappy: 'From the nappy at {{time}}',
        tired: 'From waking at {{time}}',
        wake: 'From falling asleep at {{time}}',
      },
      learned: 'At this time of day, it has been {{from}} to {{to}} about half of the time.',
      byAge: '{{from}} to {{to}} is our starting guess for this age.',
      confidence: { low: 'Low confidence', medium: 'Medium confidence', high: 'High confidence' },
      learnedCount:
        'Learnt from {{count}} intervals in the last 14 days. The last 3 days count double.',
      byAgeCount:
        'Your own rhythm takes over after {{needed}} intervals. We have {{count}} so far.',
      cuesTitle: 'Cues matter more than the clock',
      cues: {
        feed: 'Stirring, rooting and hands to the mouth mean it’s time, whatever the window says.',
        nappy: 'Change a nappy whenever it needs it. Fewer wet ones than usual are worth a call.',
        tired: 'Yawning, looking away and rubbing eyes say more than any window.',
        wake: 'Sleeps vary a lot. If you’ve been advised to wake your baby for feeds, keep to that.',
      },
    },
  },
};
