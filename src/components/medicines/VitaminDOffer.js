import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { vitaminD } from '../../../rules/medicines/index.js';
import { useHandler } from '../../context/useAction.js';
import { useUndoableEdits } from '../../context/useUndoableEdits.js';
import AppButton from '../AppButton.js';
import Card from '../Card.js';
import ListRow from '../ListRow.js';
import { VITAMIN_D_LOOK } from './look.js';

const VitaminDOffer = ({ child }) => {
  const { t } = useTranslation();
  const edits = useUndoableEdits();
  const name = t('medicines.vitaminD.name');

  const handleAdd = useHandler(() =>
    edits.save(
      'medication',
      vitaminD({ childId: child.id, name, now: Date.now() }),
      t('medicines.vitaminD.added'),
    ),
  );

  return (
    <Card>
      <ListRow
        {...VITAMIN_D_LOOK}
        title={t('medicines.vitaminD.title')}
        detail={t('medicines.vitaminD.text', { name: child.name })}
        style={styles.offer}
      />
      <AppButton
        variant="soft"
        icon="add"
        tone={VITAMIN_D_LOOK.tone}
        label={t('medicines.vitaminD.add')}
        onPress={handleAdd}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  offer: { alignItems: 'flex-start', paddingVertical: 0 },
});

export default VitaminDOffer;
