import { createStackNavigator } from '@react-navigation/stack';

import { routeLayout } from './routeLayout.js';
import { SHEET_OPTIONS } from './sheetOptions.js';

const Stack = createStackNavigator();

// Unless it is called a card, a screen that opens from a sheet becomes a modal too.
const SCREEN_OPTIONS = { presentation: 'card', headerShown: false, cardStyle: { flex: 1 } };

/**
 * `routes` are `{ name, load, isSheet? }`, and the first is where the stack starts. A screen's code
 * is loaded when it is first opened, unless it must open at once and is given as `component`.
 */
const RouteStack = ({ routes }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={routeLayout}>
    {routes.map(({ name, component, load, isSheet }) => (
      <Stack.Screen
        key={name}
        name={name}
        getComponent={() => component ?? load().default}
        options={isSheet ? SHEET_OPTIONS : undefined}
      />
    ))}
  </Stack.Navigator>
);

export default RouteStack;
