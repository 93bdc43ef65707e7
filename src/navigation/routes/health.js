import MeasurementScreen from '../../screens/growth/MeasurementScreen.js';
import HealthScreen from '../../screens/health/HealthScreen.js';
import AppointmentScreen from '../../screens/schedules/AppointmentScreen.js';
import TickOffScreen from '../../screens/schedules/TickOffScreen.js';

export const healthRoutes = [
  { name: 'Health', component: HealthScreen },
  { name: 'Measurement', component: MeasurementScreen, isSheet: true },
  { name: 'Appointment', component: AppointmentScreen, isSheet: true },
  { name: 'TickOff', component: TickOffScreen, isSheet: true },
];
