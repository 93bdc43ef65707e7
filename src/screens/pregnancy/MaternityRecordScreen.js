import { useTranslation } from 'react-i18next';

import { maternitySections } from '../../../rules/pregnancy/index.js';
import AppButton from '../../components/AppButton.js';
import Notice from '../../components/Notice.js';
import KeyFacts from '../../components/pregnancy/record/KeyFacts.js';
import MaternityContacts from '../../components/pregnancy/record/MaternityContacts.js';
import MaternitySection from '../../components/pregnancy/record/MaternitySection.js';
import MaternityVisits from '../../components/pregnancy/record/MaternityVisits.js';
import Screen from '../../components/Screen.js';
import { withChild } from './withChild.js';

const MaternityRecordScreen = ({ navigation, child }) => {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('maternity.title')}
      footer={
        <AppButton
          icon="add"
          tone="teal"
          label={t('maternity.visit.add')}
          onPress={() => navigation.navigate('MaternityVisit', { childId: child.id })}
        />
      }
    >
      <Notice icon="people" title={t('maternity.sharedTitle')} text={t('maternity.sharedText')} />
      <KeyFacts child={child} />
      <MaternityContacts />
      <MaternityVisits child={child} />
      {maternitySections.map((section) => (
        <MaternitySection key={section.id} childId={child.id} section={section} />
      ))}
    </Screen>
  );
};

export default withChild(MaternityRecordScreen);
