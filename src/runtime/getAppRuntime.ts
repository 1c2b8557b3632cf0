import type {Services} from '@/services/Services';

import {type AppRuntime, createAppRuntime} from './createAppRuntime';

const runtimes = new WeakMap<Services, AppRuntime>();

/** Returns the one runtime of `services`, so that guidance continues when Android re-creates the activity. */
export function getAppRuntime(services: Services): AppRuntime {
  const runtime = runtimes.get(services) ?? createAppRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
