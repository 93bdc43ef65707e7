import { DOCUMENT_MAX_BYTES, isPdf } from '../../../rules/records/kinds/documents.js';
import { DocumentError, failWith } from './DocumentError.js';

// An A4 page at about 200 dots an inch, which keeps small print and handwriting readable.
const LONGEST_SIDE = 2400;

const PDF_SIGNATURE = '%PDF';

const checkPdf = async (file, files) => {
  if (file.size > DOCUMENT_MAX_BYTES) throw new DocumentError('documentTooLarge');

  const opening = (await files.readBytes(file)).subarray(0, PDF_SIGNATURE.length);
  if (String.fromCharCode(...opening) !== PDF_SIGNATURE) throw new DocumentError('documentType');
  return file;
};

/**
 * Makes a picked file ready to store. A picture is drawn anew, which drops its location. What the
 * server would refuse is refused here, while the parent still has the paper in hand.
 */
export const prepareFile = async (picked, { files, images }) => {
  let prepared;
  try {
    prepared = isPdf(picked)
      ? await checkPdf(picked, files)
      : await images.scaleDown(picked, LONGEST_SIDE).catch(failWith('documentType'));
    return prepared;
  } finally {
    if (prepared !== picked) await files.discard(picked);
  }
};
