jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its measured size, and Jest measures nothing.
require('@shopify/flash-list/jestSetup');

// Metro loads the source. In the CommonJS build that Jest would load, Babel does not recognize the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
