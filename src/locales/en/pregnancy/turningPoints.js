export default {
  birth: {
    title: 'Baby is here',
    invitation: 'Move on to feeds, nappies and sleep',
    intro:
      'A name and a date are enough for now. Your due date and pregnancy records are all kept.',
    baby: 'Baby {{number}}',
    remove: 'Remove baby {{number}}',
    addBaby_one: 'Add a twin',
    addBaby_other: 'Add another baby',
    save: 'Save the birth',
    welcome_one: 'Welcome to the world, {{name}}',
    welcome_other: 'Welcome to the world, little ones',
  },

  archive: {
    unnamed: 'Pregnancy',
    list: 'Archived',
    listText: 'What you archive is kept here for as long as you like, with no reminders.',
    since: 'Archived on {{date}}',
    forYouStays:
      'Whichever you choose, “For you” stays under Family, with your own notes and support.',
    archive: {
      title: 'Put away for now',
      text: 'Cards and reminders stop for everyone in your household. All records are kept, and you can bring them back at any time.',
      action: 'Archive',
      done: 'Archived',
    },
    restore: {
      title: 'Kept safe',
      text: 'If you bring this back, its cards and reminders return for everyone in your household.',
      action: 'Bring back',
      done: 'Brought back',
    },
    delete: {
      title: 'Remove for good',
      text: 'Cards and reminders stop, and the records and documents go too, for everyone in your household.',
      question: 'Delete for everyone?',
      warning:
        'You won’t be able to bring these records back later. If you might want them one day, archive them instead.',
      confirm: 'Delete for everyone',
    },
  },
};
