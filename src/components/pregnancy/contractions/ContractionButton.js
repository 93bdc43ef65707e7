import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { stopContraction } from '../../../../rules/pregnancy/index.js';
import { SECOND } from '../../../../rules/time/index.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useStore } from '../../../context/useRecords.js';
import Icon from '../../Icon.js';
import Stopwatch from '../../Stopwatch.js';
import BigButton from '../BigButton.js';

// A shaking thumb presses twice, which would stop the timer as soon as it had started.
const DOUBLE_PRESS = 0.6 * SECOND;

const ContractionButton = ({ childId, running }) => {
  const { t } = useTranslation();
  const store = useStore();
  const { haptics } = useServices();
  const lastPressAt = useRef(0);
  const current = running.at(-1);

  const handlePress = useHandler(async () => {
    const now = Date.now();
    if (Math.abs(now - lastPressAt.current) < DOUBLE_PRESS) return;
    lastPressAt.current = now;

    haptics.tap();
    const stopped = running.map((contraction) => stopContraction(contraction, now));
    await store.saveMany('contraction', current ? stopped : [{ childId, startAt: now }]);
  });

  return (
    <BigButton
      label={t(current ? 'contractions.stop' : 'contractions.start')}
      tone={current ? 'sleep' : 'breast'}
      onPress={handlePress}
    >
      {({ color }) =>
        current ? (
          <Stopwatch
            variant="display"
            style={{ color }}
            elapsedAt={(now) => now - current.startAt}
          />
        ) : (
          <Icon name="play-arrow" size={40} color={color} />
        )
      }
    </BigButton>
  );
};

export default ContractionButton;
