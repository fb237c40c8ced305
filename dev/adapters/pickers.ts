import type { Documents } from '../../src/platform/documents';
import type { ImagePicker, ImageSource } from '../../src/platform/image-picker';
import type { Bytes, Disk } from './disk';
import type { FakeFileSystem } from './file-system';
import { type PermissionStatus, type PhoneStore, resolvePermissionPrompt } from './phone-store';

export type SharedFile = { name: string; mimeType: string; bytes: Bytes };

/** The system dialogs. A picker resolves to no files when the user cancels. */
export type FileDialogs = {
  pickImages(source: ImageSource): Promise<Bytes[]>;
  pickZipFiles(): Promise<Bytes[]>;
  shareFile(file: SharedFile): void;
};

export type FakeImagePicker = ImagePicker & { setPermission(photoPermission: PermissionStatus): void };
export type FakeDocuments = Documents & { getSharedTexts(): string[] };

export function createFakeImagePicker(
  store: PhoneStore,
  fileSystem: FakeFileSystem,
  dialogs: FileDialogs,
): FakeImagePicker {
  return {
    async pickImages(source) {
      const photoPermission = resolvePermissionPrompt(store, store.getState().photoPermission);
      store.setState({ photoPermission });
      if (photoPermission === 'denied') return { status: 'denied' };
      const uris = (await dialogs.pickImages(source)).map(fileSystem.createTemporaryFile);
      return uris.length === 0 ? { status: 'cancelled' } : { status: 'picked', uris };
    },
    setPermission: (photoPermission) => store.setState({ photoPermission }),
  };
}

export function createFakeDocuments(
  store: PhoneStore,
  disk: Disk,
  fileSystem: FakeFileSystem,
  dialogs: FileDialogs,
): FakeDocuments {
  return {
    async shareFile(path, mimeType) {
      dialogs.shareFile({ name: path.slice(path.lastIndexOf('/') + 1), mimeType, bytes: await disk.loadBytes(path) });
      return true;
    },
    async shareText(text) {
      store.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, text] }));
      return true;
    },
    async pickZipFile() {
      const [bytes] = await dialogs.pickZipFiles();
      return bytes ? fileSystem.createTemporaryFile(bytes) : null;
    },
    getSharedTexts: () => store.getState().sharedTexts,
  };
}
