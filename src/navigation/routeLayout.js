import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

// In a browser, hidden tabs and covered screens stay in the page, where a keyboard would reach them.
const RouteFrame = ({ name, children }) => (
  <View testID={`route-${name}`} inert={!useIsFocused()} style={styles.frame}>
    {children}
  </View>
);

export const routeLayout = ({ route, children }) => (
  <RouteFrame name={route.name}>{children}</RouteFrame>
);

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
