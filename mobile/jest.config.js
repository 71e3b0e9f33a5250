const path = require('node:path')

const nodeModules = path.join(__dirname, '../node_modules')

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
    moduleNameMapper: {
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@(components|constants|features|hooks|infrastructure|locales|stores)/(.*)$': '<rootDir>/src/$1/$2',
      '^@testSupport/(.*)$': '<rootDir>/src/__tests__/support/$1',
      '^axios$': `${nodeModules}/axios/dist/browser/axios.cjs`,
      '^lucide-react-native/icons/(.*)$': `${nodeModules}/lucide-react-native/dist/cjs/icons/$1.js`
    }
  }
}

// No result may depend on the time zone of the phone.
process.env.TZ = 'UTC'

// With an empty cache, the first test of each worker also transforms the whole app.
module.exports = { projects: [createProject('android'), createProject('ios')], testTimeout: 300_000 }
