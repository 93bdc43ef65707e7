import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { describeFile } from './files.js';

const PHOTO_OPTIONS = { mediaTypes: ['images'], exif: false };

const toFiles = ({ canceled, assets }) =>
  canceled ? [] : assets.map((asset) => describeFile(asset.uri, asset));

const toPhoto = (result) => toFiles(result)[0] ?? null;

/** @type {Pickers} */
export const pickers = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).status,

  takePhoto: async () => toPhoto(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS)),

  pickPhoto: async () => toPhoto(await ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS)),

  pickFiles: async ({ mimeTypes, multiple } = {}) =>
    toFiles(await getDocumentAsync({ type: mimeTypes, multiple, copyToCacheDirectory: true })),
};
