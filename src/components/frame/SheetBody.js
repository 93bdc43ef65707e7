import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SCROLL_FADE, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../context/usePalette.js';
import FadingEdges from './FadingEdges.js';

/** The part of a sheet that the keyboard makes shorter. It keeps the focused field in view. */
const SheetBody = ({ children }) => {
  const { card } = usePalette();
  const scroller = useRef(null);
  const content = useRef(null);
  const visibleHeight = useRef(0);

  const handleLayout = ({ nativeEvent }) => {
    visibleHeight.current = nativeEvent.layout.height;
  };

  useFocusEffect(
    useCallback(() => {
      const centre = (left, top, width, height) =>
        scroller.current?.scrollTo({ y: Math.max(0, top + (height - visibleHeight.current) / 2) });

      const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
        TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, centre),
      );
      return () => subscription.remove();
    }, []),
  );

  return (
    <FadingEdges colours={[card, card]} style={styles.body}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
      >
        <View ref={content} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </FadingEdges>
  );
};

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SCROLL_FADE.top },
});

export default SheetBody;
