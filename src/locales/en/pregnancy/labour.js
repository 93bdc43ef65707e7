export default {
  contractions: {
    title: 'Contractions',
    start: 'Start contraction',
    stop: 'Stop contraction',
    howTo:
      'Tap the button as a contraction begins, and again when it has faded. The screen stays on, and your partner sees the same list.',
    none: 'No contractions were timed.',
    underWay: 'Contraction under way',
    lastHour: 'Last hour',
    inLastHour_one: '1 contraction in the last hour',
    inLastHour_other: '{{count}} contractions in the last hour',
    count: 'In all',
    averageLength: 'Average length',
    averageInterval: 'Average interval',
    anHourAgo: '1 h ago',
    now: 'Now',
    lasted: 'Lasted {{duration}}',
    apart: '{{interval}} apart',
    running: 'Under way',
    notStopped: 'Not stopped: add its length',
    repeat: 'Timed twice, counted once',
    add: 'Add a contraction',
    edit: 'Edit contraction',
    started: 'Started',
    length: 'Length',
    seconds: 'seconds',
    timeToPhone: 'Time to phone',
    phoneNow: 'Phone your maternity unit now',
    phoneNow_preterm: 'Contractions before 37 weeks? Phone\u00a0now',
    reasons: {
      preterm:
        'Do not wait for a pattern or time them first. If you think labour might be starting, your maternity unit needs to know, day or night.',
      tooLong:
        'A contraction has been timed at over 2 minutes, and they need to know at once. If the timer was simply left running, correct it below.',
      tooFrequent:
        'You have had 6 or more contractions within 10 minutes. They need to know at once.',
      regular:
        'Contractions have come about 5 minutes apart or closer. A midwife will talk through what to do next.',
      steady:
        'Contractions have been 10 minutes apart or closer for an hour. A midwife will talk through what to do next.',
    },
    when: {
      title: 'When to phone',
      preterm: 'Before 37 weeks, phone for any sign of labour. Also phone at once if:',
      term: 'Phone when contractions are 5 minutes apart, start to start, or whenever you think labour has begun. Second babies often come faster. Phone at once if:',
      term_steady:
        'Phone when contractions are 5 minutes apart, or under 10 for an hour, or whenever you think labour has begun. Your clinic’s own advice comes first, and second babies often come faster. Phone at once if:',
      atOnce: [
        'Your waters break, or you bleed',
        'Your baby moves less or differently',
        'A contraction lasts over 2 minutes, or 6 come in 10 minutes',
        'You are worried, for any reason',
      ],
      ambulance:
        'Call an ambulance for heavy bleeding, a fit or collapse, a cord that you can see or feel, or a baby who is coming now.',
    },
  },

  kicks: {
    title: 'Kick counter',
    phoneTitle: 'Fewer or changed movements? Phone\u00a0now',
    phoneText: 'Day or night, every time. Do not wait, and do not count first.',
    noTargetTitle: 'There is no target',
    noTarget:
      'Counting only helps you learn your baby’s own pattern. No count, app or home doppler can tell you that your baby is well.',
    early:
      'First movements are usually felt between 16 and 24 weeks. Tell your midwife if you have felt none by 24.',
    none: 'No movements were counted.',
    start: 'Start counting',
    felt: 'I felt a movement',
    takeBack: 'Take the last one back',
    finish: 'Finish',
    saved: 'Saved. If movements seem fewer or different, phone now.',
    noneFelt:
      'You noted no movements. If your baby has been still, or is moving less than usual, phone your maternity unit now, day or night.',
    summary_one: '1 movement in {{length}}',
    summary_other: '{{count}} movements in {{length}}',
    soFar_one: '1 movement so far',
    soFar_other: '{{count}} movements so far',
    deleteLabel: 'Delete the session of {{when}}',
  },
};
