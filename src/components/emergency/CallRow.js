import { useTranslation } from 'react-i18next';

import AppText from '../AppText.js';
import IconCircle from '../IconCircle.js';
import ListRow from '../ListRow.js';
import { useCall } from './useCall.js';

const CallRow = ({ label, number, note, style }) => {
  const { t } = useTranslation();
  const handleCall = useCall(number);

  return (
    <ListRow
      aria-label={[t('emergency.callLabel', { label, number }), note].filter(Boolean).join('. ')}
      title={<AppText variant="detail">{label}</AppText>}
      trailing={<IconCircle icon="call" tone="nappy" size={44} />}
      style={style}
      onPress={handleCall}
    >
      <AppText variant="heading">{number}</AppText>
      {Boolean(note) && (
        <AppText variant="detail" tone="muted">
          {note}
        </AppText>
      )}
    </ListRow>
  );
};

export default CallRow;
