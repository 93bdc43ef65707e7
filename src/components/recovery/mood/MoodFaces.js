import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MOOD_SCORES } from '../../../../rules/recovery/index.js';
import { COMPACT_FONT_SCALE, RADIUS, SPACE } from '../../../constants/theme.js';
import { useTone } from '../../../context/usePalette.js';
import AppText from '../../AppText.js';
import Icon from '../../Icon.js';
import Row from '../../Row.js';
import Tappable from '../../Tappable.js';
import { MOOD_ICONS } from './look.js';

const MoodFaces = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { ink, soft, fill, onFill } = useTone('breast');

  return (
    <Row role="radiogroup" aria-label={t('mood.label')} gap="xs" style={styles.faces}>
      {MOOD_SCORES.map((score) => {
        const isChosen = score === value;
        const color = isChosen ? onFill : ink;

        return (
          <Tappable
            key={score}
            role="radio"
            aria-checked={isChosen}
            style={[styles.face, { backgroundColor: isChosen ? fill : soft }]}
            onPress={() => onChange(score)}
          >
            <Icon name={MOOD_ICONS[score]} size={32} color={color} />
            <AppText
              variant="caption"
              centred
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={{ color }}
            >
              {t(`mood.scores.${score}`)}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  faces: { alignItems: 'stretch' },
  face: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.tile,
  },
});

export default MoodFaces;
