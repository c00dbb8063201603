import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { listen, type Ports } from './ports';

/** This computer's address on the local network. Expo's own setting overrides it. */
export function networkHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? found?.address ?? '127.0.0.1';
}

/** The emulator may listen on this computer alone, where no phone can reach it. */
export async function shareApiOnNetwork(ports: Ports): Promise<void> {
  const relay = createServer((phone) =>
    pipeline(phone, connect(ports.api, '127.0.0.1'), phone, () => phone.destroy()),
  );
  await listen(relay, ports.network, '0.0.0.0');
}
