import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import { dueDateProblems, withDueDate } from '../../../rules/children/validateChild.js';
import { birthMeasurementId } from '../../../rules/records/kinds/growth.js';
import AppButton from '../../components/AppButton.js';
import Card from '../../components/Card.js';
import { DetailFields, MainFields } from '../../components/children/ChildFields.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import { useFormat } from '../../context/FormatContext.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecordAsOpened, useStore } from '../../context/useRecords.js';

const EditChildScreen = ({ navigation, route }) => {
  const { childId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const child = useRecordAsOpened('child', childId);

  const moveBirthMeasurement = async ({ birthDate }) => {
    const measurement = store.find('measurement', birthMeasurementId(childId));
    if (measurement && birthDate !== child.birthDate) {
      await store.save('measurement', { id: measurement.id, date: birthDate });
    }
  };

  const form = useRecordForm({
    kind: 'child',
    record: child,
    defaults: {},
    toFields: (values) => withDueDate(values, child),
    findProblems: dueDateProblems,
    onSaved: moveBirthMeasurement,
  });

  return (
    <Screen
      title={format.childName(child)}
      footer={<AppButton label={t('common.save')} onPress={form.save} />}
    >
      <Card roomy>
        <MainFields control={form.control} mode={child.mode} />
        {isBorn(child) && <DetailFields control={form.control} />}
      </Card>
      <RowGroup>
        <ListRow
          icon="inventory-2"
          tone="neutral"
          title={t('children.archiveOrDelete')}
          onPress={() => navigation.navigate('ArchiveChild', { childId })}
        />
      </RowGroup>
    </Screen>
  );
};

export default EditChildScreen;
