import growth from './growth.js';
import schedules from './schedules.js';

export default {
  growth,
  schedules,

  health: {
    title: 'Health record',
    tabs: {
      growth: 'Growth',
      checkups: 'Check-ups',
      vaccinations: 'Vaccinations',
      medicines: 'Medicines',
      documents: 'Documents',
    },
  },

  healthStore: {
    title: 'Copy to the phone’s health app',
    detail:
      'Your child’s weights and lengths land in the phone owner’s own profile, as if they were theirs.',
    denied: 'Not allowed. You can allow it in the phone’s settings. Measurements stay in Lullwren.',
    unavailable: 'Not available in this version. Measurements stay in Lullwren.',
    failed: 'A measurement couldn’t be copied to the health app. We’ll try again.',
  },

  validation: {
    beforeBirth: 'That’s before the birth. Please check the date.',
    doseNumber: 'Please choose which dose it is.',
  },
};
