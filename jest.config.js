// A zone with daylight saving, so that date mistakes show.
process.env.TZ = 'Europe/Berlin';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'heroui-native',
  'uniwind',
  'gifted-charts-core',
  'lucide-react-native',
];

function phoneProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,screens,device,phone}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // From their source, as Metro loads them. In the compiled copy, Babel misses the worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      'node_modules.+\\.m?[jt]sx?$': ['babel-jest', { caller: { ...caller, isNodeModule: true } }],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{lib,db,services,headless,build}/**/*.test.ts'],
      moduleNameMapper,
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
