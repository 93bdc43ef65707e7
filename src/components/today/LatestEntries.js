import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  asCounted,
  endOf,
  isRunning,
  lastFeed,
  lastOfType,
  lastSleep,
  sideToStartOn,
} from '../../../rules/care/index.js';
import { CARE_LOOK } from '../../constants/careTypes.js';
import { SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useScreenSize } from '../../context/useScreenSize.js';
import { describeEntryBriefly, describeEntryTime } from '../../utils/describeEntry.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import UploadBadge from '../UploadBadge.js';

const wordsFor = (event, wording) => {
  const { t, format, now } = wording;
  if (!event) return { when: t('today.latest.none') };
  if (isRunning(event, now)) {
    return { when: t('today.latest.now'), what: describeEntryTime(event, wording) };
  }
  const moment = event.type === 'sleep' ? endOf(event, now) : event.startAt;
  return {
    when: format.ago(moment, now),
    what: describeEntryBriefly(asCounted(event, now), wording),
  };
};

const LatestCard = ({ icon, tone, name, when, what, onPress, children }) => (
  <Card style={styles.card} onPress={onPress}>
    <Row gap="xs">
      <Icon name={icon} tone={tone} size={18} />
      <AppText variant="caption" tone={tone} style={styles.name}>
        {name}
      </AppText>
    </Row>
    <AppText variant="label" centred>
      {when}
    </AppText>
    {Boolean(what) && (
      <AppText variant="caption" tone="muted" centred>
        {what}
      </AppText>
    )}
    {children}
  </Card>
);

const LatestRow = ({ name, when, what, children, ...rowProps }) => (
  <ListRow
    title={
      <AppText variant="detail" tone="muted">
        {joinDetails(name, what)}
      </AppText>
    }
    trailing={null}
    {...rowProps}
  >
    <Row gap="xs" spread wrap>
      <AppText variant="strong">{when}</AppText>
      {children}
    </Row>
  </ListRow>
);

const Latest = ({ Look, name, emptyType, event, now, nextSide }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const type = event?.type ?? emptyType;

  return (
    <Look
      {...CARE_LOOK[type]}
      {...wordsFor(event, { t, format, now })}
      name={t(`today.latest.${name}`)}
      onPress={() => navigation.navigate('Log', { type, id: event?.id })}
    >
      {nextSide && <Badge tone="breast" label={t(`today.latest.next.${nextSide}`)} />}
      {event && <UploadBadge record={event} />}
    </Look>
  );
};

const SteadyLatest = memo(Latest);

const SideBySide = ({ children }) => (
  <Row gap="sm" style={styles.row}>
    {children}
  </Row>
);

/** The last feed, nappy and sleep: side by side, or one under the other where that is too tight. */
const LatestEntries = ({ events, now }) => {
  const [Group, Look] = useScreenSize().isNarrow ? [RowGroup, LatestRow] : [SideBySide, LatestCard];
  const shared = { Look, now };
  const feed = lastFeed(events);
  const nextSide = feed && !isRunning(feed, now) && sideToStartOn(events, now);

  return (
    <Group>
      <SteadyLatest {...shared} name="feed" emptyType="breast" event={feed} nextSide={nextSide} />
      <SteadyLatest
        {...shared}
        name="nappy"
        emptyType="nappy"
        event={lastOfType(events, 'nappy')}
      />
      <SteadyLatest {...shared} name="sleep" emptyType="sleep" event={lastSleep(events, now)} />
    </Group>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: SPACE.md,
  },
  name: { flexShrink: 1, fontWeight: '600' },
});

export default LatestEntries;
