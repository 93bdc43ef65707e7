import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { currentOrNextLeapOn } from '../../../rules/development/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../context/useClock.js';
import { leaps } from '../../data/leaps/index.js';
import { describeLeapTiming } from '../../utils/describeDevelopment.js';
import Card from '../Card.js';
import IconCircle from '../IconCircle.js';
import OrientationNote from '../OrientationNote.js';
import CardHeading from './CardHeading.js';
import LeapHills from './LeapHills.js';
import { LEAP_TONE } from './look.js';

const MARGIN_DAYS = 28;

/** The current leap or the next one, and nothing once the last has passed. */
const LeapCard = ({ child, showsHills = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const leapWindow = currentOrNextLeapOn(child, useToday(), leaps);
  if (!leapWindow) return null;

  const { leap, status, daysToStart } = leapWindow;

  return (
    <Card onPress={() => navigation.navigate('Leap', { leapNo: leap.number })}>
      <CardHeading
        opens
        leading={<IconCircle icon="landscape" tone={LEAP_TONE} />}
        tone={LEAP_TONE}
        label={t(`discover.leaps.${status}`, { number: leap.number })}
        title={leap.title}
        detail={describeLeapTiming(leapWindow, { t, format })}
      />
      {showsHills && (
        <LeapHills
          child={child}
          fromDay={leap.startDay - Math.max(daysToStart, 0) - MARGIN_DAYS}
          toDay={leap.endDay + MARGIN_DAYS}
          summary={t('discover.leaps.timeline', { state: leap.summary })}
        />
      )}
      <OrientationNote />
    </Card>
  );
};

export default LeapCard;
