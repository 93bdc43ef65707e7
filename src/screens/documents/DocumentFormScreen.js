import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { DOCUMENT_CATEGORIES, isPdf } from '../../../rules/records/kinds/documents.js';
import AppButton from '../../components/AppButton.js';
import { CATEGORY_LOOK } from '../../components/documents/look.js';
import { useDocumentLibrary } from '../../components/documents/useDocumentLibrary.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import TextField from '../../components/forms/TextField.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/Sheet.js';
import { RADIUS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { usePalette } from '../../context/usePalette.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord, useStore } from '../../context/useRecords.js';

const Preview = ({ file }) => {
  const { t } = useTranslation();
  const palette = usePalette();

  if (isPdf(file)) return <Notice icon="picture-as-pdf" tone="neutral" text={file.name} />;

  return (
    <Image
      accessible
      accessibilityLabel={t('documents.form.preview')}
      source={{ uri: file.uri }}
      resizeMode="contain"
      style={[styles.preview, { backgroundColor: palette.inset }]}
    />
  );
};

/** Names a new `file` of a child, or edits the document with this `id`. */
const DocumentFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, childId, file, title } = route.params;
  const { files } = useServices();
  const store = useStore();
  const library = useDocumentLibrary();
  const [fresh] = useState(() => ({ id: store.createId(), createdAt: Date.now() }));
  const categoryName = (category) => t(`documents.categories.${category}`);

  const keepFile = async (fields) => {
    await library.keep({ ...fields, id: fresh.id }, file);
    return true;
  };

  const { control, setValue, save } = useRecordForm({
    kind: 'document',
    record: useRecord('document', id),
    defaults: { ...fresh, childId, title, category: 'checkupBook' },
    toFields: (values) => ({
      ...values,
      title: values.title.trim() || categoryName(values.category),
    }),
    beforeSave: file && keepFile,
  });
  const category = useWatch({ control, name: 'category' });

  useEffect(() => {
    if (!file) return undefined;
    // The photo is unsaved input too, so leaving without it asks first.
    setValue('mimeType', file.mimeType, { shouldDirty: true });
    return () => {
      files.discard(file);
    };
  }, [file, files, setValue]);

  return (
    <Sheet
      title={t(file ? 'documents.add' : 'documents.edit')}
      footer={<AppButton label={t('common.save')} onPress={save} />}
    >
      {file && <Preview file={file} />}
      <TextField
        control={control}
        name="title"
        label={t('documents.form.title')}
        placeholder={categoryName(category)}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('documents.form.category')}
        options={DOCUMENT_CATEGORIES.map((value) => ({
          value,
          label: categoryName(value),
          icon: CATEGORY_LOOK[value].icon,
        }))}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  preview: { height: 220, borderRadius: RADIUS.row },
});

export default DocumentFormScreen;
