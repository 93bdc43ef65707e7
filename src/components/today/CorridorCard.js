import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORRIDOR_LOOKBACK_DAYS, needCorridor } from '../../../rules/summaries/corridor.js';
import { FIGURE_TONES } from '../../constants/careTypes.js';
import { RADIUS } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { usePalette } from '../../context/usePalette.js';
import { useDeferredEntries } from '../../context/useRecords.js';
import { describeFigure } from '../../utils/describeEntry.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import OrientationNote from '../OrientationNote.js';
import Row from '../Row.js';
import Stat from '../Stat.js';

const HEADROOM = 1.12;
const TOTALS = ['feeds', 'nappies', 'sleepMs'];

const CorridorBar = ({ figure, soFar, low, high }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { ink } = palette.tones[FIGURE_TONES[figure]];
  const share = (value) => `${(100 * value) / (Math.max(soFar, high) * HEADROOM)}%`;
  const [today, from, to] = [soFar, low, high].map((value) =>
    describeFigure(figure, value, format),
  );

  return (
    <View accessible style={styles.corridor}>
      <Row spread wrap gap="xs">
        <AppText variant="label">{t(`today.corridor.${figure}`, { today, count: soFar })}</AppText>
        <AppText variant="detail" tone="muted">
          {t(from === to ? 'today.corridor.usuallyAbout' : 'today.corridor.usually', { from, to })}
        </AppText>
      </Row>
      <View style={[styles.track, { backgroundColor: palette.inset }]}>
        <View
          style={[
            styles.band,
            { left: share(low), width: share(high - low), backgroundColor: ink },
          ]}
        />
        <View style={[styles.progress, { width: share(soFar), backgroundColor: ink }]} />
      </View>
    </View>
  );
};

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
            value={describeFigure(figure, today[figure], format)}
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

const styles = StyleSheet.create({
  corridor: { gap: 6 },
  track: { justifyContent: 'center', height: 16, borderRadius: RADIUS.pill },
  band: { position: 'absolute', height: 16, minWidth: 8, borderRadius: 5, opacity: 0.28 },
  progress: { height: 6, borderRadius: RADIUS.pill },
});

export default memo(CorridorCard);
