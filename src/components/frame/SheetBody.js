import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SPACE } from '../../constants/theme.js';

/** The part of a sheet that the keyboard makes shorter. It keeps the focused field in view. */
const SheetBody = ({ children }) => {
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
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={handleLayout}>
      <View ref={content} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
});

export default SheetBody;
