import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.resolve('dev/output/preview');

interface Preview {
  url: string;
  close(): void;
}

/** Serves the output of `npm run export:preview`, unless PREVIEW_URL names a running development server. */
export async function startPreview(): Promise<Preview> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => {} };
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
