import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {atom, useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {guidanceViewAtom} from '@/atoms/guidance';
import {locationAccessAtom} from '@/atoms/position';
import {AboutScreen} from '@/screens/AboutScreen';
import {GuidanceScreen} from '@/screens/GuidanceScreen';
import {LaunchScreen} from '@/screens/LaunchScreen';
import {PermissionGateScreen} from '@/screens/PermissionGateScreen';
import {PlaceInfoScreen} from '@/screens/PlaceInfoScreen';
import {RoutePlacePickerScreen} from '@/screens/RoutePlacePickerScreen';
import {RouteSetupScreen} from '@/screens/RouteSetupScreen';
import {RouteStepsScreen} from '@/screens/RouteStepsScreen';
import {ServiceAreasScreen} from '@/screens/ServiceAreasScreen';
import {VibrationPatternsScreen} from '@/screens/VibrationPatternsScreen';

import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './routes';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const appPhaseAtom = atom(get => {
  if (get(guidanceViewAtom) !== null) {
    return 'guidance';
  }
  const access = get(locationAccessAtom);
  if (access === null) {
    return 'launch';
  }
  return access === 'undetermined' ? 'permission' : 'browsing';
});

/**
 * The app's state selects the screens; nothing navigates to the gate or to Guidance.
 * During a walk no other screen is mounted, and its end lands on Around.
 */
export function RootNavigator(): ReactElement {
  const phase = useAtomValue(appPhaseAtom);
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();

  if (phase === 'launch') {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {phase === 'permission' && (
          <Stack.Screen
            name="PermissionGate"
            component={PermissionGateScreen}
          />
        )}
        {phase === 'guidance' && (
          <Stack.Screen name="Guidance" component={GuidanceScreen} />
        )}
        {phase === 'browsing' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="PlaceInfo" component={PlaceInfoScreen} />
            <Stack.Screen name="RouteSetup" component={RouteSetupScreen} />
            <Stack.Screen
              name="RoutePlacePicker"
              component={RoutePlacePickerScreen}
            />
            <Stack.Screen name="RouteSteps" component={RouteStepsScreen} />
            <Stack.Screen name="ServiceAreas" component={ServiceAreasScreen} />
            <Stack.Screen
              name="VibrationPatterns"
              component={VibrationPatternsScreen}
            />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
