export default {
  reminders: {
    title: 'Reminders',
    dismiss: 'Dismiss: {{text}}',
    notifications: 'Notifications',
    delivery: 'Medicines, check-ups, vaccinations and leaps',
    delivery_off: 'Off. Reminders show on Today instead.',
    delivery_denied: 'Blocked by this phone. Reminders show on Today instead.',
    blocked: {
      title: 'Notifications are blocked',
      message:
        'Allow them for Lullwren in your phone’s settings. Until then, reminders show on Today.',
      open: 'Open phone settings',
    },
  },
};
