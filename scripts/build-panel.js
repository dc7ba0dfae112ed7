import { execSync } from 'node:child_process';

execSync('npx expo export --platform web', {
  cwd: 'app',
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
});
