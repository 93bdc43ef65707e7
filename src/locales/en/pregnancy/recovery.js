// No text here mentions a baby, since the reader may have lost hers.
export default {
  recovery: {
    title: 'For you',
    private: 'Private. Your household can’t see this.',
    views: { mood: 'Mood', exercises: 'Exercises', body: 'Body' },
    crisis:
      'Feeling like this is not your fault, and you do not have to carry it alone. Please talk to someone now.',
    signs: {
      title: 'Signs that need help now',
      detail: 'Worth reading once, before you need it',
      emergency: 'Call an ambulance',
      urgent: 'Phone a midwife or doctor now',
      notComplete: 'No list covers everything. If you are worried, that is reason enough to phone.',
    },
  },

  mood: {
    question: 'How are you today?',
    label: 'Mood',
    scores: { 1: 'Very low', 2: 'Low', 3: 'So-so', 4: 'Good', 5: 'Great' },
    addNote: 'Add a note',
    editNote: 'Edit today’s note',
    notePlaceholder: 'Whatever is on your mind',
    trend: 'Last two weeks',
    history: 'Your check-ins',
    directions: {
      unknown:
        'One tap a day is enough. With a few check-ins in each week, you will see how they compare.',
      lighter: 'This week has felt lighter than the one before.',
      level: 'This week has felt much like the one before.',
      heavier: 'This week has felt heavier than the one before.',
    },
    support: {
      title: 'You’ve had several hard days',
      text: 'That is a lot to carry, and it is not your fault. Your midwife or doctor would want to know, and can help. If you would like to talk to someone today:',
    },
  },

  body: {
    notes: 'Your notes',
    note: 'Body note',
    add: 'Write a body note',
    question: 'How is your body?',
    placeholder: 'Bleeding, soreness, energy, anything to ask about',
    when: 'When',
    empty: 'Jot down what you notice, so that it is to hand at your next appointment.',
    topics: 'What is normal in recovery',
    topicsAhead: 'What to expect after the birth',
    parts: { usual: 'What is usual', helps: 'What helps', ask: 'When to ask a midwife or doctor' },
  },

  exercises: {
    ownPace: 'At your own pace',
    weeksOn_zero: 'Your first week of recovery',
    weeksOn_one: '1 week into recovery',
    weeksOn_other: '{{count}} weeks into recovery',
    daysThisWeek_zero: 'One minute is enough to begin',
    daysThisWeek_one: 'Active on 1 of the last 7 days',
    daysThisWeek_other: 'Active on {{count}} of the last 7 days',
    daysInAll_one: '1 day in all',
    daysInAll_other: '{{count}} days in all',
    caesarean: 'I had a caesarean',
    caesareanDetail: 'A gentler path, with more time to heal',
    caesareanNote: 'After a caesarean',
    countFrom: 'Count the weeks from',
    noDate: 'Choose a date, if you wish',
    dateHint: 'The day that your recovery began. It only decides which exercises are suggested.',
    inPregnancy: 'While you are pregnant',
    inPregnancySummary:
      'A pelvic floor that you know well is easier to find again afterwards. The recovery stages appear here when you need them.',
    forNow: 'For now',
    fromWeeks_zero: 'From the start',
    fromWeeks_other: 'From {{count}} weeks',
    tooSoon:
      'This one is meant for {{weeks}} weeks into recovery or later. Before then, ask your midwife or physiotherapist first.',
    extent: '{{rounds}} rounds · about {{length}}',
    doneToday: 'Done today',
    markDone: 'Mark as done today',
    noted: 'Noted for today',
    stopTitle: 'It should never hurt',
    stopText:
      'Stop and ask your midwife or doctor if you notice pain, more bleeding, leaking, heaviness low down or a bulge along your tummy. Wait while you have a catheter, and ask first after a severe tear.',
    stopInPregnancy:
      'Stop and phone your midwife if you have pain, bleeding, tightenings, leaking fluid or dizziness.',
    actions: { start: 'Start', pause: 'Pause', resume: 'Carry on', again: 'Go again' },
    guide: {
      waiting: 'Ready when you are',
      ready: 'Get comfortable',
      done: 'All done',
      plan: '{{rounds}} rounds of {{hold}} s, then {{release}} s',
      round: 'Round {{round}} of {{rounds}}',
      progress: 'Progress through this exercise',
    },
  },
};
