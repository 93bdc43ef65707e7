import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppButton from '../../components/AppButton.js';
import ChildRow from '../../components/children/ChildRow.js';
import Icon from '../../components/Icon.js';
import Sheet from '../../components/Sheet.js';
import { useChildren } from '../../context/ChildContext.js';
import { useCloseScreen } from '../../context/useCloseScreen.js';

const ChildrenScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { child: selected, children, selectChild } = useChildren();
  const closeScreen = useCloseScreen();

  const handleSelect = (childId) => {
    selectChild(childId);
    closeScreen();
  };

  return (
    <Sheet
      title={t('children.switch')}
      footer={
        <AppButton
          variant="soft"
          icon="add"
          label={t('children.add')}
          onPress={() => navigation.replace('AddChild')}
        />
      }
    >
      <View role="radiogroup" aria-label={t('children.title')}>
        {children.map((child) => (
          <ChildRow
            key={child.id}
            child={child}
            role="radio"
            aria-checked={child === selected}
            trailing={child === selected ? <Icon name="check-circle" tone="primary" /> : null}
            onPress={() => handleSelect(child.id)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ChildrenScreen;
