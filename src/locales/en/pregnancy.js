import labour from './pregnancy/labour.js';
import maternity from './pregnancy/maternity.js';
import recovery from './pregnancy/recovery.js';
import turningPoints from './pregnancy/turningPoints.js';

export default {
  ...labour,
  ...maternity,
  ...recovery,
  ...turningPoints,

  pregnancy: {
    gestation: '{{weeks}}+{{days}}',
    weeksAndDays: 'weeks + days',
    trimesters: { 1: 'First trimester', 2: 'Second trimester', 3: 'Third trimester' },
    daysToGo_zero: 'Due today',
    daysToGo_one: '1 day to go',
    daysToGo_other: '{{count}} days to go',
    daysBeyond_one: '1 day past the date',
    daysBeyond_other: '{{count}} days past the date',
    due: 'Due {{date}}',
    ahead: 'Coming up',
    earlier: 'Earlier',
    change: 'Change the due date, or archive',
    call: 'Call {{label}}\n{{number}}',
    noAnswer: 'If you cannot reach anyone, call {{number}}.',
    addUnit: 'Save your maternity unit’s number',
    views: { weeks: 'Weeks', todos: 'To-dos', checks: 'Checks' },
    tools: {
      label: 'Pregnancy tools',
      Kicks: 'Kicks',
      Contractions: 'Contractions',
      MaternityRecord: 'Record',
    },
    past: { title: 'Pregnancy records', detail: 'From before {{name}} was born' },
    weeks: {
      choose: 'Week of pregnancy',
      number: 'Week {{week}}',
      size: 'About the size of {{size}}',
      headToBottom: 'Average, head to bottom',
      headToHeel: 'Average, head to heel',
      weight: 'Average weight',
      grams: '{{grams}} g',
      baby: 'Your baby',
      body: 'Your body',
      tip: 'Good to know',
    },
    todos: {
      current: 'To do',
      thisWeek: 'This week',
      ofWeek: 'To do in week {{week}}',
      fromWeek: 'From week {{week}}',
      add: 'Add a to-do',
      edit: 'Edit to-do',
      editLabel: 'Edit: {{text}}',
      text: 'What needs doing?',
      shared: 'Everyone in your household can see it and tick it off.',
      week: 'Show it from',
      weekUnit: 'weeks',
    },
    checks: {
      next: 'Next checks',
      now: 'Around now',
      open: 'Any time until {{to}}',
      ahead: '{{from}} to {{to}}',
      window: '{{from}} to {{to}} · {{fromWeek}}+0\u00a0to\u00a0{{toWeek}}+6',
    },
  },

  common: { showEarlier: 'Show earlier' },

  time: {
    seconds: '{{seconds}}\u00a0s',
    minutesAndSeconds: '{{minutes}}\u00a0min {{seconds}}\u00a0s',
  },

  validation: {
    pregnancyWeek: 'Enter a whole week from 4 to 42.',
    contractionLength: 'Enter the length in seconds, from 1 to 600.',
    bloodPressure: 'Enter both numbers, the higher first, like 120 and 80.',
    adultWeight: 'Enter your own weight, from 30 to 300 kg (67 to 661 lb).',
    fundalHeight: 'Enter a height from 5 to 60 cm (2 to 23 in).',
    heartRate: 'Enter the beats per minute, from 50 to 240.',
    birthFarFromDueDate: 'That’s a long way from the due date. Please check it.',
  },
};
