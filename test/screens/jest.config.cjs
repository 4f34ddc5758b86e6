const path = require('node:path');

// The phone is far from India, and must still show India's dates and times.
process.env.TZ = 'America/New_York';

const SCRIPTS = '\\.[jt]sx?$';
const babelFor = (caller) => ({ presets: ['babel-preset-expo'], caller });

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SCRIPTS];
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      // As in Metro, the React compiler works on the app and leaves libraries alone.
      '/apps/mobile/src/.+\\.tsx?$': [
        transformer,
        babelFor({ ...caller, supportsReactCompiler: true }),
      ],
      ...preset.transform,
      [SCRIPTS]: [transformer, babelFor(caller)],
    },
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
    setupFilesAfterEnv: [path.join(__dirname, 'support/setup.ts')],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
