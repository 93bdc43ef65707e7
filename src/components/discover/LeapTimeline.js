import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { daysBetween } from '../../../rules/time/index.js';
import { useToday } from '../../context/useClock.js';
import { leaps } from '../../data/leaps/index.js';
import LeapHills from './LeapHills.js';

const DAY_WIDTH = 2.2;
const MARGIN_DAYS = 14;
const LAST_DAY = leaps.at(-1).endDay + MARGIN_DAYS;

/** All ten windows from the birth on. It scrolls sideways, and opens on today. */
const LeapTimeline = ({ child, summary }) => {
  const scroller = useRef(null);
  const today = useToday();
  const fromDay = daysBetween(child.dueDate, child.birthDate ?? child.dueDate) - MARGIN_DAYS;
  const todayX = (daysBetween(child.dueDate, today) - fromDay) * DAY_WIDTH;

  const handleLayout = ({ nativeEvent }) => {
    const x = Math.max(0, todayX - nativeEvent.layout.width / 2);
    scroller.current?.scrollTo({ x, animated: false });
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
    >
      <View style={{ width: (LAST_DAY - fromDay) * DAY_WIDTH }}>
        <LeapHills child={child} fromDay={fromDay} toDay={LAST_DAY} summary={summary} />
      </View>
    </ScrollView>
  );
};

export default LeapTimeline;
