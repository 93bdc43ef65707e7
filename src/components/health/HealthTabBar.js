import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/theme.js';
import { useTone } from '../../context/usePalette.js';
import { useScreenSize } from '../../context/useScreenSize.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

/** Shows every tab at once, so that none has to be found by scrolling. */
const HealthTabBar = ({ tabs, value, onChange }) => {
  const { t } = useTranslation();
  const { soft } = useTone('primary');
  const { isNarrow, compactFontScale } = useScreenSize();

  return (
    <Card role="tablist" aria-label={t('health.title')} style={styles.bar}>
      {tabs.map(({ name, icon }) => {
        const isActive = name === value;
        const tone = isActive ? 'primary' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isActive}
            style={[styles.tab, isActive && { backgroundColor: soft }]}
            onPress={() => onChange(name)}
          >
            <Icon name={icon} tone={tone} />
            <AppText
              variant="caption"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={compactFontScale}
              style={isNarrow && styles.narrowLabel}
            >
              {t(`health.tabs.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 0,
    padding: SPACE.xs,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card - SPACE.xs,
  },
  narrowLabel: { fontSize: 10 },
});

export default HealthTabBar;
