import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { withSettledSide } from '../../../rules/care/index.js';
import { SIDES } from '../../../rules/records/kinds/care.js';
import AmountField from '../forms/AmountField.js';
import FieldFrame from '../forms/FieldFrame.js';
import Row from '../Row.js';
import EndField from './EndField.js';
import EntrySheet from './EntrySheet.js';
import StartFeedTiles from './StartFeedTiles.js';
import { useEntryForm } from './useEntryForm.js';
import { useLinkedTimes } from './useLinkedTimes.js';

const BreastSheet = (entry) => {
  const { t } = useTranslation();
  const form = useEntryForm({
    ...entry,
    defaults: { endAt: null, leftMs: null, rightMs: null },
    toFields: withSettledSide,
  });
  const { control, isTiming } = form;
  const endAt = useWatch({ control, name: 'endAt' });
  const startsTimer = !form.isEditing && endAt === null;

  useLinkedTimes(form);

  return (
    <EntrySheet
      form={form}
      timeLabel={t('log.started')}
      footer={startsTimer ? <StartFeedTiles form={form} /> : null}
      afterTime={
        <>
          {!isTiming && (
            <FieldFrame hint={startsTimer && t('log.alreadyFinished')}>
              <Row gap="sm" style={styles.sides}>
                {SIDES.map((side) => (
                  <AmountField
                    key={side}
                    control={control}
                    name={`${side}Ms`}
                    label={t(`log.side.${side}`)}
                    unit="min"
                    style={styles.side}
                  />
                ))}
              </Row>
            </FieldFrame>
          )}
          {!startsTimer && <EndField control={control} withShortcuts={isTiming} />}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  sides: { alignItems: 'flex-start' },
  side: { flex: 1 },
});

export default BreastSheet;
