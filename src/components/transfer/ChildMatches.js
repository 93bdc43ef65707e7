import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LEAVE_OUT, NEW_CHILD } from '../../../rules/imports/index.js';
import { useFormat } from '../../context/FormatContext.js';
import AppButton from '../AppButton.js';
import Card from '../Card.js';
import Section from '../Section.js';
import Question from './Question.js';

const ChildMatches = ({ sourceChildren, onMatch }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();

  const labelOf = ({ id, name, record, fileName }) => {
    if (name) return t('transfer.match.named', { name });
    if (record) return t('transfer.match.expected', { date: format.fullDate(record.dueDate) });
    return id ? t('transfer.match.numbered', { id }) : t('transfer.match.unnamed', { fileName });
  };

  const optionsOf = ({ choices, record }) => [
    ...choices.map((child) => ({ value: child.id, label: format.childName(child) })),
    ...(record ? [{ value: NEW_CHILD, label: t('transfer.match.new') }] : []),
    { value: LEAVE_OUT, label: t('transfer.match.leaveOut') },
  ];

  return (
    <Section title={t('children.title')}>
      <Card>
        {sourceChildren.map((source) => (
          <Question
            key={source.key}
            label={labelOf(source)}
            options={optionsOf(source)}
            value={source.match}
            onChange={(match) => onMatch(source.key, match)}
          />
        ))}
        {sourceChildren.some(({ record }) => !record) && (
          <AppButton
            compact
            variant="text"
            icon="add"
            label={t('transfer.match.add')}
            onPress={() => navigation.navigate('ImportChild')}
          />
        )}
      </Card>
    </Section>
  );
};

export default ChildMatches;
