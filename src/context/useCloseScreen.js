import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Gives a function that closes this screen, once however often it is called. */
export const useCloseScreen = () => {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
};
