import {createContext, useContext} from 'react';

import type {Services} from '@/services/Services';
import type {Announcer} from '@/speech/Announcer';

import type {AppRuntime} from './createAppRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (runtime === null) {
    throw new Error('useAppRuntime requires an AppRuntimeContext provider.');
  }
  return runtime;
}

export function useServices(): Services {
  return useAppRuntime().services;
}

export function useAnnouncer(): Announcer {
  return useAppRuntime().announcer;
}
