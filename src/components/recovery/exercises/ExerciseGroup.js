import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { exerciseLength } from '../../../../rules/recovery/index.js';
import { MINUTE } from '../../../../rules/time/index.js';
import { SPACE } from '../../../constants/theme.js';
import { useFormat } from '../../../context/FormatContext.js';
import AppText from '../../AppText.js';
import Badge from '../../Badge.js';
import Heading from '../../Heading.js';
import ListRow from '../../ListRow.js';
import Row from '../../Row.js';
import RowGroup from '../../RowGroup.js';
import { useExerciseProgress } from './useExerciseProgress.js';

const ExerciseGroup = ({ title, badge, summary, exercises, isSuggested }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { doneToday } = useExerciseProgress();

  const renderExercise = ({ id, title: name, timer }) => {
    const isDone = doneToday.includes(id);
    const length = format.duration(Math.max(MINUTE, exerciseLength(timer)));
    const look = isDone
      ? { icon: 'check', tone: 'nappy' }
      : { icon: 'play-arrow', tone: isSuggested ? 'breast' : 'neutral' };

    return (
      <ListRow
        key={id}
        {...look}
        title={name}
        detail={
          isDone
            ? t('exercises.doneToday')
            : t('exercises.extent', { rounds: timer.rounds, length })
        }
        onPress={() => navigation.navigate('Exercise', { exerciseId: id })}
      />
    );
  };

  return (
    <RowGroup role="group" aria-label={title}>
      <View style={styles.heading}>
        <Row spread wrap gap="xs">
          <Heading>{title}</Heading>
          {badge && <Badge label={badge} tone={isSuggested ? 'breast' : 'neutral'} />}
        </Row>
        <AppText variant="detail" tone="muted">
          {summary}
        </AppText>
      </View>
      {exercises.map(renderExercise)}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs, paddingVertical: SPACE.md },
});

export default ExerciseGroup;
