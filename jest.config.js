const ES_MODULE_PACKAGES = ['immer', '@reduxjs', 'temporal-'];

module.exports = {
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{data,lib}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/lib/device/'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    },
  ],
};
