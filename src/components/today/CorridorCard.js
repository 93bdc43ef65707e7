import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORRIDOR_LOOKBACK_DAYS, needCorridor } from '../../../rules/summaries/corridor.js';
import { FIGURE_TONES } from '../../constants/careTypes.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useDeferredEntries } from '../../context/useRecords.js';
import { describeFigure } from '../../utils/describeEntry.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import OrientationNote from '../OrientationNote.js';
import Row from '../Row.js';
import Stat from '../Stat.js';
import CorridorBar from './CorridorBar.js';

const TOTALS = ['feeds', 'nappies', 'sleepMs'];

/** Today's totals, and the need corridor: how the feeds compare with this child's usual day. */
const CorridorCard = ({ child, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const events = useDeferredEntries(child.id, CORRIDOR_LOOKBACK_DAYS + 1);
  const { today, corridors } = needCorridor({ child, events, now, timeZone });

  return (
    <Card role="group" aria-label={t('today.corridor.title')}>
      <Heading>{t('today.corridor.title')}</Heading>
      <Row gap="xs">
        {TOTALS.map((figure) => (
          <Stat
            key={figure}
            tone={FIGURE_TONES[figure]}
            value={describeFigure(figure, today[figure], { format })}
            label={t(`history.figures.${figure}`)}
          />
        ))}
      </Row>
      {corridors.map((corridor) => (
        <CorridorBar key={corridor.figure} soFar={today[corridor.figure]} {...corridor} />
      ))}
      <View>
        <AppText variant="caption" tone="muted" centred>
          {t(`today.corridor.${corridors.length > 0 ? 'explained' : 'learning'}`, {
            name: child.name,
          })}
        </AppText>
        {corridors.length > 0 && <OrientationNote />}
      </View>
    </Card>
  );
};

export default memo(CorridorCard);
