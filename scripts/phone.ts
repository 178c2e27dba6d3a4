// Runs the server on this machine's network address and starts Expo, so that a phone on the same network reaches both.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

function networkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address;
}

const host = process.env.HOST || networkAddress();
if (!host) {
  console.error('This machine is on no network. Join the phone’s Wi-Fi, or set HOST to an address that it can reach.');
  process.exit(1);
}

const address = `http://${host}:${process.env.PORT || 4000}`;
console.log(`The server will listen on ${address}, where anyone on this network can reach it.`);

const env = {
  EXPO_NO_TELEMETRY: '1',
  ...process.env,
  HOST: host,
  PUBLIC_URL: address,
  EXPO_PUBLIC_API_URL: address,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
};

// Expo gets the keyboard, for its menu. It keeps the last address in its cache, hence --clear.
const children = [
  spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', 'serve'], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', '--clear', ...process.argv.slice(2)], {
    env,
    stdio: 'inherit',
  }),
];

const stopBoth = (): void => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
