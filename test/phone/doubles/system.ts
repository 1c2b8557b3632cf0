/** The phone's state and settings, with the libraries that only read or set them. */
export function createSystemDouble({emit}) {
  const networkListeners = new Set();
  const storage = new Map();

  const system = {
    appState: 'active',
    languageCodes: ['en'],
    config: {API_URL: 'https://api.example.com'},
    isConnected: true,
    netInfoConfiguration: null,
    isScreenKeptOn: false,
    isForeground: () => system.appState !== 'background',
    setAppState(appState) {
      system.appState = appState;
      emit('appStateDidChange', {app_state: appState});
    },
    setConnected(isConnected) {
      system.isConnected = isConnected;
      networkListeners.forEach(listener => listener({isConnected}));
    },
  };

  const appStateModule = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({initialAppState: system.appState}),
    getCurrentAppState: onState => onState({app_state: system.appState}),
  };

  const libraries = {
    '@react-native-community/netinfo': {
      configure: options => void (system.netInfoConfiguration = options),
      addEventListener(listener) {
        networkListeners.add(listener);
        Promise.resolve({isConnected: system.isConnected}).then(listener);
        return () => networkListeners.delete(listener);
      },
    },
    '@sayem314/react-native-keep-awake': {
      activateKeepAwake: () => void (system.isScreenKeptOn = true),
      deactivateKeepAwake: () => void (system.isScreenKeptOn = false),
    },
    'react-native-config': system.config,
    'react-native-localize': {
      getLocales: () =>
        system.languageCodes.map(languageCode => ({languageCode})),
    },
    'react-native-mmkv': {
      createMMKV: () => ({
        getString: key => storage.get(key),
        set: (key, value) => void storage.set(key, value),
        remove: key => storage.delete(key),
      }),
    },
  };

  return Object.assign(system, {appStateModule, libraries});
}
