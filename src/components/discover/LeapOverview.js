import { useTranslation } from 'react-i18next';

import { currentOrNextLeapOn, leapWindowOn } from '../../../rules/development/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../context/useClock.js';
import { leaps } from '../../data/leaps/index.js';
import { describeLeapTiming } from '../../utils/describeDevelopment.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import SwitchRow from '../SwitchRow.js';
import CardHeading from './CardHeading.js';
import EvidenceNote from './EvidenceNote.js';
import IllnessNotice from './IllnessNotice.js';
import LeapRow from './LeapRow.js';
import LeapTimeline from './LeapTimeline.js';
import { LEAP_TONE } from './look.js';
import { useLeapReminders } from './useLeapReminders.js';

const LeapOverview = ({ child }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { remindable, hasReminder, setReminders } = useLeapReminders(child);
  const nearest = currentOrNextLeapOn(child, today, leaps);
  const state = nearest ? describeLeapTiming(nearest, { t, format }) : t('discover.leaps.allPast');

  return (
    <>
      <Card>
        {nearest ? (
          <CardHeading
            tone={LEAP_TONE}
            label={t(`discover.leaps.${nearest.status}`, { number: nearest.leap.number })}
            title={state}
          />
        ) : (
          <AppText variant="strong">{state}</AppText>
        )}
        <LeapTimeline
          key={child.id}
          child={child}
          summary={t('discover.leaps.timeline', { state })}
        />
        <AppText variant="detail" tone="muted">
          {t('discover.leaps.countedFrom', { date: format.fullDate(child.dueDate) })}
        </AppText>
      </Card>

      {remindable.length > 0 && (
        <RowGroup>
          <SwitchRow
            icon="notifications-none"
            tone={LEAP_TONE}
            title={t('discover.leaps.remindAll')}
            detail={t('discover.leaps.remindAllDetail')}
            value={remindable.every(hasReminder)}
            onChange={(isOn) => setReminders(remindable, isOn)}
          />
        </RowGroup>
      )}

      <Section title={t('discover.leaps.all')}>
        <RowGroup>
          {leaps.map((leap) => (
            <LeapRow
              key={leap.number}
              leapWindow={leapWindowOn(child, today, leap)}
              isNearest={leap === nearest?.leap}
              hasReminder={remindable.includes(leap) && hasReminder(leap)}
            />
          ))}
        </RowGroup>
      </Section>
      <IllnessNotice />
      <EvidenceNote />
    </>
  );
};

export default LeapOverview;
