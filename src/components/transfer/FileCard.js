import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DATE_ORDERS, readDate } from '../../../rules/imports/index.js';
import {
  MOST_ARCHIVE_MEGABYTES,
  MOST_CHILDREN,
  MOST_FILES,
  MOST_ROWS,
  MOST_TEXT_MEGABYTES,
} from '../../../rules/imports/limits.js';
import { UNIT_CHOICES } from '../../../rules/units/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import IconCircle from '../IconCircle.js';
import Notice from '../Notice.js';
import Row from '../Row.js';
import Question from './Question.js';

const LIMITS = {
  tooLarge: MOST_TEXT_MEGABYTES,
  archiveTooLarge: MOST_ARCHIVE_MEGABYTES,
  tooManyRows: MOST_ROWS,
  tooManyFiles: MOST_FILES,
  tooManyChildren: MOST_CHILDREN,
};

/** One picked file: which app wrote it, what must be asked about it, or why it cannot be read. */
const FileCard = ({ file, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { app, problem, needs, records } = file.reading;

  const optionsFor = {
    dateOrder: (example) =>
      DATE_ORDERS.map((order) => ({
        value: order,
        label: format.fullDate(readDate(example, order)),
      })),
    unit: (example) =>
      UNIT_CHOICES.volume.map((unit) => ({ value: unit, label: `${example} ${unit}` })),
  };

  return (
    <Card>
      <Row>
        <IconCircle
          icon={problem ? 'error-outline' : 'description'}
          tone={problem ? 'danger' : 'teal'}
        />
        <View style={styles.text}>
          <AppText variant="strong">{file.name}</AppText>
          {app && (
            <AppText variant="detail" tone="muted">
              {joinDetails(
                t(`transfer.apps.${app}.name`),
                !needs && t('transfer.entries', { count: records.length }),
              )}
            </AppText>
          )}
        </View>
      </Row>
      {problem && (
        <Notice
          tone="danger"
          text={t(`transfer.problems.${problem}`, { limit: LIMITS[problem] })}
        />
      )}
      {Object.entries(file.questions).map(([question, example]) => (
        <Question
          key={question}
          label={t(`transfer.questions.${question}`, { example })}
          options={optionsFor[question](example)}
          value={file.answers[question]}
          onChange={(value) => onAnswer(file, question, value)}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default FileCard;
