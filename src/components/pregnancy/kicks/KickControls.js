import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { gestationOn } from '../../../../rules/children/index.js';
import {
  finishKickSession,
  isWorryinglyStill,
  withKick,
  withoutLastKick,
} from '../../../../rules/pregnancy/index.js';
import { useFeedback } from '../../../context/FeedbackContext.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useToday } from '../../../context/useClock.js';
import { useStore } from '../../../context/useRecords.js';
import AppButton from '../../AppButton.js';
import AppText from '../../AppText.js';
import Icon from '../../Icon.js';
import RoundButton from '../../RoundButton.js';
import Row from '../../Row.js';
import Stopwatch from '../../Stopwatch.js';
import BigButton from '../BigButton.js';

const KickControls = ({ child, session }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const store = useStore();
  const { toast } = useFeedback();
  const { haptics } = useServices();

  const apply = useHandler((change) => {
    haptics.tap();
    return store.save('kickSession', change(session, Date.now()));
  });

  const handleStart = () => apply((_, now) => ({ childId: child.id, startAt: now, count: 0 }));

  const handleFinish = async () => {
    await apply(finishKickSession);
    if (isWorryinglyStill(session, gestationOn(child, today).weeks)) {
      navigation.navigate('Help', {
        help: 'urgent',
        subject: 'pregnancy',
        text: t('kicks.noneFelt'),
      });
    } else {
      toast(t('kicks.saved'));
    }
  };

  if (!session) {
    return (
      <BigButton label={t('kicks.start')} tone="sleep" onPress={handleStart}>
        {({ color }) => <Icon name="foot-print" size={40} color={color} />}
      </BigButton>
    );
  }

  return (
    <>
      <Row spread>
        <RoundButton
          icon="undo"
          label={t('kicks.takeBack')}
          disabled={session.count === 0}
          onPress={() => apply(withoutLastKick)}
        />
        <Stopwatch variant="heading" elapsedAt={(now) => now - session.startAt} />
        <AppButton
          compact
          variant="raised"
          tone="sleep"
          label={t('kicks.finish')}
          onPress={handleFinish}
        />
      </Row>
      <BigButton label={t('kicks.felt')} tone="sleep" onPress={() => apply(withKick)}>
        {({ color }) => (
          <AppText variant="display" style={{ color }}>
            {session.count}
          </AppText>
        )}
      </BigButton>
    </>
  );
};

export default KickControls;
