import RNFS from 'react-native-fs';

import type { FileTransfer, FileTransferRequest, FileTransferResponse, FileUploadRequest } from '../network';
import { createParentDirectory, getFileName, toAbsolutePath, toFileUri } from './data-directory';

const PROGRESS_INTERVAL_MS = 200;

function createFormData({ fields, fileFieldName, path }: FileUploadRequest): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append(fileFieldName, {
    uri: toFileUri(toAbsolutePath(path)),
    name: getFileName(path),
    type: 'application/octet-stream',
  });
  return formData;
}

function upload(request: FileUploadRequest): Promise<FileTransferResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    // `xhr.timeout` limits the whole request on Android, which a large upload would exceed.
    const startInactivityTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => xhr.abort(), request.inactivityTimeoutMs);
    let inactivityTimer = startInactivityTimer();

    function fail(reason: string): void {
      clearTimeout(inactivityTimer);
      reject(new Error(`Upload to ${request.url} failed: ${reason}`));
    }

    xhr.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(inactivityTimer);
      inactivityTimer = startInactivityTimer();
      if (total > 0) request.onProgress?.(loaded / total);
    };
    xhr.onload = () => {
      clearTimeout(inactivityTimer);
      resolve({ status: xhr.status, body: xhr.responseText });
    };
    xhr.onerror = () => fail('network error');
    xhr.ontimeout = () => fail('system timeout');
    xhr.onabort = () => fail(`no activity for ${request.inactivityTimeoutMs} ms`);

    xhr.open('PUT', request.url);
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.send(createFormData(request));
  });
}

/** react-native-fs discards the body of an error response, so `body` is always empty. */
async function download(request: FileTransferRequest): Promise<FileTransferResponse> {
  await createParentDirectory(request.path);
  return new Promise((resolve, reject) => {
    const { promise } = RNFS.downloadFile({
      fromUrl: request.url,
      toFile: toAbsolutePath(request.path),
      headers: request.headers,
      connectionTimeout: request.inactivityTimeoutMs,
      readTimeout: request.inactivityTimeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports no progress without a `begin` callback.
      begin: () => request.onProgress?.(0),
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) request.onProgress?.(bytesWritten / contentLength);
      },
      // When an interrupted download could be resumed, iOS calls this and never settles `promise`.
      resumable: () => reject(new Error(`Download from ${request.url} was interrupted`)),
    });
    promise.then(({ statusCode }) => resolve({ status: statusCode, body: '' }), reject);
  });
}

export const fileTransfer: FileTransfer = { upload, download };
