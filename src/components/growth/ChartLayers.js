import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path } from 'react-native-svg';

import { usePalette, useTone } from '../../context/usePalette.js';
import ChartLabel from '../charts/ChartLabel.js';
import { CHILD_TONE, WHO_TONE } from './look.js';

const BAND_OPACITY = 0.09;
const CORRIDOR_OPACITY = 0.22;

// With more points than this, full-sized dots would hide the curve.
const MANY_POINTS = 20;

export const Axes = ({ chart, unit, isCorrected }) => {
  const { t } = useTranslation();
  const { line } = usePalette();
  const { plot, valueTicks, ageTicks, ageUnit } = chart;

  return (
    <G>
      <ChartLabel x={plot.left - 7} y={plot.top - 10} textAnchor="end" fontWeight="600">
        {unit}
      </ChartLabel>
      {valueTicks.map(({ label, y }) => (
        <G key={label}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={line} opacity={0.7} />
          <ChartLabel x={plot.left - 7} y={y + 4} textAnchor="end" fontSize={11}>
            {label}
          </ChartLabel>
        </G>
      ))}
      <Line x1={plot.left} x2={plot.right} y1={plot.bottom} y2={plot.bottom} stroke={line} />
      {ageTicks.map(({ label, x }) => (
        <G key={label}>
          <Line x1={x} x2={x} y1={plot.bottom} y2={plot.bottom + 4} stroke={line} />
          <ChartLabel x={x} y={plot.bottom + 18} fontSize={11}>
            {label}
          </ChartLabel>
        </G>
      ))}
      <ChartLabel x={(plot.left + plot.right) / 2} y={plot.bottom + 33} fontSize={11}>
        {t(isCorrected ? 'growth.correctedAgeAxis' : 'growth.ageAxis', {
          unit: t(`growth.ageUnits.${ageUnit}`),
        })}
      </ChartLabel>
    </G>
  );
};

export const WhoCurves = ({ chart }) => {
  const { t } = useTranslation();
  const { ink } = useTone(WHO_TONE);

  return (
    <G>
      {chart.bands.map((path, index) => (
        <Path key={index} d={path} fill={ink} opacity={BAND_OPACITY} />
      ))}
      {chart.curves.map(({ percentile, path, end }) => {
        const isMedian = percentile === 50;
        return (
          <G key={percentile}>
            <Path
              d={path}
              fill="none"
              stroke={ink}
              opacity={isMedian ? 0.85 : 0.45}
              strokeDasharray={isMedian ? '4 3' : undefined}
            />
            <ChartLabel
              x={end.x + 5}
              y={end.y + 3}
              textAnchor="start"
              fontSize={10}
              tone={WHO_TONE}
            >
              {t('growth.percentile', { percentile })}
            </ChartLabel>
          </G>
        );
      })}
    </G>
  );
};

export const ChildCurve = ({ chart, selectedId }) => {
  const { card } = usePalette();
  const { ink } = useTone(CHILD_TONE);
  const { corridor, line, points, plot } = chart;
  const selected = points.find(({ id }) => id === selectedId);
  const radius = points.length > MANY_POINTS ? 1.5 : 3;

  return (
    <G>
      {corridor && <Path d={corridor} fill={ink} opacity={CORRIDOR_OPACITY} />}
      {line && <Path d={line} fill="none" stroke={ink} strokeWidth={2.5} strokeLinecap="round" />}
      {points.map(({ id, x, y }) => (
        <Circle key={id} cx={x} cy={y} r={radius} fill={card} stroke={ink} strokeWidth={2} />
      ))}
      {selected && (
        <G>
          <Line
            x1={selected.x}
            x2={selected.x}
            y1={selected.y}
            y2={plot.bottom}
            stroke={ink}
            strokeDasharray="2 4"
            opacity={0.6}
          />
          <Circle cx={selected.x} cy={selected.y} r={12} fill={ink} opacity={0.2} />
          <Circle cx={selected.x} cy={selected.y} r={6} fill={ink} stroke={card} strokeWidth={2} />
        </G>
      )}
    </G>
  );
};
