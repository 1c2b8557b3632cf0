import {QueryClient, focusManager, onlineManager} from '@tanstack/react-query';

import type {Services} from '@/services/Services';

/** Failed and stale queries refetch when the network returns or the app comes to the foreground. */
export function createQueryClient({
  appState,
  network,
}: Pick<Services, 'appState' | 'network'>): QueryClient {
  onlineManager.setEventListener(setOnline =>
    network.watchConnectivity(setOnline),
  );
  focusManager.setEventListener(setFocused =>
    appState.watchForeground(setFocused),
  );
  return new QueryClient({
    defaultOptions: {
      // The default network mode suspends work while offline, SQLite access included,
      // and a retry would multiply the time until the walker hears the result.
      queries: {networkMode: 'always', refetchOnReconnect: true, retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}
