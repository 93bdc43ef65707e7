import { useTranslation } from 'react-i18next';

import { displayNameSchema } from '../../../rules/accounts/index.js';
import TextField from '../../components/forms/TextField.js';
import Intro from '../../components/Intro.js';
import ListRow from '../../components/ListRow.js';
import RoundButton from '../../components/RoundButton.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useAccount, useAccountApi } from '../../context/SessionContext.js';
import { useRequestForm } from '../../context/useRequestForm.js';

const SetUpScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user } = useAccount();
  const api = useAccountApi();
  const { field, submit } = useRequestForm({
    name: 'displayName',
    schema: displayNameSchema,
    initial: user.displayName,
    send: async (displayName, nextScreen) => {
      await api.rename(displayName);
      navigation.navigate(nextScreen);
    },
  });

  return (
    <Screen
      action={
        <RoundButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Intro
        icon="waving-hand"
        tone="breast"
        title={t('start.setUp.title')}
        text={t('start.setUp.text')}
      />
      <TextField
        {...field}
        icon="person-outline"
        label={t('start.setUp.name')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <Section title={t('start.setUp.choice')}>
        <RowGroup>
          <ListRow
            icon="home"
            title={t('start.create.action')}
            detail={t('start.create.detail')}
            onPress={() => submit('CreateHousehold')}
          />
          <ListRow
            icon="group-add"
            tone="nappy"
            title={t('start.join.title')}
            detail={t('start.join.detail')}
            onPress={() => submit('JoinHousehold')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
};

export default SetUpScreen;
