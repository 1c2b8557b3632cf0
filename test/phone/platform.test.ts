import {
  PLATFORMS,
  installPhone,
  loadAdapter,
  settlePromise,
} from './installPhone';

let phone;

describe.each(PLATFORMS)('database on %s', os => {
  const SELECT_ALL = {sql: 'SELECT * FROM note'};
  let database;

  function createInsert(...parameters) {
    return {sql: 'INSERT INTO note VALUES (?, ?)', parameters};
  }

  function createTable() {
    return settlePromise(
      database.executeTransaction([
        {sql: 'CREATE TABLE note (id INTEGER PRIMARY KEY, text TEXT)'},
      ]),
    );
  }

  beforeEach(async () => {
    phone = await installPhone(os);
    database = loadAdapter('createSqlDatabase')();
  });

  test('opens the file outside cloud backup', async () => {
    await createTable();
    expect(phone.sqlite.openOptions.dblocation).toBe('nosync');
  });

  test('reads the rows that a transaction wrote', async () => {
    await createTable();
    await settlePromise(
      database.executeTransaction([
        createInsert(1, '집'),
        createInsert(2, null),
      ]),
    );
    expect(await settlePromise(database.query(SELECT_ALL))).toEqual([
      {id: 1, text: '집'},
      {id: 2, text: null},
    ]);
  });

  test('rolls a failed transaction back', async () => {
    await createTable();
    const statements = [
      createInsert(1, 'a'),
      createInsert(1, 'b'),
      createInsert(2, 'c'),
    ];
    await expect(
      settlePromise(database.executeTransaction(statements)),
    ).rejects.toThrow('UNIQUE constraint failed');
    expect(await settlePromise(database.query(SELECT_ALL))).toEqual([]);
  });

  test('rejects when the file does not open, and retries on the next call', async () => {
    phone.sqlite.failsToOpen = true;
    await expect(createTable()).rejects.toThrow('Could not open database');
    phone.sqlite.failsToOpen = false;
    await expect(createTable()).resolves.toBeUndefined();
  });
});

describe('on either platform', () => {
  beforeEach(async () => {
    phone = await installPhone('ios');
  });

  test('the key-value store sets and removes a string', () => {
    const store = loadAdapter('createKeyValueStore')();
    store.setString('theme', 'dark');
    expect(store.getString('theme')).toBe('dark');
    store.remove('theme');
    expect(store.getString('theme')).toBeUndefined();
  });

  test('the inactive state counts as the foreground', () => {
    const onChange = jest.fn();
    loadAdapter('appStateService').watchForeground(onChange);
    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
      phone.system.setAppState,
    );
    expect(onChange.mock.calls).toEqual([[false], [true]]);
  });

  test('unknown connectivity counts as connected', async () => {
    phone.system.isConnected = null;
    const onChange = jest.fn();
    loadAdapter('createNetworkService')().watchConnectivity(onChange);
    await jest.runAllTimersAsync();
    phone.system.setConnected(false);
    expect(onChange.mock.calls).toEqual([[true], [false]]);
  });

  test('the reachability poll is off', () => {
    loadAdapter('createNetworkService')();
    expect(phone.system.netInfoConfiguration.reachabilityShouldRun()).toBe(
      false,
    );
  });

  test('the screen stays on until the last lock is released', () => {
    const service = loadAdapter('createKeepAwakeService')();
    const releaseFirst = service.acquire();
    const releaseSecond = service.acquire();
    releaseFirst();
    expect(phone.system.isScreenKeptOn).toBe(true);
    releaseSecond();
    expect(phone.system.isScreenKeptOn).toBe(false);
  });

  test.each([
    [['ko', 'en'], 'ko'],
    [['ja', 'ko'], 'en'],
  ])("the phone's languages %j select %s", (languageCodes, expected) => {
    phone.system.languageCodes = languageCodes;
    expect(loadAdapter('getDeviceInfo')().language).toBe(expected);
  });

  test('a missing server address names its setting', () => {
    delete phone.system.config.API_URL;
    expect(loadAdapter('getApiUrl')).toThrow('API_URL');
  });

  test('the screen reader state follows the system', async () => {
    const {AccessibilityInfo} = require('react-native');
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    const service = loadAdapter('createScreenReaderService')();
    await jest.runAllTimersAsync();
    expect(service.isEnabled()).toBe(true);

    const [[eventName, listener]] =
      AccessibilityInfo.addEventListener.mock.calls;
    listener(false);
    expect(eventName).toBe('screenReaderChanged');
    expect(service.isEnabled()).toBe(false);
  });

  test("an announcement waits for the screen reader's speech", () => {
    loadAdapter('createScreenReaderService')().announce('Saved');
    expect(
      require('react-native').AccessibilityInfo
        .announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith('Saved', {queue: true});
  });
});
