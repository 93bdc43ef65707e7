import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';

import { routeLayout } from './routeLayout.js';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const SHEET_OPTIONS = {
  ...TransitionPresets.BottomSheetAndroid,
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
};

/** `routes` are `{ name, component, isSheet? }`, and the first is where the stack starts. */
const RouteStack = ({ routes }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={routeLayout}>
    {routes.map(({ name, component, isSheet }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component}
        options={isSheet ? SHEET_OPTIONS : undefined}
      />
    ))}
  </Stack.Navigator>
);

export default RouteStack;
