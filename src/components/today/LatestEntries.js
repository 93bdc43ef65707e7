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
import { describeEntryBriefly, describeEntryTime } from '../../utils/describeEntry.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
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

const Latest = ({ name, emptyType, event, now, nextSide }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const type = event?.type ?? emptyType;
  const { icon, tone } = CARE_LOOK[type];
  const { when, what } = wordsFor(event, { t, format, now });

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Log', { type, id: event?.id })}>
      <Row gap="xs" wrap>
        <Icon name={icon} tone={tone} size={18} />
        <AppText variant="caption" tone={tone} style={styles.name}>
          {t(`today.latest.${name}`)}
        </AppText>
      </Row>
      <AppText variant="label">{when}</AppText>
      {Boolean(what) && (
        <AppText variant="caption" tone="muted">
          {what}
        </AppText>
      )}
      {nextSide && <Badge tone="breast" label={t(`today.latest.next.${nextSide}`)} />}
      {event && <UploadBadge record={event} />}
    </Card>
  );
};

const SteadyLatest = memo(Latest);

/** The last feed, nappy and sleep, side by side. */
const LatestEntries = ({ events, now }) => {
  const feed = lastFeed(events);
  const nextSide = feed && !isRunning(feed, now) && sideToStartOn(events, now);

  return (
    <Row gap="sm" style={styles.row}>
      <SteadyLatest name="feed" emptyType="breast" event={feed} now={now} nextSide={nextSide} />
      <SteadyLatest name="nappy" emptyType="nappy" event={lastOfType(events, 'nappy')} now={now} />
      <SteadyLatest name="sleep" emptyType="sleep" event={lastSleep(events, now)} now={now} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs, padding: SPACE.md, paddingRight: 6 },
  name: { fontWeight: '600' },
});

export default LatestEntries;
