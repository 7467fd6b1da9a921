import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/PlatformContext';
import { colors } from '../styles/colors';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    primary: colors.primary,
  },
};

/** A stack of `screens`, components by route name. Screens draw their own header. */
export default function AppStack({ screens, initialRouteName, onStateChange }) {
  const { i18n } = useTranslation();
  const { navigationRef } = usePlatform();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      direction={i18n.dir()}
      onStateChange={onStateChange}
    >
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
