import { useTranslation } from 'react-i18next';

import { CARE_LOOK } from '../../constants/careTypes.js';
import { useChildren } from '../../context/ChildContext.js';
import { joinDetails } from '../../utils/format.js';
import FormActions from '../forms/FormActions.js';
import MomentField from '../forms/MomentField.js';
import TextField from '../forms/TextField.js';
import Sheet from '../Sheet.js';

/** What every log sheet has: its own fields, then the time, a note and Save. */
const EntrySheet = ({ form, timeLabel, afterTime, footer, children }) => {
  const { t } = useTranslation();
  const hasSiblings = useChildren().children.length > 1;
  const { type, child, control, isEditing } = form;

  return (
    <Sheet
      title={joinDetails(t(`log.types.${type}`), hasSiblings && child.name)}
      footer={footer ?? <FormActions form={form} tone={CARE_LOOK[type].tone} />}
    >
      {children}
      <MomentField
        control={control}
        name="startAt"
        label={timeLabel ?? t('log.time')}
        withShortcuts={!isEditing}
      />
      {afterTime}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={type === 'note' ? t('log.notePlaceholder') : t('common.optional')}
        multiline
        rows={type === 'note' ? 4 : 1}
      />
    </Sheet>
  );
};

export default EntrySheet;
