export type ImageSource = 'camera' | 'gallery';

export type ImagePickResult =
  /** `uris` are temporary files, resized to at most 2048 px. */
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' } | { status: 'unavailable' };

export type ImagePicker = {
  pickImages(source: ImageSource): Promise<ImagePickResult>;
};
