import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import Tappable from '../components/Tappable.js';
import { RADIUS, TAB_BAR_HEIGHT } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import { useScreenSize } from '../context/useScreenSize.js';

const ICONS = {
  Today: 'wb-twilight',
  History: 'bar-chart',
  Pregnancy: 'pregnant-woman',
  Ask: 'chat-bubble',
  Discover: 'explore',
  Family: 'favorite',
};

const Tab = ({ name, isActive, onPress }) => {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const { compactFontScale } = useScreenSize();
  const tone = isActive ? 'primary' : 'muted';

  return (
    <Tappable role="tab" aria-selected={isActive} style={styles.tab} onPress={onPress}>
      <View style={[styles.circle, isActive && { backgroundColor: tones.primary.soft }]}>
        <Icon name={ICONS[name]} tone={tone} />
      </View>
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={compactFontScale}
        style={isActive && styles.activeLabel}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Tappable>
  );
};

const TabBar = ({ state, navigation, insets }) => {
  const palette = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: palette.card, boxShadow: palette.shadow, paddingBottom: insets.bottom },
      ]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          isActive={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', height: TAB_BAR_HEIGHT },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  activeLabel: { fontWeight: '700' },
});

export default TabBar;
