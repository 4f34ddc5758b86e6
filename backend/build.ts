import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

// The workspace packages are TypeScript, so they are bundled. Libraries load from node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@aaiye/')),
});
