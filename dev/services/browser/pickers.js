import { readPermission, requestPermission } from '../permissions.js';
import { phoneState } from '../phoneState.js';
import { toLocalFile } from './files.js';

const chooseFiles = (picker, { mimeTypes = [], multiple = false } = {}) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    const finish = () => {
      resolve([...input.files].map((file) => toLocalFile(file)));
      input.remove();
    };

    Object.assign(input, { type: 'file', hidden: true, accept: mimeTypes.join(), multiple });
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    phoneState.log('openedPickers', picker);
    input.click();
  });

const choosePhoto = async (picker) =>
  (await chooseFiles(picker, { mimeTypes: ['image/*'] }))[0] ?? null;

/** @type {Pickers} */
export const pickers = {
  requestCameraPermission: () => requestPermission('camera'),
  takePhoto: async () => {
    if (readPermission('camera') !== 'granted') throw new Error('The camera is not allowed.');
    return choosePhoto('camera');
  },
  pickPhoto: () => choosePhoto('photos'),
  pickFiles: (options) => chooseFiles('files', options),
};
