import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { asCounted } from '../../../rules/care/index.js';
import { timeOnDate } from '../../../rules/summaries/index.js';
import { CARE_LOOK } from '../../constants/careTypes.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useAuthorName } from '../../context/SessionContext.js';
import { usePalette } from '../../context/usePalette.js';
import { describeEntry, describeEntryTime } from '../../utils/describeEntry.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';
import UploadBadge from '../UploadBadge.js';

const useRemarks = (event, date) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const share = event.type === 'sleep' && event.endAt ? timeOnDate(event, date, timeZone) : 0;
  const crossesMidnight = share > 0 && share < event.endAt - event.startAt;

  return [
    crossesMidnight && t('log.entry.onThisDay', { duration: format.duration(share) }),
    event.firstTries?.length > 0 && t('log.firstTry', { foods: event.firstTries.join(', ') }),
    event.note,
  ].filter(Boolean);
};

const EntryRow = ({ event: stored, date, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const authorName = useAuthorName();
  const wording = { t, format: useFormat(), now };
  const event = asCounted(stored, now);
  const remarks = useRemarks(event, date);

  return (
    <ListRow
      {...CARE_LOOK[event.type]}
      title={t(`log.types.${event.type}`)}
      detail={describeEntry(event, wording)}
      style={[styles.row, { backgroundColor: palette.card }]}
      onPress={() => navigation.navigate('Log', { type: event.type, id: event.id })}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="label">{describeEntryTime(event, wording)}</AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.author}>
            {authorName(event.authorId)}
          </AppText>
          <UploadBadge record={event} />
        </View>
      }
    >
      {remarks.length > 0 && (
        <AppText variant="detail" numberOfLines={4}>
          {remarks.join('\n')}
        </AppText>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: { marginBottom: 6, paddingHorizontal: SPACE.md, borderRadius: RADIUS.row },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '38%' },
  author: { maxWidth: '100%' },
});

export default memo(EntryRow);
