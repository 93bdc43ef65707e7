import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Circle, Line } from 'react-native-svg';

import { usePalette, useTone } from '../../context/usePalette.js';
import ChartFrame from '../charts/ChartFrame.js';
import ChartLabel from '../charts/ChartLabel.js';
import { MILESTONE_TONE } from './look.js';

const SHOWN_MONTHS = [2, 20];
const DOT_RADIUS = 8;
const BAR = { y1: 12, y2: 12, strokeWidth: 10, strokeLinecap: 'round' };

/** WHO's window as a band, with a dot once reached. Today is left out, so that nothing looks late. */
const MilestoneWindow = ({ fromMonths, toMonths, reachedMonths }) => {
  const { t } = useTranslation();
  const { inset, card } = usePalette();
  const { ink } = useTone(MILESTONE_TONE);
  const span = { from: fromMonths, to: toMonths };

  const draw = (width) => {
    const x = scaleLinear(SHOWN_MONTHS, [DOT_RADIUS, width - DOT_RADIUS]).clamp(true);
    return (
      <>
        <Line x1={DOT_RADIUS} x2={width - DOT_RADIUS} stroke={inset} {...BAR} />
        <Line x1={x(fromMonths)} x2={x(toMonths)} stroke={ink} opacity={0.35} {...BAR} />
        {reachedMonths !== undefined && (
          <Circle
            cx={x(reachedMonths)}
            cy={BAR.y1}
            r={DOT_RADIUS - 1}
            fill={ink}
            stroke={card}
            strokeWidth={2}
          />
        )}
        <ChartLabel x={x((fromMonths + toMonths) / 2)} y={33}>
          {t('discover.milestones.months', span)}
        </ChartLabel>
      </>
    );
  };

  return (
    <ChartFrame height={36} summary={t('discover.milestones.window', span)}>
      {draw}
    </ChartFrame>
  );
};

export default MilestoneWindow;
