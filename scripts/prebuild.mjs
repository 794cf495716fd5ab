// Generates ios/ and android/ from app.json.
import { readFileSync, writeFileSync } from 'node:fs';

import { run } from './run.mjs';

// Prebuild would add Expo and React Native to `dependencies`, which are the command line's alone.
const manifest = readFileSync('package.json');
process.on('exit', () => writeFileSync('package.json', manifest));
run('npx expo prebuild --no-install');
