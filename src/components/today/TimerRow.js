import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPaused, timedLengthOf } from '../../../rules/care/index.js';
import { CARE_LOOK } from '../../constants/careTypes.js';
import { SPACE } from '../../constants/theme.js';
import { useScreenSize } from '../../context/useScreenSize.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import { useNameAmongSiblings } from '../children/useNameAmongSiblings.js';
import IconCircle from '../IconCircle.js';
import Row from '../Row.js';
import Stopwatch from '../Stopwatch.js';
import Tappable from '../Tappable.js';
import FeedControls from './FeedControls.js';
import { useTimerActions } from './useTimerActions.js';

const stateOf = (event) => {
  if (event.type === 'sleep') return 'asleep';
  return isPaused(event) ? 'paused' : 'feeding';
};

const TimerRow = ({ event, withControls }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useScreenSize();
  const { stop } = useTimerActions();
  const { icon, tone } = CARE_LOOK[event.type];
  const withName = useNameAmongSiblings();
  const title = withName(event.childId, t(`log.timer.${stateOf(event)}`));

  return (
    <View role="group" aria-label={title} style={styles.timer}>
      <Row>
        <Tappable
          aria-label={t('log.timer.open', { title })}
          style={styles.summary}
          onPress={() => navigation.navigate('Log', { type: event.type, id: event.id })}
        >
          {!isNarrow && <IconCircle icon={icon} tone={tone} />}
          <View style={styles.text}>
            <AppText variant="detail" tone="muted" numberOfLines={1}>
              {title}
            </AppText>
            <Stopwatch variant="title" elapsedAt={(now) => timedLengthOf(event, now)} />
          </View>
        </Tappable>
        <AppButton
          compact
          icon={event.type === 'sleep' ? 'wb-sunny' : 'stop'}
          tone={tone}
          label={t(`log.timer.stop.${event.type}`)}
          style={styles.stop}
          onPress={() => stop(event)}
        />
      </Row>
      {event.type === 'breast' && withControls && <FeedControls feed={event} />}
    </View>
  );
};

const styles = StyleSheet.create({
  timer: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1, paddingLeft: SPACE.xs },
  stop: { minWidth: 104 },
});

export default TimerRow;
