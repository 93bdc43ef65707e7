import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findDoubleEntries } from '../../../rules/care/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useAuthorName } from '../../context/SessionContext.js';
import { useHandler } from '../../context/useAction.js';
import { useUndoableEdits } from '../../context/useUndoableEdits.js';
import { describeEntry } from '../../utils/describeEntry.js';
import { joinDetails } from '../../utils/format.js';
import AppButton from '../AppButton.js';
import Notice from '../Notice.js';
import { useDismissed } from '../../context/useDismissed.js';
import Row from '../Row.js';

/** Asks about entries that both parents seem to have made, one pair at a time. */
const DoubleEntryNotice = ({ child, events, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const authorName = useAuthorName();
  const edits = useUndoableEdits();
  const { isDismissed, dismiss } = useDismissed();

  const doubles = useMemo(() => findDoubleEntries(events), [events]);
  const double = doubles.find(({ second }) => !isDismissed(second.id));
  const handleKeepOne = useHandler(() => edits.remove(double.spare, t('log.double.merged')));
  if (!double) return null;

  const describe = (event) =>
    joinDetails(
      authorName(event.authorId),
      format.dayAndTime(event.startAt),
      describeEntry(event, { t, format, now }),
      event.note,
    );

  return (
    <Notice
      icon="people"
      title={t(`log.double.title.${double.first.type}`, { name: child.name })}
      text={[double.first, double.second].map(describe).join('\n')}
    >
      <Row gap="sm" wrap>
        <AppButton compact label={t('log.double.keepOne')} onPress={handleKeepOne} />
        <AppButton
          compact
          variant="text"
          label={t('log.double.keepBoth')}
          onPress={() => dismiss(double.second.id)}
        />
      </Row>
    </Notice>
  );
};

export default DoubleEntryNotice;
