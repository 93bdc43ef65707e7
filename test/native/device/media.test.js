import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { files } from '../../../device/files.js';
import { images } from '../../../device/images.js';
import { pickers } from '../../../device/pickers.js';
import { printing } from '../../../device/printing.js';
import { sharing } from '../../../device/sharing.js';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const CANCELLED = { canceled: true, assets: null };

const writeFile = (name) => files.write(name, new Uint8Array([1, 2, 3]), 'application/pdf');

describe('pickers', () => {
  test('a photo comes with its size, which the camera may not report', async () => {
    const { uri } = await writeFile('A1.jpg');
    ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'image/jpeg' }] });

    expect(await pickers.takePhoto()).toEqual({
      uri,
      name: 'A1.jpg',
      mimeType: 'image/jpeg',
      size: 3,
    });
  });

  test('a picked file keeps the name that its owner knows', async () => {
    const { uri } = await writeFile('B2.csv');
    const asset = { uri, name: 'feeds.csv', mimeType: 'text/csv' };
    getDocumentAsync.mockResolvedValue({ assets: [asset] });

    expect(await pickers.pickFiles({ multiple: true })).toEqual([{ ...asset, size: 3 }]);
    expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: true });
  });

  test('cancelling gives nothing', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
    getDocumentAsync.mockResolvedValue(CANCELLED);

    expect(await pickers.pickPhoto()).toBeNull();
    expect(await pickers.pickFiles()).toEqual([]);
  });

  test('a refused camera reads as denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await pickers.requestCameraPermission()).toBe('denied');
  });
});

describe('images', () => {
  test.each([
    [{ width: 4000, height: 3000 }, { width: 2000 }],
    [{ width: 3000, height: 4000 }, { height: 2000 }],
    [{ width: 640, height: 480 }, { width: 640 }],
  ])('a picture of %j is saved anew at %j', async (size, expected) => {
    const { uri } = await writeFile('C3.jpg');
    const bitmap = { ...size, saveAsync: async () => ({ uri }), release: jest.fn() };
    const context = {
      resize: jest.fn(() => context),
      renderAsync: async () => bitmap,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);

    const scaled = await images.scaleDown({ uri: 'file:///original.heic' }, 2000);

    expect(context.resize).toHaveBeenCalledWith(expected);
    expect(scaled).toMatchObject({ uri, mimeType: 'image/jpeg' });
    expect(bitmap.release).toHaveBeenCalled();
  });
});

describe('printing and sharing', () => {
  test('a page becomes an A4 PDF under the given name', async () => {
    printToFileAsync.mockResolvedValue(await writeFile('D4.pdf'));

    const pdf = await printing.toPdf('<h1>Report</h1>', 'report.pdf');

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
      html: '<h1>Report</h1>',
      width: 595,
      height: 842,
    });
    expect(pdf).toMatchObject({ uri: expect.stringMatching(/\/report\.pdf$/), size: 3 });
  });

  test('a file is shared under its name, whatever it is called on disk', async () => {
    await sharing.shareFile({ ...(await writeFile('E5.pdf')), name: 'Birth certificate.pdf' });

    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(new File(uri).name).toBe('Birth certificate.pdf');
    expect(new File(uri).size).toBe(3);
    expect(mimeType).toBe('application/pdf');
  });

  test('text goes to the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await sharing.shareText('Join me');
    expect(Share.share).toHaveBeenCalledWith({ message: 'Join me' });
  });
});
