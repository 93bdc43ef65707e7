import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { maternitySections, validateMaternityChanges } from '../../../rules/pregnancy/index.js';
import AppButton from '../../components/AppButton.js';
import Card from '../../components/Card.js';
import TextField from '../../components/forms/TextField.js';
import Notice from '../../components/Notice.js';
import ResultField from '../../components/pregnancy/record/ResultField.js';
import { useMaternityFields } from '../../components/pregnancy/record/useMaternityFields.js';
import Screen from '../../components/Screen.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useHandler } from '../../context/useAction.js';
import { useCloseScreen } from '../../context/useCloseScreen.js';
import { useLeaveGuard } from '../../context/useLeaveGuard.js';
import { useStore } from '../../context/useRecords.js';
import { toFormResult } from '../../utils/formResult.js';

const MaternityFieldsScreen = ({ route }) => {
  const { childId, sectionId } = route.params;
  const { t } = useTranslation();
  const store = useStore();
  const { toast } = useFeedback();
  const closeScreen = useCloseScreen();
  const [before] = useState(useMaternityFields(childId));
  const { fields } = maternitySections.find(({ id }) => id === sectionId);

  const { control, formState, handleSubmit } = useForm({
    defaultValues: Object.fromEntries(fields.map(({ name }) => [name, before[name] ?? ''])),
    resolver: (after) => toFormResult(validateMaternityChanges({ childId, before, after })),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const saveChanges = async ({ changes }) => {
    await store.saveMany('maternityField', changes);
    allowLeaving();
    closeScreen();
    toast(t('common.saved'));
  };

  const handleSave = useHandler(() => handleSubmit(saveChanges)());

  return (
    <Screen
      title={t(`maternity.sections.${sectionId}`)}
      footer={<AppButton tone="teal" label={t('common.save')} onPress={handleSave} />}
    >
      <Notice icon="people" title={t('maternity.sharedTitle')} text={t('maternity.allOptional')} />
      <Card roomy>
        {fields.map(({ name, choices }) =>
          choices ? (
            <ResultField key={name} control={control} name={name} choices={choices} />
          ) : (
            <TextField
              key={name}
              control={control}
              name={name}
              label={t(`maternity.fields.${name}`)}
              multiline
            />
          ),
        )}
      </Card>
    </Screen>
  );
};

export default MaternityFieldsScreen;
