import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../context/FormatContext.js';
import { joinDetails } from '../../../utils/format.js';
import AppText from '../../AppText.js';
import Icon from '../../Icon.js';
import ListRow from '../../ListRow.js';
import Row from '../../Row.js';
import UploadBadge from '../../UploadBadge.js';
import { useShortDuration } from './useShortDuration.js';

const ContractionRow = ({ contraction, isRunning }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const shortDuration = useShortDuration();
  const { id, startAt, duration, interval, isRepeat } = contraction;
  const openText = t(isRunning ? 'contractions.running' : 'contractions.notStopped');

  return (
    <ListRow
      title={
        duration === null
          ? openText
          : t('contractions.lasted', { duration: shortDuration(duration) })
      }
      detail={joinDetails(format.dayAndTime(startAt), isRepeat && t('contractions.repeat'))}
      trailing={
        <Row gap="xs">
          {interval !== null && (
            <AppText variant="label" tone="breast">
              {t('contractions.apart', { interval: shortDuration(interval) })}
            </AppText>
          )}
          <Icon name="chevron-right" tone="muted" />
        </Row>
      }
      onPress={() => navigation.navigate('EditContraction', { id })}
    >
      <UploadBadge record={contraction} />
    </ListRow>
  );
};

export default ContractionRow;
