import type { FileUploadRequest } from '../../src/platform/network';
import type { Disk } from './disk';

export function createUploadForm(
  disk: Pick<Disk, 'getContent'>,
  { fields, fileFieldName, path }: FileUploadRequest,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(fileFieldName, new Blob([disk.getContent(path)], { type: 'application/zip' }), 'upload.zip');
  return form;
}
