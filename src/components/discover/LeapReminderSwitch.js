import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext.js';
import RowGroup from '../RowGroup.js';
import SwitchRow from '../SwitchRow.js';
import { LEAP_TONE } from './look.js';
import { useLeapReminders } from './useLeapReminders.js';

/** The reminder for this leap or, once that moment has gone, for the next that can have one. */
const LeapReminderSwitch = ({ child, leap }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { remindable, hasReminder, timeOf, setReminders } = useLeapReminders(child);
  const target = remindable.find(({ number }) => number >= leap.number);
  if (!target) return null;

  return (
    <RowGroup>
      <SwitchRow
        icon="notifications-none"
        tone={LEAP_TONE}
        title={t(target === leap ? 'discover.leaps.remind' : 'discover.leaps.remindNext')}
        detail={format.dayAndTime(timeOf(target))}
        value={hasReminder(target)}
        onChange={(isOn) => setReminders([target], isOn)}
      />
    </RowGroup>
  );
};

export default LeapReminderSwitch;
