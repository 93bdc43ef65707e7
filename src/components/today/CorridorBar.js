import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIGURE_TONES } from '../../constants/careTypes.js';
import { RADIUS } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { usePalette } from '../../context/usePalette.js';
import { describeFigure } from '../../utils/describeEntry.js';
import AppText from '../AppText.js';
import Row from '../Row.js';

const HEADROOM = 1.12;

const CorridorBar = ({ figure, soFar, low, high }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { ink } = palette.tones[FIGURE_TONES[figure]];
  const share = (value) => `${(100 * value) / (Math.max(soFar, high) * HEADROOM)}%`;
  const [today, from, to] = [soFar, low, high].map((value) =>
    describeFigure(figure, value, { format }),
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

const styles = StyleSheet.create({
  corridor: { gap: 6 },
  track: { justifyContent: 'center', height: 16, borderRadius: RADIUS.pill },
  band: { position: 'absolute', height: 16, minWidth: 8, borderRadius: 5, opacity: 0.28 },
  progress: { height: 6, borderRadius: RADIUS.pill },
});

export default CorridorBar;
