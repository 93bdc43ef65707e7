import { toNestErrors } from '@hookform/resolvers';
import { useNavigation } from '@react-navigation/native';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { validateBirth } from '../../../../rules/pregnancy/index.js';
import { useChildren } from '../../../context/ChildContext.js';
import { useFeedback } from '../../../context/FeedbackContext.js';
import { useTimeZone } from '../../../context/PhoneContext.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useToday } from '../../../context/useClock.js';
import { useLeaveGuard } from '../../../context/useLeaveGuard.js';
import { useStore } from '../../../context/useRecords.js';
import { toFormResult } from '../../../utils/formResult.js';

const BLANK_BABY = { name: '', sex: 'unknown', weightG: null, lengthMm: null };

export const useBirthForm = (pregnancy) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const timeZone = useTimeZone();
  const { selectChild } = useChildren();
  const { toast } = useFeedback();
  const { haptics } = useServices();

  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      birthDate: useToday(),
      babies: [{ ...BLANK_BABY, name: pregnancy.name, sex: pregnancy.sex }],
    },
    resolver: (birth, _, options) => {
      const result = toFormResult(validateBirth(pregnancy, birth, { now: Date.now(), timeZone }));
      return { ...result, errors: toNestErrors(result.errors, options) };
    },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'babies' });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const announce = async ({ children, measurements }) => {
    const [, ...twins] = await store.saveMany('child', children);
    const sizes = await store.saveMany('measurement', measurements);
    const onUndo = () =>
      Promise.all([store.restore(pregnancy), ...[...twins, ...sizes].map(store.remove)]);

    selectChild(pregnancy.id);
    allowLeaving();
    navigation.popTo('Main', { screen: 'Today' });
    haptics.success();
    toast(t('birth.welcome', { count: children.length, name: children[0].name }), { onUndo });
  };

  const save = useHandler(() => handleSubmit(announce)());

  return { control, babies: fields, addBaby: () => append(BLANK_BABY), removeBaby: remove, save };
};
