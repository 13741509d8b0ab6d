import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { WEB_BUILD_DIRECTORY } from './expo-export.ts';

export interface WebBuildServer {
  url: string;
  stop(): void;
}

/** Serves the output of `exportWebBuild` on a free loopback port. */
export async function startWebBuildServer(): Promise<WebBuildServer> {
  const server = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
