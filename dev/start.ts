// Starts the in-memory API, Metro for a phone and the browser preview. Ctrl-C stops all three.
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expo-environment';

const networkAddress =
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';

console.log(`
  Browser preview   http://localhost:8082
  API               http://${networkAddress}:4000
  Metro             http://${networkAddress}:8081   (open in a development build)

  Sign in as mia@example.org (worker) or grace@example.org (coordinator). Codes are printed here.
`);

concurrently(
  [
    // A phone on the same network must be able to reach the API.
    {
      name: 'api',
      command: 'tsx dev/server/main.ts',
      env: { HOST: process.env.HOST ?? '0.0.0.0', PORT: '4000' },
    },
    { name: 'metro', command: 'expo start --dev-client --port 8081', env: EXPO_ENVIRONMENT },
    {
      name: 'preview',
      command: 'expo start --port 8082',
      cwd: 'dev/preview',
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue', 'magenta'] },
).result.catch(() => {
  process.exitCode = 1;
});
