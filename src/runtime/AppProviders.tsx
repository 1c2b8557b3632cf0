import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as JotaiProvider} from 'jotai';
import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';

import {AppRuntimeContext} from './AppRuntimeContext';
import type {AppRuntime} from './createAppRuntime';

interface AppProvidersProps extends PropsWithChildren {
  runtime: AppRuntime;
}

export function AppProviders({
  runtime,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <AppRuntimeContext value={runtime}>
      <JotaiProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <QueryClientProvider client={runtime.queryClient}>
            {children}
          </QueryClientProvider>
        </I18nextProvider>
      </JotaiProvider>
    </AppRuntimeContext>
  );
}
