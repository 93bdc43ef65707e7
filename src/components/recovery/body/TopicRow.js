import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme.js';
import AppText from '../../AppText.js';
import Icon from '../../Icon.js';
import ListRow from '../../ListRow.js';

const PARTS = ['usual', 'helps', 'ask'];

const TopicRow = ({ topic }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        aria-expanded={isOpen}
        title={topic.title}
        trailing={<Icon name={isOpen ? 'expand-less' : 'expand-more'} tone="muted" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        PARTS.map((part) => (
          <View key={part} style={styles.part}>
            <AppText variant="label" tone="breast">
              {t(`body.parts.${part}`)}
            </AppText>
            <AppText>{topic[part]}</AppText>
          </View>
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  part: { gap: 2, paddingBottom: SPACE.lg },
});

export default TopicRow;
