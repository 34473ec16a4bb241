import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chooseLibrary, type LibraryChoice } from './library/chooseLibrary';
import { PreviewError } from './PreviewError';
import { previewApp } from './previewApp';
import { ensureWebExport } from './webExport';

export interface PreviewOptions extends LibraryChoice {
  /** Tried in turn. Zero is any free port. */
  ports?: readonly number[];
  /** The pages to serve. By default the app's web export, built if it is stale. */
  webRoot?: string;
  report?: (line: string) => void;
}

export interface Preview {
  url: string;
  itemCount: number;
  close(): Promise<void>;
}

async function listen(server: Server, [port, ...others]: readonly number[]): Promise<void> {
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    if (others.length > 0) return listen(server, others);
    throw new PreviewError(`Cannot serve on port ${port}: ${(error as Error).message}`);
  }
}

export async function startPreview(options: PreviewOptions): Promise<Preview> {
  const { ports = [0], report = () => undefined } = options;
  const library = await chooseLibrary(options, report);
  const webRoot = options.webRoot ?? (await ensureWebExport(report));
  const server = createServer(previewApp(library, webRoot));
  await listen(server, ports);
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    itemCount: library.rows.length,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
