import { useState } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

/** An SVG as wide as its place. `children` draws for a width, and `summary` says the same in words. */
const ChartFrame = ({ height, summary, children }) => {
  const [width, setWidth] = useState(0);

  // A hidden tab measures as zero, which is no reason to draw again.
  const handleLayout = ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width);

  return (
    <View accessible role="img" aria-label={summary} style={{ height }} onLayout={handleLayout}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
};

export default ChartFrame;
