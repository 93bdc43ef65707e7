import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button, until the returned function is called. */
export const takeBackButton = (onBack) => {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};

/** While a screen has an `onBack` of its own, the phone's ways of going back do not skip it. */
export const useBackButton = (onBack) => {
  const navigation = useNavigation();
  const blocksSwipe = Boolean(onBack) && Platform.OS === 'ios';

  useFocusEffect(useCallback(() => onBack && takeBackButton(onBack), [onBack]));

  useEffect(() => {
    if (!blocksSwipe) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, blocksSwipe]);
};
