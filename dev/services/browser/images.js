import { toBlob, toLocalFile } from './files.js';

/** @type {Images} */
export const images = {
  scaleDown: async (image, longestSide) => {
    const bitmap = await createImageBitmap(await toBlob(image));
    const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
    const scaled = (side) => Math.max(1, Math.round(side * scale));

    const canvas = new OffscreenCanvas(scaled(bitmap.width), scaled(bitmap.height));
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return toLocalFile(jpeg, 'photo.jpg');
  },
};
