import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { imagePicker } from '../../../src/platform/native/image-picker';
import { describePlatform } from './support/platform';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const RESIZE_OPTIONS = { mediaType: 'photo', maxWidth: 2048, maxHeight: 2048, quality: 0.8 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.jpg' }] });
});

test('the camera takes one resized photo', async () => {
  const result = await imagePicker.pickImages('camera');

  expect(launchCamera).toHaveBeenCalledWith({ ...RESIZE_OPTIONS, saveToPhotos: false });
  expect(result).toEqual({ status: 'picked', uris: ['file:///tmp/a.jpg'] });
});

test('the gallery offers several resized photos', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }] });

  const result = await imagePicker.pickImages('gallery');

  expect(launchImageLibrary).toHaveBeenCalledWith({
    ...RESIZE_OPTIONS,
    selectionLimit: 10,
    assetRepresentationMode: 'compatible',
  });
  expect(result).toEqual({ status: 'picked', uris: ['a', 'b'] });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('the response %j is %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await imagePicker.pickImages('camera')).toEqual({ status });
});

test('any other error rejects', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'others', errorMessage: 'No space' });

  await expect(imagePicker.pickImages('camera')).rejects.toThrow('No space');
});

describePlatform('ios', () => {
  test('a blocked camera is reported without opening it', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');

    expect(await imagePicker.pickImages('camera')).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  test('the camera opens without a permission request', async () => {
    await imagePicker.pickImages('camera');

    expect(request).not.toHaveBeenCalled();
  });
});
