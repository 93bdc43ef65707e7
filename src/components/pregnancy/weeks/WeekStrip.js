import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PREGNANCY_WEEKS } from '../../../../rules/records/kinds/pregnancy.js';
import { COMPACT_FONT_SCALE, RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/theme.js';
import { usePalette } from '../../../context/usePalette.js';
import { pregnancyWeeks } from '../../../data/pregnancyWeeks/index.js';
import AppText from '../../AppText.js';
import Tappable from '../../Tappable.js';

const STEP = TOUCH_TARGET + SPACE.sm;

const WeekButton = ({ week, isSelected, isCurrent, onPress }) => {
  const { t } = useTranslation();
  const { card, text, tones } = usePalette();
  const backgroundColor = isSelected ? tones.breast.fill : card;
  const borderColor = isCurrent ? tones.breast.ink : backgroundColor;

  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('pregnancy.weeks.number', { week })}
      style={[styles.week, { backgroundColor, borderColor }]}
      onPress={onPress}
    >
      <AppText
        variant="strong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ color: isSelected ? tones.breast.onFill : text }}
      >
        {week}
      </AppText>
    </Tappable>
  );
};

/** Every week in a row, with the chosen one kept in the middle. */
const WeekStrip = ({ value, currentWeek, onChange }) => {
  const { t } = useTranslation();
  const strip = useRef(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    const middle = SPACE.lg + (value - PREGNANCY_WEEKS.min) * STEP + TOUCH_TARGET / 2;
    strip.current.scrollTo({ x: Math.max(0, middle - width / 2), animated: false });
  }, [value, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('pregnancy.weeks.choose')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.weeks}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {pregnancyWeeks.map(({ week }) => (
        <WeekButton
          key={week}
          week={week}
          isSelected={week === value}
          isCurrent={week === currentWeek}
          onPress={() => onChange(week)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  weeks: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  week: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});

export default WeekStrip;
