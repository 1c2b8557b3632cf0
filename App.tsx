import './global.css';

import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';

import {RootNavigator} from '@/navigation/RootNavigator';
import {AppProviders} from '@/runtime/AppProviders';
import {getAppRuntime} from '@/runtime/getAppRuntime';
import {ErrorScreen} from '@/screens/ErrorScreen';
import type {Services} from '@/services/Services';
import {SystemAppearance} from '@/theme/SystemAppearance';
import {ThemeScope} from '@/theme/ThemeScope';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactElement {
  return (
    <AppProviders runtime={getAppRuntime(services)}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SystemAppearance />
          <ThemeScope>
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppProviders>
  );
}
