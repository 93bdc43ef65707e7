import { useTranslation } from 'react-i18next';

import { isKickSessionRunning, kickSessionLength } from '../../../../rules/pregnancy/index.js';
import { MINUTE } from '../../../../rules/time/index.js';
import { useFormat } from '../../../context/FormatContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useUndoableEdits } from '../../../context/useUndoableEdits.js';
import ListRow from '../../ListRow.js';
import RoundButton from '../../RoundButton.js';
import UploadBadge from '../../UploadBadge.js';

const KickSessionRow = ({ session, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const edits = useUndoableEdits();
  const when = format.dayAndTime(session.startAt);
  const length = format.duration(Math.max(MINUTE, kickSessionLength(session, now)));
  const summary = isKickSessionRunning(session, now) ? 'kicks.soFar' : 'kicks.summary';

  const handleDelete = useHandler(() => edits.remove(session, t('common.deleted')));

  return (
    <ListRow
      icon="foot-print"
      tone="sleep"
      title={t(summary, { count: session.count, length })}
      detail={when}
      trailing={
        <RoundButton
          soft
          icon="delete-outline"
          label={t('kicks.deleteLabel', { when })}
          onPress={handleDelete}
        />
      }
    >
      <UploadBadge record={session} />
    </ListRow>
  );
};

export default KickSessionRow;
