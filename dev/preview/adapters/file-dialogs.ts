import type { Bytes, FileContent } from '../../adapters/disk';
import type { FileDialogs } from '../../adapters/pickers';

const objectUrls = new WeakMap<FileContent, string>();

export function getObjectUrl(content: FileContent): string {
  const url = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content]));
  objectUrls.set(content, url);
  return url;
}

async function pickFiles(accept: string, multiple: boolean): Promise<Bytes[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all([...(input.files ?? [])].map(async (file) => new Uint8Array(await file.arrayBuffer())));
}

export const browserFileDialogs: FileDialogs = {
  pickImages: (source) => pickFiles('image/*', source === 'gallery'),
  pickZipFiles: () => pickFiles('.zip', false),
  shareFile({ name, bytes }) {
    Object.assign(document.createElement('a'), { href: getObjectUrl(bytes), download: name }).click();
  },
};
