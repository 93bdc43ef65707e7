import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import { CARE_LOOK } from '../../constants/careTypes.js';
import { useChildren } from '../../context/ChildContext.js';
import Choices from '../Choices.js';
import FormActions from '../forms/FormActions.js';
import MomentField from '../forms/MomentField.js';
import TextField from '../forms/TextField.js';
import Sheet from '../Sheet.js';

/** What every log sheet has: whose entry it is, its own fields, then the time, a note and Save. */
const EntrySheet = ({ form, timeLabel, afterTime, footer, children }) => {
  const { t } = useTranslation();
  const babies = useChildren().children.filter(isBorn);
  const { type, child, control, isEditing, isTiming } = form;
  const { tone } = CARE_LOOK[type];

  return (
    <Sheet
      title={t(`log.types.${type}`)}
      footer={footer ?? <FormActions form={form} tone={tone} />}
    >
      {babies.length > 1 && (
        <Choices
          label={t('log.whose')}
          tone={tone}
          options={babies.map(({ id, name }) => ({ value: id, label: name }))}
          value={child.id}
          onChange={form.chooseChild}
        />
      )}
      {children}
      <MomentField
        control={control}
        name="startAt"
        label={timeLabel ?? t('log.time')}
        withShortcuts={!isEditing || isTiming}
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
