import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QUESTION_LENGTH } from '../../../rules/ask/limits.js';
import PillInput from '../../components/forms/PillInput.js';
import GuideResults from '../../components/guides/GuideResults.js';
import GuideShelves from '../../components/guides/GuideShelves.js';
import { usePreparedSearch } from '../../components/guides/library.js';
import RoundButton from '../../components/RoundButton.js';
import Screen from '../../components/Screen.js';

const GuidesScreen = () => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  usePreparedSearch();

  const clearButton = (
    <RoundButton soft icon="close" label={t('guides.clearSearch')} onPress={() => setTyped('')} />
  );

  return (
    <Screen title={t('guides.title')}>
      <PillInput
        icon="search"
        label={t('guides.search')}
        placeholder={t('guides.search')}
        enterKeyHint="search"
        autoCapitalize="none"
        maxLength={QUESTION_LENGTH}
        value={typed}
        onChangeText={setTyped}
        trailing={typed !== '' && clearButton}
      />
      {query === '' ? <GuideShelves /> : <GuideResults query={query} />}
    </Screen>
  );
};

export default GuidesScreen;
