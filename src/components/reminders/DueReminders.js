import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isDue } from '../../../rules/reminders/index.js';
import { useChildren } from '../../context/ChildContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useNow } from '../../context/useClock.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';
import DoubleDoseNotices from '../medicines/DoubleDoseNotices.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import { useDismissed } from '../../context/useDismissed.js';
import { useReminderDelivery } from './useReminderDelivery.js';
import { useOpenReminder } from './useReminderTaps.js';
import { useWantedReminders } from './useWantedReminders.js';

const ReminderRow = ({ text, reminder, onDismiss }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const openReminder = useOpenReminder();

  return (
    <Row gap="sm">
      <ListRow
        icon="notifications-active"
        tone="amber"
        title={<AppText variant="label">{text}</AppText>}
        detail={format.dayAndTime(reminder.at)}
        trailing={null}
        style={styles.reminder}
        onPress={() => openReminder(reminder.target)}
      />
      <RoundButton soft icon="close" label={t('reminders.dismiss', { text })} onPress={onDismiss} />
    </Row>
  );
};

const ReminderList = () => {
  const { t } = useTranslation();
  const now = useNow();
  const { isDismissed, dismiss } = useDismissed();
  const due = useWantedReminders().filter((one) => isDue(one, now) && !isDismissed(one.id));

  if (due.length === 0) return null;

  // Several doses of one medicine say the same, and are shown once.
  const byText = groups(due, ({ text }) => t(text.key, text.values));

  return (
    <RowGroup role="group" aria-label={t('reminders.title')}>
      {byText.map(([text, alike]) => (
        <ReminderRow
          key={text}
          text={text}
          reminder={alike.at(-1)}
          onDismiss={() => dismiss(...alike.map(({ id }) => id))}
        />
      ))}
    </RowGroup>
  );
};

/**
 * What must not be missed, whichever child is selected: a dose that was logged twice and, on a
 * phone that shows no notifications, the reminders that have fallen due.
 */
const DueReminders = () => {
  const { children } = useChildren();
  const delivery = useReminderDelivery();

  return (
    <>
      {children.map((child) => (
        <DoubleDoseNotices key={child.id} child={child} />
      ))}
      {(delivery === 'off' || delivery === 'denied') && <ReminderList />}
    </>
  );
};

const styles = StyleSheet.create({
  reminder: { flex: 1 },
});

export default DueReminders;
