import { Path, Svg } from 'react-native-svg';

import { WREN_SHAPES, WREN_VIEW_BOX } from '../constants/wren.js';

const WrenMark = ({ size = 96 }) => (
  <Svg width={size} height={size} viewBox={WREN_VIEW_BOX} aria-hidden>
    {Object.entries(WREN_SHAPES).map(([part, shape]) => (
      <Path key={part} {...shape} />
    ))}
  </Svg>
);

export default WrenMark;
