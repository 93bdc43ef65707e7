import { sort } from 'd3-array';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';

import { SPACE } from '../../constants/theme.js';
import Card from '../Card.js';
import TimerRow from './TimerRow.js';

// Twins can have four timers, which must leave some of Today in view.
const MOST_OF_THE_SCREEN = 1 / 3;

/** Feeds come before sleeps, and the child with `childId` before the others. */
const RunningTimers = ({ timers, childId }) => {
  const { height } = useWindowDimensions();
  const inOrder = sort(
    timers,
    (event) => event.type !== 'breast',
    (event) => event.childId !== childId,
  );

  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={{ maxHeight: height * MOST_OF_THE_SCREEN }}
        contentContainerStyle={styles.rows}
      >
        {inOrder.map((event, index) => (
          <Fragment key={event.id}>
            {index > 0 && <Divider />}
            <TimerRow event={event} withControls={event.childId === childId} />
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACE.xs },
  rows: { paddingHorizontal: SPACE.md },
});

export default RunningTimers;
