/** Dependencies that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@gorhom',
  'p-limit',
  'p-timeout',
  'standard-navigation',
  'yocto-queue',
];

function defineProject(name, overrides = {}) {
  return {
    displayName: name,
    roots: [`<rootDir>/test/${name}`],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    ...overrides,
  };
}

module.exports = {
  // A contended transaction on the Firestore emulator can take 15 s.
  testTimeout: 60_000,
  projects: [
    defineProject('unit', { setupFiles: ['<rootDir>/test/unit/setup.ts'] }),
    defineProject('screens', {
      preset: 'jest-expo',
      setupFiles: ['<rootDir>/test/screens/setup.ts'],
    }),
    defineProject('rules'),
    defineProject('functions'),
    defineProject('native'),
  ],
};
