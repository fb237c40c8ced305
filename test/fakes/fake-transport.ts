import type { Disk } from '../../dev/adapters/disk';
import type { Transport } from '../../dev/adapters/network';
import { createUploadForm } from '../../dev/adapters/upload-form';
import type { FakeServer } from '../../dev/fake-server/create-fake-server';

export function createFakeTransport(
  server: Pick<FakeServer, 'fetch' | 'openSocket'>,
  disk: Pick<Disk, 'getContent' | 'writeBytes'>,
): Transport {
  return {
    apiUrl: 'https://api.example.com',
    fetch: (url, init) => server.fetch(url, init),
    openSocket: (_url, handlers) => server.openSocket(handlers),
    fileTransfer: {
      async upload(request) {
        const { url, headers, onProgress } = request;
        const response = await server.fetch(url, { method: 'PUT', headers, body: createUploadForm(disk, request) });
        onProgress?.(1);
        return { status: response.status, body: await response.text() };
      },
      async download({ url, headers, path, onProgress }) {
        const response = await server.fetch(url, { headers });
        if (response.ok) await disk.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
        onProgress?.(1);
        return { status: response.status, body: '' };
      },
    },
  };
}
