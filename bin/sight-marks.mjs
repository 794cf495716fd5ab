#!/usr/bin/env node
// Compiles the source as it starts. A build step would break `npm install --global` from a git URL.
import { build } from 'esbuild';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';

const { outputFiles } = await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['src/cli/main.ts'],
  alias: { '@': './src' },
  tsconfigRaw: {},
  bundle: true,
  packages: 'external',
  platform: 'node',
  write: false,
});
compileFunction(outputFiles[0].text, ['require'])(createRequire(import.meta.url));
