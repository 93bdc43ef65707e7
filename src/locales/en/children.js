export default {
  children: {
    title: 'Children',
    unnamed: 'Baby',
    add: 'Add a child or pregnancy',
    switch: 'Switch child',
    switchLabel: '{{name}}, {{age}}. Switch child',
    archiveOrDelete: 'Archive or delete',
    later: 'I’ll do this later',
    finish: 'Finish',
    step: 'Step {{step}} of {{steps}}',
    name: 'Name',
    name_pregnancy: 'Name or nickname (optional)',
    birthDate: 'Date of birth',
    dueDate: 'Due date',
    optionalDueDate: 'Due date (optional)',
    dueDateHint: 'Leaps are counted from it, and so is corrected age after an early birth.',
    sex: 'Sex',
    sexHint: 'Growth curves differ for girls and boys.',
    sexes: { f: 'Girl', m: 'Boy', unknown: 'Not given' },
    birthWeight: 'Birth weight',
    birthLength: 'Birth length',
    modes: {
      pregnancy: 'We’re expecting',
      pregnancyDetail: 'Follow each week',
      baby: 'Baby is here',
      babyDetail: 'Log the days',
    },
    steps: {
      mode: {
        title: 'Where are you just now?',
        text: 'You can add twins, siblings or a pregnancy at any time.',
      },
      pregnancy: {
        title: 'When is your baby due?',
        text: 'An estimate is fine. You can change it after a scan.',
      },
      baby: { title: 'Tell us about your baby', text: 'Only your household sees this.' },
      details: {
        title: 'Two details that help',
        text: 'Both are optional, and you can add them later.',
      },
      size: {
        title: 'How big at birth?',
        text: 'This becomes the first point on the growth chart. Leave it empty if it isn’t to hand.',
      },
    },
    none: {
      title: 'Here when you need us',
      text: 'There’s nothing to show just now. Your own notes, your household and your settings are under Family.',
      action: 'Go to Family',
    },
  },

  family: {
    tools: 'Share and bring along',
    Health: { title: 'Health record', detail: 'Growth and check-ups' },
    ForYou: { title: 'For you', detail: 'Recovery and mood' },
    Household: { title: 'Household', detail: 'Members and invites' },
    Settings: { title: 'Settings', detail: 'Privacy and units' },
    Report: {
      title: 'Report for an appointment',
      detail: 'A PDF for the midwife or paediatrician',
    },
    Import: { title: 'Import your history', detail: 'From another tracker, or a Lullwren export' },
  },
};
