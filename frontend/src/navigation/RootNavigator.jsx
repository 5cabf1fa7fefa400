import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import useAppLifecycle from '../hooks/useAppLifecycle';
import useSession from '../hooks/useSession';
import useTheme from '../hooks/useTheme';
import HomeScreen from '../screens/home/HomeScreen';
import FirstLaunchScreen from '../screens/session/FirstLaunchScreen';
import LoadingScreen from '../screens/session/LoadingScreen';
import adventureRoutes from './adventureRoutes';
import importRoutes from './importRoutes';
import larpRoutes from './larpRoutes';
import libraryRoutes from './libraryRoutes';
import scenarioRoutes from './scenarioRoutes';
import searchRoutes from './searchRoutes';
import settingsRoutes from './settingsRoutes';
import signedOutRoutes from './signedOutRoutes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false};

/** The first route of a stack is its initial screen. */
const ROUTES_BY_SESSION_STATUS = {
  signedOut: {FirstLaunch: {component: FirstLaunchScreen}, ...signedOutRoutes},
  signedIn: {
    Home: {component: HomeScreen},
    ...adventureRoutes,
    ...importRoutes,
    ...larpRoutes,
    ...libraryRoutes,
    ...scenarioRoutes,
    ...searchRoutes,
    ...settingsRoutes,
  },
};

const RootNavigator = ({initialState}) => {
  useAppLifecycle();
  const {status} = useSession();
  const {themeName, colors} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: themeName === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [themeName, colors],
  );

  if (status === 'loading') {
    return <LoadingScreen />;
  }
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(ROUTES_BY_SESSION_STATUS[status]).map(
          ([name, route]) => (
            <Stack.Screen key={name} name={name} {...route} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
