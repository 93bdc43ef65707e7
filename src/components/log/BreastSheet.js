import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  followFeedEdit,
  sideToStartOn,
  startFeed,
  withSettledSide,
} from '../../../rules/care/index.js';
import { SIDES } from '../../../rules/records/kinds/care.js';
import { useQuickAction } from '../../context/useAction.js';
import { useNow } from '../../context/useClock.js';
import { useDeferredEntries } from '../../context/useRecords.js';
import AmountField from '../forms/AmountField.js';
import FieldFrame from '../forms/FieldFrame.js';
import Row from '../Row.js';
import Tile from '../Tile.js';
import EndField from './EndField.js';
import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';

const StartTiles = ({ form }) => {
  const { t } = useTranslation();
  const suggested = sideToStartOn(useDeferredEntries(form.child.id), useNow());

  const handleStart = useQuickAction((side) => {
    const chosen = form.getValues('startAt');
    const isBackdated = chosen !== form.formState.defaultValues.startAt;
    form.setValues(startFeed(side, isBackdated ? chosen : Date.now()));
    return form.save();
  });

  return (
    <Row>
      {SIDES.map((side) => (
        <Tile
          key={side}
          icon="play-arrow"
          tone="breast"
          soft={Boolean(suggested) && side !== suggested}
          label={t(`log.startOn.${side}`)}
          detail={side === suggested && t('log.nextSide')}
          onPress={() => handleStart(side)}
        />
      ))}
    </Row>
  );
};

/** Keeps the start, the end and the minutes in step while one of them is typed. */
const useLinkedTimes = ({ subscribe, getValues, setValues }) =>
  useEffect(() => {
    let latest = { ...getValues() };
    let edit = {};

    const callback = ({ values, name, type }) => {
      if (type === 'change') {
        if (name !== edit.field) edit = { field: name, before: latest };
        setValues(followFeedEdit(values, { ...edit, now: Date.now() }));
      }
      latest = { ...getValues() };
    };
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, getValues, setValues]);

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
      footer={startsTimer ? <StartTiles form={form} /> : null}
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
