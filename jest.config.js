const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'];

function inNode(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    roots,
    moduleNameMapper,
    transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    setupFiles: ['<rootDir>/tests/support/seeded.ts'],
  };
}

function onPhone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/tests/native/**/*.test.{ts,tsx}'],
    // The preset's own list, and the Markdown parser, which ships only as ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|marked|'),
    ),
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '\\.css$': '<rootDir>/tests/support/noStyles.js',
    },
  };
}

module.exports = {
  testTimeout: 90_000,
  // NetInfo's reachability timer has no off switch.
  forceExit: true,
  projects: [
    inNode('unit', ['<rootDir>/{src,dev}/**/*.test.ts']),
    {
      ...inNode('server', ['**/tests/server/**/*.test.ts']),
      setupFilesAfterEnv: ['<rootDir>/tests/server/setup.ts'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
