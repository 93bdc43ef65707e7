import { useTranslation } from 'react-i18next';

import ChoiceField from '../forms/ChoiceField.js';
import Row from '../Row.js';
import Tile from '../Tile.js';
import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';

const ICONS = { wet: 'water-drop', dirty: 'emoticon-poop', both: 'done-all' };

const NappySheet = (entry) => {
  const { t } = useTranslation();
  const form = useEntryForm(entry);
  const options = Object.entries(ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`log.nappy.${value}`),
  }));

  if (form.isEditing) {
    return (
      <EntrySheet form={form}>
        <ChoiceField
          control={form.control}
          name="nappy"
          tone="nappy"
          label={t('log.nappy.label')}
          options={options}
        />
      </EntrySheet>
    );
  }

  const tiles = options.map(({ value, icon, label }) => (
    <Tile
      key={value}
      tone="nappy"
      icon={icon}
      label={label}
      onPress={() => form.saveWith({ nappy: value })}
    />
  ));

  return <EntrySheet form={form} footer={<Row>{tiles}</Row>} />;
};

export default NappySheet;
