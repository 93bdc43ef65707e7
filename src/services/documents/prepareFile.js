import { DOCUMENT_MAX_BYTES, isPdf } from '../../../rules/records/kinds/documents.js';
import { DocumentError, failWith } from './DocumentError.js';

// An A4 page at about 200 dots an inch, which keeps small print and handwriting readable.
const LONGEST_SIDE = 2400;

const PDF_SIGNATURE = '%PDF';

const startsAsPdf = (bytes) =>
  String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE;

/**
 * Makes a picked file ready to store. A picture is drawn anew, which drops its location. What the
 * server would refuse is refused here, while the parent still has the paper in hand.
 */
export const prepareFile = async (picked, { files, images }) => {
  const file = isPdf(picked)
    ? picked
    : await images.scaleDown(picked, LONGEST_SIDE).catch(failWith('documentType'));

  if (file.size > DOCUMENT_MAX_BYTES) throw new DocumentError('documentTooLarge');
  if (isPdf(file) && !startsAsPdf(await files.readBytes(file))) {
    throw new DocumentError('documentType');
  }
  return file;
};
