import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isPdf } from '../../../rules/records/kinds/documents.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../context/useAction.js';
import { prepareFile } from '../../services/documents/prepareFile.js';

// Any picture that the phone can read will do, since it is stored as a JPEG.
const IMPORTABLE = ['image/*', 'application/pdf'];

// A PDF's name usually says what it is, while a photo's is only a number.
const suggestTitle = (file) =>
  isPdf(file) ? file.name.replace(/\.pdf$/i, '').replaceAll('_', ' ') : '';

/** Gives a handler that takes 'camera', 'photos' or 'files', and whether it is at work. */
export const useAddDocument = (child) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { toast } = useFeedback();
  const { pickers } = services;

  const importFile = async () => (await pickers.pickFiles({ mimeTypes: IMPORTABLE }))[0];

  const takePhoto = async () => {
    if ((await pickers.requestCameraPermission()) === 'granted') return pickers.takePhoto();
    toast(t('documents.cameraDenied'));
    return importFile();
  };

  const sources = { camera: takePhoto, photos: pickers.pickPhoto, files: importFile };

  return useAction(async (source) => {
    const picked = await sources[source]();
    if (!picked) return;

    const file = await prepareFile(picked, services);
    navigation.navigate('DocumentForm', { childId: child.id, file, title: suggestTitle(file) });
  });
};
