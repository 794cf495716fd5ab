import { run } from './run.mjs';

run('npx setup-skia-web public');
run(`npx expo start --web ${process.argv.slice(2).join(' ')}`, { EXPO_PUBLIC_DEMO_STORE: '1' });
