import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import { findGuide } from '../guides/library.js';
import WhenToAsk from '../guides/WhenToAsk.js';
import Notice from '../Notice.js';
import OrientationNote from '../OrientationNote.js';

const Answer = ({ answer: { text, whenToAsk, sourceGuideIds, helpComesFirst, isDeclined } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sources = sourceGuideIds.map(findGuide).filter(Boolean);

  return (
    <Card testID="answer">
      {helpComesFirst && <WhenToAsk compact title={t('ask.helpFirst')} text={whenToAsk} />}
      {text.split(/\n+/).map((paragraph, index) => (
        <AppText key={index} selectable>
          {paragraph}
        </AppText>
      ))}
      {sources.map(({ id, title }) => (
        <Notice
          key={id}
          icon="menu-book"
          title={title}
          aria-label={t('ask.readGuide', { title })}
          aria-live="off"
          onPress={() => navigation.navigate('Guide', { guideId: id })}
        />
      ))}
      {helpComesFirst ? (
        <AppText variant="label">{t('ask.stillUnsure')}</AppText>
      ) : (
        <WhenToAsk compact text={whenToAsk} />
      )}
      {(helpComesFirst || isDeclined) && (
        <AppButton
          compact
          variant="soft"
          tone="danger"
          icon="call"
          label={t('ask.emergency')}
          onPress={() => navigation.navigate('Emergency')}
        />
      )}
      <OrientationNote />
    </Card>
  );
};

export default memo(Answer);
