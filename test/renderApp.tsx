import {act, fireEvent, render, screen} from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import {getAppRuntime} from '@/runtime/getAppRuntime';
import {saveSettings} from '@/runtime/settingsStorage';
import {
  type Coordinates,
  DEFAULT_SETTINGS,
  type Settings,
} from '@gilnoon/domain';

import {App} from '../App';
import type {SimulatedPhone} from '../dev/standIns/createSimulatedPhone';
import type {PhoneConditions} from '../dev/standIns/phoneState';
import {FIX_INTERVAL_MS} from '../dev/standIns/simulatedSensors';
import {type FakePhoneOptions, createFakePhone} from './fakes/createFakePhone';

export interface RenderAppOptions extends FakePhoneOptions {
  /** Stored before the launch. Without it, the launch is a fresh install's. */
  settings?: Partial<Settings>;
}

export interface RenderedApp extends SimulatedPhone {
  runtime: ReturnType<typeof getAppRuntime>;
  /** Changes what the devices report, then lets one fix interval pass. */
  setConditions(changes: Partial<PhoneConditions>): Promise<void>;
  /** Walks along the latest route for `distanceM`, or to its end. */
  walkRoute(distanceM?: number): Promise<void>;
  /** Walks `distanceM` away from the latest route. */
  leaveRoute(distanceM?: number): Promise<void>;
  /** Kills the process and launches the app again with the same storage and conditions. */
  restart(changes?: RenderAppOptions): Promise<RenderedApp>;
}

/** React renders only when an `act` scope ends, so longer durations pass in increments. */
const TIME_INCREMENT_MS = 1000;

/** Advances the fake timers and renders the result. */
export async function advanceTime(durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  do {
    const incrementMs = Math.min(remainingMs, TIME_INCREMENT_MS);
    await act(() => jest.advanceTimersByTimeAsync(incrementMs));
    remainingMs -= incrementMs;
  } while (remainingMs > 0);
}

/** Waits for the control whose screen-reader label matches `label`, presses it and renders the result. */
export async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(0);
}

/** Launches the whole app on a fake phone, under Jest's fake timers, and lets one fix interval pass. */
export async function renderApp({
  settings,
  ...options
}: RenderAppOptions = {}): Promise<RenderedApp> {
  // Clearing the timers stops the previous launch's process. It also resets the time, which must go on.
  if (!('clock' in setTimeout)) {
    jest.useFakeTimers({doNotFake: ['nextTick']});
  }
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);

  const phone = createFakePhone(options);
  const {services, state, walker} = phone;
  // sql.js compiles its WebAssembly module in real time.
  await initSqlJs();
  if (settings) {
    saveSettings(services.keyValueStore, {...DEFAULT_SETTINGS, ...settings});
  }
  const {unmount} = render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(FIX_INTERVAL_MS);

  function getPolyline(): Coordinates[] {
    const route = phone.getRoute();
    if (!route) {
      throw new Error('The app has not fetched a route.');
    }
    return route.polyline;
  }

  async function finishWalk(): Promise<void> {
    while (walker.isWalking()) {
      await advanceTime(FIX_INTERVAL_MS);
    }
    await advanceTime(FIX_INTERVAL_MS);
  }

  return {
    ...phone,
    runtime: getAppRuntime(services),
    async setConditions(changes) {
      await act(async () => state.update(changes));
      await advanceTime(FIX_INTERVAL_MS);
    },
    async walkRoute(distanceM) {
      walker.followPolyline(getPolyline(), distanceM);
      await finishWalk();
    },
    async leaveRoute(distanceM) {
      walker.leavePolyline(getPolyline(), distanceM);
      await finishWalk();
    },
    restart(changes) {
      unmount();
      const {database, keyValueStore} = services;
      return renderApp({
        ...options,
        ...state.get(),
        database,
        keyValueStore,
        ...changes,
      });
    },
  };
}
