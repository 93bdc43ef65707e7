import { groups } from 'd3-array';

/** Appointments that fall on one date, or were done on one, share a visit. */
export const visitsOf = (appointments) =>
  groups(appointments, ({ doneOn, dueFrom }) => doneOn ?? dueFrom).map(([date, together]) => ({
    date,
    appointments: together,
  }));

export const withStatus = (appointments, ...statuses) =>
  appointments.filter(({ status }) => statuses.includes(status));
