import { useTranslation } from 'react-i18next';

import AskStatus from '../../components/ask/AskStatus.js';
import Composer from '../../components/ask/Composer.js';
import Thread from '../../components/ask/Thread.js';
import { useAsking } from '../../components/ask/useAsking.js';
import { useThread } from '../../components/ask/useThread.js';
import RoundButton from '../../components/RoundButton.js';
import Screen from '../../components/Screen.js';

const AskScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const thread = useThread();
  const { ask, waiting, problem, quota } = useAsking(thread);

  const guidesButton = (
    <RoundButton
      icon="menu-book"
      label={t('ask.browse')}
      onPress={() => navigation.navigate('Guides')}
    />
  );
  const footer = (
    <>
      <AskStatus problem={problem} quota={quota} />
      <Composer onAsk={ask} />
    </>
  );

  return (
    <Screen title={t('tabs.Ask')} action={guidesButton} scroll={false} footer={footer}>
      <Thread thread={thread} waiting={waiting} onAsk={ask} />
    </Screen>
  );
};

export default AskScreen;
