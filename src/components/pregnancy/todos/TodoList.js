import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isOwnTodo } from '../../../../rules/pregnancy/index.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useStore } from '../../../context/useRecords.js';
import AppText from '../../AppText.js';
import CheckRow from '../../CheckRow.js';
import Icon from '../../Icon.js';
import ListRow from '../../ListRow.js';
import RoundButton from '../../RoundButton.js';
import Row from '../../Row.js';
import RowGroup from '../../RowGroup.js';

const TodoRow = ({ todo, detail }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { haptics } = useServices();

  const handleTick = useHandler((done) => {
    haptics.tap();
    return store.save('pregnancyTodo', { ...todo, done });
  });

  return (
    <Row gap="sm">
      <CheckRow
        title={todo.text}
        detail={detail}
        tone="nappy"
        checked={todo.done}
        style={styles.tick}
        onChange={handleTick}
      />
      {isOwnTodo(todo) && (
        <RoundButton
          soft
          icon="edit"
          label={t('pregnancy.todos.editLabel', { text: todo.text })}
          onPress={() => navigation.navigate('PregnancyTodo', { id: todo.id })}
        />
      )}
    </Row>
  );
};

/** With `addTo`, as `{ childId, week }`, the list ends in a row for adding one's own. */
const TodoList = ({ todos, detailOf, addTo }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      {todos.map((todo) => (
        <TodoRow key={todo.id} todo={todo} detail={detailOf?.(todo)} />
      ))}
      {addTo && (
        <ListRow
          leading={<Icon name="add-circle-outline" tone="primary" size={28} />}
          title={
            <AppText variant="strong" tone="primary">
              {t('pregnancy.todos.add')}
            </AppText>
          }
          trailing={null}
          onPress={() => navigation.navigate('PregnancyTodo', addTo)}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  tick: { flex: 1 },
});

export default TodoList;
