// Each UI library's own published set-up for Jest.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// keyboard-controller's set-up hands out a plain ScrollView, without this method of its own.
require('react-native').ScrollView.prototype.assureFocusedInputVisible = () => undefined;
