import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { visitsOf } from '../../../rules/schedules/index.js';
import AppButton from '../AppButton.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import AppointmentRow from './AppointmentRow.js';

/** Shows the first few visits of a part of the plan, and the rest on request. */
const PlanSection = ({ title, appointments, visitsAtFirst = Infinity, children }) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (appointments.length === 0) return null;

  const shown = visitsOf(appointments)
    .slice(0, showsAll ? Infinity : visitsAtFirst)
    .flatMap((visit) => visit.appointments);
  const hiddenCount = appointments.length - shown.length;

  return (
    <Section title={title}>
      <RowGroup role="group" aria-label={title}>
        {shown.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
        {hiddenCount > 0 && (
          <AppButton
            variant="text"
            label={t('schedules.showMore', { count: hiddenCount })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {children}
      </RowGroup>
    </Section>
  );
};

export default PlanSection;
