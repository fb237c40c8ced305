import type { FileTransferRequest, Socket, SocketHandlers } from '../../../src/platform/network';
import type { Disk } from '../../adapters/disk';
import { createNetworkError, type Transport } from '../../adapters/network';
import { createUploadForm } from '../../adapters/upload-form';

function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event: MessageEvent<string>) => handlers.onMessage(event.data);
  socket.onclose = (event) => handlers.onClose(event.code);
  return { send: (text) => socket.send(text), close: () => socket.close() };
}

/** Uploads `form`, or downloads when it is null. */
function transferFile(
  { url, headers, inactivityTimeoutMs, onProgress }: FileTransferRequest,
  form: FormData | null,
): Promise<{ status: number; content: ArrayBuffer }> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const startTimer = (): number => window.setTimeout(() => request.abort(), inactivityTimeoutMs);
    let inactivityTimer = startTimer();

    (form ? request.upload : request).onprogress = ({ lengthComputable, loaded, total }) => {
      clearTimeout(inactivityTimer);
      inactivityTimer = startTimer();
      if (lengthComputable) onProgress?.(loaded / total);
    };
    request.onloadend = () => {
      clearTimeout(inactivityTimer);
      if (request.status === 0) reject(createNetworkError());
      else resolve({ status: request.status, content: request.response as ArrayBuffer });
    };

    request.open(form ? 'PUT' : 'GET', url);
    request.responseType = 'arraybuffer';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(form);
  });
}

export function createBrowserTransport(disk: Disk): Transport {
  return {
    apiUrl: `${location.origin}/api`,
    fetch: (url, init) => fetch(url, { ...init, cache: 'no-store' }),
    openSocket,
    fileTransfer: {
      async upload(request) {
        const { status, content } = await transferFile(request, createUploadForm(disk, request));
        return { status, body: new TextDecoder().decode(content) };
      },
      async download(request) {
        const { status, content } = await transferFile(request, null);
        if (status < 300) await disk.writeBytes(request.path, new Uint8Array(content));
        return { status, body: '' };
      },
    },
  };
}
