import type { ProgressListener } from './file-system';

export type NetworkStatus = {
  /** Calls `listener` with the current status and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

export type FileTransferRequest = {
  url: string;
  headers: Record<string, string>;
  /** FileSystem path. */
  path: string;
  inactivityTimeoutMs: number;
  onProgress?: ProgressListener;
};

export type FileUploadRequest = FileTransferRequest & { fileFieldName: string; fields: Record<string, string> };

/** `body` is empty after a successful download. */
export type FileTransferResponse = { status: number; body: string };

/** Both methods resolve for any HTTP status, and reject on a network failure or inactivity. */
export type FileTransfer = {
  /** Sends a multipart PUT. Android streams the file, and iOS holds it in memory. */
  upload(request: FileUploadRequest): Promise<FileTransferResponse>;
  download(request: FileTransferRequest): Promise<FileTransferResponse>;
};

export type SocketHandlers = { onOpen(): void; onMessage(text: string): void; onClose(code: number): void };
export type Socket = { send(text: string): void; close(): void };

export type Network = {
  /** Address of the API, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  status: NetworkStatus;
  fileTransfer: FileTransfer;
};
