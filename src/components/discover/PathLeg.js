import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { usePalette, useTone } from '../../context/usePalette.js';
import { JOURNEY_TONE } from './look.js';

export const LANE_WIDTH = 64;
export const BEND_HEIGHT = 48;

const ROAD_WIDTH = 16;
const DOTS = {
  fill: 'none',
  strokeWidth: 3.5,
  strokeLinecap: 'round',
  strokeDasharray: '0.1 11',
  strokeDashoffset: 5,
};

const Road = ({ d, isTravelled }) => {
  const { card, border } = usePalette();
  const { fill, onFill } = useTone(JOURNEY_TONE);

  return (
    <>
      <Path d={d} fill="none" stroke={isTravelled ? fill : card} strokeWidth={ROAD_WIDTH} />
      <Path d={d} stroke={isTravelled ? onFill : border} opacity={0.7} {...DOTS} />
    </>
  );
};

/** Down the lane to the stop, then round two bends to the lane on the other side. */
const roadsFor = ({ width, height }, isOnLeft) => {
  const radius = BEND_HEIGHT / 2;
  const lanes = [LANE_WIDTH / 2, width - LANE_WIDTH / 2];
  const [x, nextX] = isOnLeft ? lanes : lanes.reverse();
  const turn = isOnLeft ? radius : -radius;
  const stopY = (height - BEND_HEIGHT) / 2;
  const bend = (isClockwise) =>
    `a ${radius} ${radius} 0 0 ${Number(isClockwise)} ${turn} ${radius}`;

  return {
    arriving: `M ${x} 0 V ${stopY}`,
    leaving: `M ${x} ${stopY} V ${height - BEND_HEIGHT} ${bend(!isOnLeft)} H ${nextX - turn} ${bend(isOnLeft)}`,
  };
};

/** One chapter's stretch of the path. It fills its parent, so it follows the text at any size. */
const PathLeg = ({ status, isOnLeft, isFirst, isLast }) => {
  const [size, setSize] = useState(null);
  const roads = size && roadsFor(size, isOnLeft);

  // A covered screen measures as zero, which is no reason to draw again.
  const handleLayout = ({ nativeEvent: { layout } }) => setSize(layout.width > 0 ? layout : size);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {roads && (
        <Svg width={size.width} height={size.height}>
          {!isFirst && <Road d={roads.arriving} isTravelled={status !== 'ahead'} />}
          {!isLast && <Road d={roads.leaving} isTravelled={status === 'past'} />}
        </Svg>
      )}
    </View>
  );
};

export default PathLeg;
