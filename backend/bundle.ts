import path from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

/** The workspace packages are TypeScript, so they are bundled. Libraries load from node_modules. */
export async function bundle(entryPoints: string[], outdir: string): Promise<void> {
  await build({
    // A server looks for the importer beside itself.
    entryPoints: [...entryPoints, path.join(import.meta.dirname, 'src/importer.ts')],
    entryNames: '[name]',
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@aaiye/')),
  });
}
