const path = require('node:path');

// The phone is far from India, and must still show India's dates and times.
process.env.TZ = 'America/New_York';

const SCRIPTS = '\\.[jt]sx?$';
const babelFor = (caller) => ({
  // Reanimated is mocked, so no worklet runs, and compiling its own is a third of a cold start.
  presets: [['babel-preset-expo', { reanimated: false }]],
  caller: { ...caller, engine: 'hermes' },
});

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
    // The router is large, and comes compiled.
    transformIgnorePatterns: [...preset.transformIgnorePatterns, '/expo-router/build/'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
    setupFilesAfterEnv: [path.join(__dirname, 'support/setup.ts')],
  };
}

const projects = ['ios', 'android'].map(project);

// With more workers than platforms, two of them would compile the same files.
module.exports = { projects, maxWorkers: projects.length, testTimeout: 120_000 };
