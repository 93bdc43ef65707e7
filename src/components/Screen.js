import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCROLL_FADE, SPACE } from '../constants/theme.js';
import { useWorkspace } from '../context/SessionContext.js';
import { useBackButton } from '../context/useBackButton.js';
import { usePalette } from '../context/usePalette.js';
import Backdrop from './frame/Backdrop.js';
import ChildSwitcher from './frame/ChildSwitcher.js';
import EmergencyButton from './frame/EmergencyButton.js';
import FadingEdges from './frame/FadingEdges.js';
import Footer from './frame/Footer.js';
import Header from './frame/Header.js';
import WriteFailure from './frame/WriteFailure.js';

// Room for a footer button and a field's error between the keyboard and the caret.
const KEYBOARD_CLEARANCE = 120;

/**
 * The frame of every screen: gradient, safe areas, header with Emergency, and keyboard handling.
 * A screen with a list of its own sets `scroll={false}`. A `bar` stays under the header, and the
 * `footer` in reach of a thumb. A new `contentKey` starts the content afresh, from its top.
 */
const Screen = ({
  title,
  action,
  showsChild,
  onBack,
  scroll = true,
  contentKey,
  bar,
  footer,
  children,
}) => {
  const navigation = useNavigation();
  const route = useRoute();
  const workspace = useWorkspace();
  const { gradient } = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  const [canGoBack] = useState(() => !isTab && navigation.getState().routes[0].key !== route.key);
  const bottomInset = isTab ? 0 : insets.bottom;

  useBackButton(onBack);

  return (
    <Backdrop style={{ paddingTop: insets.top }}>
      <Header title={title} onBack={onBack ?? (canGoBack ? () => navigation.goBack() : undefined)}>
        {action}
        {(showsChild ?? isTab) && <ChildSwitcher />}
        {route.name !== 'Emergency' && <EmergencyButton />}
      </Header>
      {workspace && <WriteFailure />}
      {bar}

      <FadingEdges
        edges={footer ? ['top', 'bottom'] : ['top']}
        colours={gradient}
        style={styles.body}
      >
        {scroll ? (
          <KeyboardAwareScrollView
            key={contentKey}
            tabIndex={0}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: SPACE.xl + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
        )}
      </FadingEdges>

      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={{ paddingBottom: bottomInset }}
        >
          <Footer isAboveTabs={isTab}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Backdrop>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SCROLL_FADE.top },
});

export default Screen;
