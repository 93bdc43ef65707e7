import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { journeyOn } from '../../../rules/development/index.js';
import { SCROLL_FADE, SPACE } from '../../constants/theme.js';
import { useToday } from '../../context/useClock.js';
import { chapters as allChapters } from '../../data/chapters/index.js';
import { milestones } from '../../data/milestones/index.js';
import OrientationNote from '../OrientationNote.js';
import CorrectedAgeNotice from './CorrectedAgeNotice.js';
import PathStop from './PathStop.js';
import { useMilestoneDates } from './useMilestoneDates.js';

// Enough of the way already walked stays in view above the compass.
const LOOK_BACK = 200;

const statusOf = (chapter, current) => {
  if (chapter === current) return 'current';
  return current && chapter.fromMonths < current.fromMonths ? 'past' : 'ahead';
};

/** Every chapter along a winding path, which opens at the compass. */
const JourneyPath = ({ child }) => {
  const scroller = useRef(null);
  const hasScrolled = useRef(false);
  const dates = useMilestoneDates(child);
  const { chapters, current, progress } = journeyOn(child, useToday(), allChapters);

  const reached = milestones
    .filter(({ id }) => dates.has(id))
    .map((milestone) => ({
      ...milestone,
      chapter: journeyOn(child, dates.get(milestone.id), allChapters).current,
    }));

  const handleCurrentLayout = ({ nativeEvent }) => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scroller.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - LOOK_BACK),
      animated: false,
    });
  };

  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.content}>
      <View style={styles.notice}>
        <CorrectedAgeNotice child={child} />
      </View>
      {chapters.map((chapter, index) => (
        <PathStop
          key={chapter.id}
          chapter={chapter}
          status={statusOf(chapter, current)}
          progress={progress}
          reached={reached.filter((milestone) => milestone.chapter === chapter)}
          isOnLeft={index % 2 === 0}
          isFirst={index === 0}
          isLast={index === chapters.length - 1}
          onLayout={chapter === current ? handleCurrentLayout : undefined}
        />
      ))}
      <OrientationNote />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SCROLL_FADE.top, paddingBottom: SPACE.xl },
  notice: { marginBottom: SPACE.md },
});

export default JourneyPath;
