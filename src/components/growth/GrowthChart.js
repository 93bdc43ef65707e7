import { least } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { growthChart } from '../../../rules/growth/index.js';
import ChartFrame from '../charts/ChartFrame.js';
import { Axes, ChildCurve, WhoCurves } from './ChartLayers.js';

const HEIGHT = 300;

/** A touch selects the nearest point. The list of measurements offers the same without aiming. */
const GrowthChart = ({ trend, span, unit, summary, selectedId, onSelect }) => {
  const [touchWidth, setTouchWidth] = useState(0);
  const layOut = (width) => growthChart({ trend, span, unit, width, height: HEIGHT });

  const handleTouch = ({ nativeEvent }) => {
    const nearest = least(layOut(touchWidth).points, ({ x }) =>
      Math.abs(x - nativeEvent.locationX),
    );
    if (nearest) onSelect(nearest.id);
  };

  const draw = (width) => {
    const chart = layOut(width);
    return (
      <>
        <Axes chart={chart} unit={unit} isCorrected={trend.latest?.isCorrected} />
        <WhoCurves chart={chart} />
        <ChildCurve chart={chart} selectedId={selectedId} />
      </>
    );
  };

  return (
    <View
      style={styles.touchArea}
      onLayout={({ nativeEvent }) => setTouchWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTouch}
    >
      <ChartFrame height={HEIGHT} summary={summary}>
        {draw}
      </ChartFrame>
    </View>
  );
};

const styles = StyleSheet.create({
  // Or a touch would be measured from whichever shape it lands on.
  touchArea: { pointerEvents: 'box-only' },
});

export default GrowthChart;
