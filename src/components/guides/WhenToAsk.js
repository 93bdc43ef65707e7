import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useTone } from '../../context/usePalette.js';
import AppText from '../AppText.js';
import Heading from '../Heading.js';
import Icon from '../Icon.js';
import Row from '../Row.js';

/** A guide's advice on getting help. Its text may have **emphasis**, and no other markup. */
const WhenToAsk = ({ title, text, compact = false }) => {
  const { t } = useTranslation();
  const { soft } = useTone('amber');
  const [plain, strong] = compact ? ['detail', 'label'] : ['body', 'strong'];

  const emphasise = (paragraph) =>
    paragraph.split('**').map((run, index) => (
      <AppText key={index} variant={index % 2 === 0 ? plain : strong}>
        {run}
      </AppText>
    ));

  return (
    <View style={[styles.box, compact && styles.compact, { backgroundColor: soft }]}>
      <Row gap="sm">
        <Icon name="health-and-safety" tone="amber" size={20} />
        <Heading variant={strong} tone="amber" style={styles.title}>
          {title ?? t('guides.whenToAsk')}
        </Heading>
      </Row>
      {text.split(/\n+/).map((paragraph) => (
        <AppText key={paragraph} variant={plain}>
          {emphasise(paragraph)}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card },
  compact: { padding: SPACE.md, borderRadius: RADIUS.row },
  title: { flex: 1 },
});

export default WhenToAsk;
