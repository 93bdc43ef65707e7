import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, SPACE } from '../../constants/theme.js';
import { useScreenSize } from '../../context/useScreenSize.js';
import AppText from '../AppText.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';

const Header = ({ title, onBack, children }) => {
  const { t } = useTranslation();
  const { isNarrow, compactFontScale } = useScreenSize();
  const [ownVariant, besideBackVariant] = isNarrow ? ['heading', 'strong'] : ['title', 'heading'];

  return (
    <Row gap="sm" style={styles.header}>
      {onBack && <RoundButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <AppText
        role={title ? 'heading' : undefined}
        variant={onBack ? besideBackVariant : ownVariant}
        numberOfLines={2}
        maxFontSizeMultiplier={onBack ? compactFontScale : COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  title: { flex: 1, paddingLeft: SPACE.xs },
});

export default Header;
