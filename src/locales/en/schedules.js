export default {
  checkup: {
    add: 'Add a check-up',
    name: 'Name of the check-up',
    about: '{{about}}.',
    reminder_one: '{{name}} has a check-up due soon: {{titles}}.',
    reminder_other: '{{name}} has check-ups due soon: {{titles}}.',
  },
  vaccination: {
    add: 'Add a vaccination',
    name: 'Vaccine',
    about: 'Protects against {{about}}.',
    reminder_one: '{{name}} has a vaccination due soon: {{titles}}.',
    reminder_other: '{{name}} has vaccinations due soon: {{titles}}.',
  },

  progress: '{{done}} of {{total}} done',
  sections: {
    due: 'Due now',
    earlier: 'Not ticked off yet',
    upcoming: 'Coming up',
    done: 'Done',
    past: 'Passed or not needed',
  },
  showMore: 'Show {{count}} more',
  nameAndDose: '{{name}}, dose {{doseNo}}',
  dates: {
    window: '{{from}} to {{to}}',
    due: 'Best by {{date}}',
    booked: 'Planned for {{date}}',
    since: 'Recommended since {{date}}',
    stillOpen: 'Still possible until {{date}}',
    closed: 'Not usually offered after {{date}}',
    done: 'Done on {{date}}',
  },
  movedAfterLastDose: 'The dates have moved, to keep the gap after the last dose.',
  lastDate: 'It is not usually offered after {{date}}.',
  doctorDecides: 'Schedules change. Your doctor’s advice and your child’s own booklet come first.',

  none: {
    title: 'We have no schedule for your country',
    text_baby:
      'Add the dates from your child’s booklet or your doctor, and we’ll remind you a week before each.',
    text_pregnancy:
      'Once your baby is here, add the dates from your doctor, and we’ll remind you a week before each.',
  },
  expected: {
    title: 'After the birth',
    text: 'This is what’s ahead. Dates and reminders follow once your baby is here.',
  },

  dose: 'Dose (optional)',
  outcome: 'Status',
  outcomes: { planned: 'Planned', done: 'Done', skipped: 'Not needed' },
  dateFields: {
    planned: { label: 'Planned for', hint: 'We’ll remind you a week before.' },
    done: { label: 'Done on', hint: 'Leave it empty if you don’t know.' },
  },

  tickOff: {
    due: 'Tick off together',
    earlier: 'Mark earlier ones done',
    earlierText:
      'Compare with {{name}}’s booklet, and untick any that didn’t happen. You can add dates later.',
    save: 'Mark {{count}} as done',
    save_zero: 'Mark as done',
    saved: '{{count}} marked as done',
  },
};
