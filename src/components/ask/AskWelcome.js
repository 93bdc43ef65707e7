import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChild } from '../../context/ChildContext.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import Notice from '../Notice.js';
import Row from '../Row.js';
import WrenMark from '../WrenMark.js';

/** Opens the conversation, and says what a question sends before the first one is asked. */
const AskWelcome = () => {
  const { t } = useTranslation();
  const child = useChild();

  return (
    <Card>
      <Row>
        <WrenMark size={64} />
        <View style={styles.greeting}>
          <Heading>{t('ask.welcome.title')}</Heading>
          <AppText variant="detail" tone="muted">
            {t('ask.welcome.text', { context: child?.mode, name: child?.name })}
          </AppText>
        </View>
      </Row>
      <Notice icon="lock-outline" title={t('ask.privacy.title')} text={t('ask.privacy.text')} />
    </Card>
  );
};

const styles = StyleSheet.create({
  greeting: { flex: 1, gap: 2 },
});

export default AskWelcome;
