import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sectionsOf } from '../../../rules/guides/sections.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import { lookOf } from '../../components/guides/look.js';
import { findGuide } from '../../components/guides/library.js';
import WhenToAsk from '../../components/guides/WhenToAsk.js';
import Heading from '../../components/Heading.js';
import IconCircle from '../../components/IconCircle.js';
import MarkdownBody from '../../components/MarkdownBody.js';
import OrientationNote from '../../components/OrientationNote.js';
import PlusPrompt from '../../components/PlusPrompt.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import SourceList from '../../components/SourceList.js';
import { SPACE } from '../../constants/theme.js';
import { useHasPlus, useHousehold } from '../../context/SessionContext.js';

const Part = ({ title, children }) => (
  <Card style={styles.part}>
    <Heading>{title}</Heading>
    <MarkdownBody>{children}</MarkdownBody>
  </Card>
);

/** Without Plus, a premium guide still shows its short answer and when to ask for help. */
const GuideScreen = ({ route }) => {
  const { t } = useTranslation();
  const { country } = useHousehold();
  const hasPlus = useHasPlus();

  const guide = findGuide(route.params.guideId);
  const sections = sectionsOf(guide, country);
  const isLocked = guide.premium && !hasPlus;
  const parts = isLocked ? ['inShort'] : ['inShort', 'normal', 'helps', 'countryNote'];

  return (
    <Screen title={t('guides.one')}>
      <Row>
        <IconCircle size={52} {...lookOf(guide)} />
        <AppText role="heading" variant="title" style={styles.title}>
          {guide.title}
        </AppText>
      </Row>
      {parts
        .filter((part) => sections[part])
        .map((part) => (
          <Part key={part} title={t(`guides.${part}`)}>
            {sections[part]}
          </Part>
        ))}
      <WhenToAsk text={sections.whenToAsk} />
      {isLocked && <PlusPrompt />}
      <SourceList sources={guide.sources} />
      <OrientationNote />
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  part: { gap: SPACE.xs },
});

export default GuideScreen;
