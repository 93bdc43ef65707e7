import { memo, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Mask, Rect, Stop, Svg } from 'react-native-svg';

import { SCROLL_FADE } from '../../constants/theme.js';

/** A strip of the screen's diagonal background, solid at its `edge` and clear at the other. */
const Strip = ({ edge, colours, area }) => {
  const id = useId();
  const screenHeight = useSafeAreaFrame().height;
  const isTop = edge === 'top';
  const size = { width: area.width, height: SCROLL_FADE[edge] };
  const y = isTop ? area.y : area.y + area.height - size.height;
  const diagonal = { x1: 0, y1: -y, x2: area.width, y2: screenHeight - y };

  return (
    <View aria-hidden style={[styles.strip, { [edge]: 0 }]}>
      <Svg {...size}>
        <Defs>
          <LinearGradient id={`${id}ground`} gradientUnits="userSpaceOnUse" {...diagonal}>
            {colours.map((colour, index) => (
              <Stop key={index} offset={index / (colours.length - 1)} stopColor={colour} />
            ))}
          </LinearGradient>
          <LinearGradient id={`${id}fade`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="white" stopOpacity={isTop ? 1 : 0} />
            <Stop offset={1} stopColor="white" stopOpacity={isTop ? 0 : 1} />
          </LinearGradient>
          <Mask id={`${id}mask`}>
            <Rect {...size} fill={`url(#${id}fade)`} />
          </Mask>
        </Defs>
        <Rect {...size} fill={`url(#${id}ground)`} mask={`url(#${id}mask)`} />
      </Svg>
    </View>
  );
};

const SteadyStrip = memo(Strip);

/** Lets what scrolls melt into a background of `colours` at `edges`, where it would be cut. */
const FadingEdges = ({ edges = ['top', 'bottom'], colours, style, children }) => {
  const [area, setArea] = useState(null);

  return (
    <View style={style} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {children}
      {area &&
        edges.map((edge) => <SteadyStrip key={edge} edge={edge} colours={colours} area={area} />)}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, pointerEvents: 'none' },
});

export default FadingEdges;
