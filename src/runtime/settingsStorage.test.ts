import {DEFAULT_SETTINGS} from '@gilnoon/domain';

import {createMemoryKeyValueStore} from '../../dev/standIns/simulatedStorage';
import {SETTINGS_KEY, loadSettings} from './settingsStorage';

function loadFromJson(json: string) {
  const keyValueStore = createMemoryKeyValueStore();
  keyValueStore.setString(SETTINGS_KEY, json);
  return loadSettings(keyValueStore, 1);
}

// Phones hold this format. Never edit the string; add a test for each later version.
test('opens settings stored as version 1', () => {
  const json =
    '{"version":1,"settings":{"theme":"yellow","textScale":2.5,"mapVisible":false,"speechRate":1.4,"vibration":false,"announceEveryM":10,"offRouteM":35}}';

  expect(loadFromJson(json)).toEqual({
    theme: 'yellow',
    textScale: 2.5,
    mapVisible: false,
    speechRate: 1.4,
    vibration: false,
    announceEveryM: 10,
    offRouteM: 35,
  });
});

test('replaces only the invalid fields with their defaults', () => {
  const settings = {
    theme: 'light',
    textScale: 9,
    speechRate: 'fast',
    vibration: null,
    offRouteM: 30,
  };

  expect(loadFromJson(JSON.stringify({version: 1, settings}))).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'light',
    offRouteM: 30,
  });
});

test.each(['', '{"version":1,"sett', 'null', '[]', '{"settings":7}'])(
  'uses the defaults for the stored value %j',
  json => {
    expect(loadFromJson(json)).toEqual(DEFAULT_SETTINGS);
  },
);

test.each([
  [0.85, 1],
  [1.353, 1.35],
  [3.571, 3],
])(
  'starts a system font scale of %d at %d',
  (systemFontScale, expectedScale) => {
    expect(
      loadSettings(createMemoryKeyValueStore(), systemFontScale).textScale,
    ).toBe(expectedScale);
  },
);
