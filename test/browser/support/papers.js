// Files for a test to hand to the camera or to file import.
import { Buffer } from 'node:buffer';

export const PRIVATE_METADATA = 'Taken at 52.5200 N, 13.4050 E';

const PDF_START = '%PDF-1.4\n';
const JPEG_START_LENGTH = 2;

export const pdfFile = (name, size = 2000) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(PDF_START.padEnd(size)),
});

const withComment = (jpeg, text) =>
  Buffer.concat([
    jpeg.subarray(0, JPEG_START_LENGTH),
    Buffer.from([0xff, 0xfe, 0, text.length + 2]),
    Buffer.from(text),
    jpeg.subarray(JPEG_START_LENGTH),
  ]);

/** A 12-megapixel photo of a page, with `PRIVATE_METADATA` in its header. */
export const photoFile = async (phone) => {
  const base64 = await phone.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
    const pen = canvas.getContext('2d');
    pen.fillStyle = 'lemonchiffon';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.fillStyle = 'slategray';
    for (let top = 400; top < 3700; top += 250) pen.fillRect(300, top, 2400, 12);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const buffer = withComment(Buffer.from(base64, 'base64'), PRIVATE_METADATA);
  return { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer };
};
