// Opens the demo to the local network, for Expo Go and for a phone's browser.
import { networkInterfaces } from 'node:os';
import { expoEnv, installIfStale, keepRunning, run } from './run.js';

const address =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!address)
  throw new Error('This computer is on no network. Join the Wi-Fi that the phone uses.');
const port = process.env.PORT ?? '4000';

installIfStale();
run('node', ['scripts/build-web.js']);
console.log('Anyone on this network can open the demo while this runs.');
keepRunning('node', ['server/bin/cropprice.js', 'demo'], { env: { HOST: address, PORT: port } });
keepRunning('expo', ['start', '--go', '--port', process.env.EXPO_PORT ?? '8081'], {
  cwd: 'mobile',
  env: {
    ...expoEnv,
    SERVER_URL: `http://${address}:${port}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  },
});
