import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useHasPlus } from '../../context/SessionContext.js';
import { usePalette, useTone } from '../../context/usePalette.js';
import { describeChapterAge } from '../../utils/describeDevelopment.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import ProgressBar from '../ProgressBar.js';
import Row from '../Row.js';
import Compass from './Compass.js';
import { JOURNEY_TONE, MILESTONE_TONE } from './look.js';
import PathLeg, { BEND_HEIGHT, LANE_WIDTH } from './PathLeg.js';

const Marker = ({ icon, status }) => {
  const { card, shadow } = usePalette();
  const { ink, fill, onFill } = useTone(JOURNEY_TONE);
  if (status === 'current') return <Compass size={LANE_WIDTH} />;

  const isPast = status === 'past';
  return (
    <View style={[styles.marker, { backgroundColor: isPast ? fill : card, boxShadow: shadow }]}>
      <Icon name={icon} color={isPast ? onFill : ink} size={24} />
    </View>
  );
};

/** A chapter beside the path, with the milestones that were `reached` during it. */
const PathStop = ({ chapter, progress, reached, onLayout, ...leg }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  const { ink } = useTone(JOURNEY_TONE);
  const isCurrent = leg.status === 'current';

  return (
    <View style={[styles.stop, !leg.isOnLeft && styles.mirrored]} onLayout={onLayout}>
      <PathLeg {...leg} />
      <View style={styles.lane}>
        <Marker icon={chapter.icon} status={leg.status} />
      </View>
      <Card
        style={[styles.card, isCurrent && [styles.current, { borderColor: ink }]]}
        onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
      >
        <Row spread wrap gap="xs">
          <AppText variant="label" tone={JOURNEY_TONE}>
            {describeChapterAge(chapter, { t })}
          </AppText>
          {chapter.premium && !hasPlus && (
            <Badge icon="lock-outline" tone="amber" label={t('plus.badge')} />
          )}
        </Row>
        <AppText variant="heading">{chapter.title}</AppText>
        <AppText variant="detail" tone="muted">
          {chapter.summary}
        </AppText>
        {reached.length > 0 && (
          <Row wrap gap="xs" style={styles.reached}>
            {reached.map(({ id, title }) => (
              <Badge key={id} icon="star" tone={MILESTONE_TONE} label={title} />
            ))}
          </Row>
        )}
        {isCurrent && (
          <View style={styles.here}>
            <AppText variant="label" tone={JOURNEY_TONE}>
              {t('discover.journey.here')}
            </AppText>
            <ProgressBar
              tone={JOURNEY_TONE}
              progress={progress}
              label={t('discover.journey.progress')}
            />
          </View>
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingBottom: BEND_HEIGHT },
  mirrored: { flexDirection: 'row-reverse' },
  lane: { alignItems: 'center', width: LANE_WIDTH },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: RADIUS.pill,
  },
  card: { flex: 1, gap: 2, paddingVertical: SPACE.md },
  current: { borderWidth: 2 },
  reached: { marginTop: SPACE.sm },
  here: { gap: SPACE.xs, marginTop: SPACE.sm },
});

export default PathStop;
