// Native modules that jest-expo does not cover, each replaced by its makers' own mock.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// These have no such mock. The stand-ins follow the libraries' native source.
jest.mock('expo-location', () => require('./phone/location').expoLocation);
jest.mock('expo-file-system/legacy', () => {
  const { File } = require('expo-file-system');
  return {
    copyAsync: jest.fn(async ({ from, to }) => new File(to).write(await new File(from).bytes())),
    readAsStringAsync: async (uri, { position, length }) =>
      new TextDecoder().decode((await new File(uri).bytes()).subarray(position, position + length)),
    getFreeDiskStorageAsync: jest.fn(async () => 400e6),
  };
});
