import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Line, Path } from 'react-native-svg';

import { inLastHour, withoutRepeats } from '../../../../rules/pregnancy/index.js';
import { HOUR, SECOND } from '../../../../rules/time/index.js';
import { usePalette } from '../../../context/usePalette.js';
import ChartFrame from '../../charts/ChartFrame.js';
import ChartLabel from '../../charts/ChartLabel.js';

const HEIGHT = 76;
const BASELINE = 54;
const HALF_WIDTH = 9;

const heightOf = scaleLinear([0, 90 * SECOND], [8, BASELINE - 4]).clamp(true);

const wave = (x, height) =>
  `M${x - HALF_WIDTH} ${BASELINE}C${x - 3} ${BASELINE} ${x - 5} ${BASELINE - height} ${x} ${BASELINE - height}S${x + 3} ${BASELINE} ${x + HALF_WIDTH} ${BASELINE}Z`;

/** The last hour as a line, with a wave for each contraction: the longer, the taller. */
const ContractionWaves = ({ contractions, now, summary }) => {
  const { t } = useTranslation();
  const { tones, line } = usePalette();

  const draw = (width) => {
    const xOf = scaleLinear([now - HOUR, now], [HALF_WIDTH, width - HALF_WIDTH]).clamp(true);

    return (
      <>
        <Line x1={0} x2={width} y1={BASELINE} y2={BASELINE} stroke={line} strokeWidth={2} />
        {withoutRepeats(inLastHour(contractions, now)).map(({ id, startAt, duration }) => (
          <Path
            key={id}
            d={wave(xOf(startAt), heightOf(duration ?? now - startAt))}
            fill={tones.breast.ink}
            opacity={duration === null ? 0.4 : 0.85}
          />
        ))}
        <ChartLabel x={0} y={HEIGHT - 4} textAnchor="start">
          {t('contractions.anHourAgo')}
        </ChartLabel>
        <ChartLabel x={width} y={HEIGHT - 4} textAnchor="end">
          {t('contractions.now')}
        </ChartLabel>
      </>
    );
  };

  return (
    <ChartFrame height={HEIGHT} summary={summary}>
      {draw}
    </ChartFrame>
  );
};

export default ContractionWaves;
