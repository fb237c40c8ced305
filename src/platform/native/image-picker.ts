import { Platform } from 'react-native';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { ImagePicker, ImagePickResult } from '../image-picker';

const IMAGE_OPTIONS = { mediaType: 'photo', maxWidth: 2048, maxHeight: 2048, quality: 0.8 } as const;
const SELECTION_LIMIT = 10;

function toPickResult({ didCancel, errorCode, errorMessage, assets = [] }: ImagePickerResponse): ImagePickResult {
  if (errorCode === 'permission') return { status: 'denied' };
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
  if (errorCode) throw new Error(`The image picker failed with errorCode "${errorCode}": ${errorMessage}`);
  const uris = assets.flatMap((asset) => asset.uri ?? []);
  return didCancel || uris.length === 0 ? { status: 'cancelled' } : { status: 'picked', uris };
}

async function takePhoto(): Promise<ImagePickResult> {
  // The picker shows a black preview on iOS instead of reporting a denial. Android's camera app needs no permission.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
    if (status !== RESULTS.GRANTED) return { status: 'denied' };
  }
  return toPickResult(await launchCamera({ ...IMAGE_OPTIONS, saveToPhotos: false }));
}

async function pickFromGallery(): Promise<ImagePickResult> {
  const response = await launchImageLibrary({
    ...IMAGE_OPTIONS,
    selectionLimit: SELECTION_LIMIT,
    // JPEG in place of HEIC, so that a backup restores on any phone.
    assetRepresentationMode: 'compatible',
  });
  return toPickResult(response);
}

export const imagePicker: ImagePicker = {
  pickImages: (source) => (source === 'camera' ? takePhoto() : pickFromGallery()),
};
