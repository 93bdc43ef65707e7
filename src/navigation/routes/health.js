export const healthRoutes = [
  { name: 'Health', load: () => require('../../screens/health/HealthRecordScreen.js') },
  {
    name: 'Measurement',
    load: () => require('../../screens/growth/MeasurementScreen.js'),
    isSheet: true,
  },
  {
    name: 'Appointment',
    load: () => require('../../screens/schedules/AppointmentScreen.js'),
    isSheet: true,
  },
  {
    name: 'TickOff',
    load: () => require('../../screens/schedules/TickOffScreen.js'),
    isSheet: true,
  },
];
