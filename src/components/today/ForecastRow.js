import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext.js';
import { describeForecast } from '../../utils/describeForecast.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import ListRow from '../ListRow.js';

const CONFIDENCE_ICONS = {
  low: 'signal-cellular-1',
  medium: 'signal-cellular-2',
  high: 'signal-cellular-3',
};

const ForecastRow = ({ forecast, now, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, icon, tone, confidence } = forecast;
  const { window, outlook } = describeForecast(forecast, { t, format, now });
  const name = t(`forecast.kinds.${kind}`);
  const level = t(`forecast.confidence.${confidence}`);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      aria-label={t('forecast.rowLabel', { name, window, outlook, level })}
      title={
        <AppText variant="detail" tone="muted">
          {joinDetails(name, outlook)}
        </AppText>
      }
      trailing={<Badge icon={CONFIDENCE_ICONS[confidence]} label={level} />}
      onPress={onPress}
    >
      <AppText variant="heading">{window}</AppText>
    </ListRow>
  );
};

export default ForecastRow;
