import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/theme.js';
import { useChild } from '../../context/ChildContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { usePalette } from '../../context/usePalette.js';
import { useScreenSize } from '../../context/useScreenSize.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

const ChildSwitcher = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const format = useFormat();
  const { isNarrow, compactFontScale } = useScreenSize();
  const child = useChild();

  if (!child) return null;

  const name = format.childName(child);
  const age = format.age(child);
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: compactFontScale };

  return (
    <Tappable
      aria-label={t('children.switchLabel', { name, age })}
      style={[
        styles.pill,
        isNarrow && styles.narrowPill,
        { backgroundColor: palette.card, boxShadow: palette.shadow },
      ]}
      onPress={() => navigation.navigate('Children')}
    >
      <View style={styles.text}>
        <AppText variant="label" {...oneLine}>
          {name}
        </AppText>
        <AppText variant="caption" tone="muted" {...oneLine}>
          {age}
        </AppText>
      </View>
      {!isNarrow && <Icon name="expand-more" tone="muted" />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '36%',
    paddingLeft: 14,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  narrowPill: { maxWidth: '28%', paddingLeft: 10, paddingRight: 10 },
  text: { flexShrink: 1 },
});

export default ChildSwitcher;
