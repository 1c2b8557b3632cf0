jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its measured size, and Jest measures nothing.
require('@shopify/flash-list/jestSetup');
