import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { describeFile } from './files.js';

const JPEG_QUALITY = 0.8;

// Given one side, the manipulator keeps the proportions.
const fitWithin = ({ width, height }, longestSide) =>
  width >= height
    ? { width: Math.min(width, longestSide) }
    : { height: Math.min(height, longestSide) };

/** @type {Images} */
export const images = {
  scaleDown: async ({ uri }, longestSide) => {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const scaled = await context.resize(fitWithin(original, longestSide)).renderAsync();
    const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

    // A decoded photo takes tens of megabytes, too much to leave to the garbage collector.
    [context, original, scaled].forEach((bitmap) => bitmap.release());
    return describeFile(saved.uri, { mimeType: 'image/jpeg' });
  },
};
