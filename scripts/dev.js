import { installIfNeeded } from './lib/install.js';
import { ROOT } from './lib/project.js';

await installIfNeeded();
const { default: concurrently } = await import('concurrently');

const serverUrl =
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://localhost:${process.env.PORT ?? 3000}`;
const appPort = 8081;

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false apps/server/src/cli.ts serve',
      // Invite and device links open the hot-reloading app.
      env: { PUBLIC_URL: `http://localhost:${appPort}` },
    },
    {
      name: 'app',
      command: `node scripts/expo.js start --web --port ${appPort}`,
      env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
    },
  ],
  { cwd: ROOT, killOthersOn: ['failure'] },
);
await result.catch(() => process.exit(1));
