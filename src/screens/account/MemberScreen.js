import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from '../../components/ListRow.js';
import Sheet from '../../components/Sheet.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAccountApi } from '../../context/SessionContext.js';
import { useHandler } from '../../context/useAction.js';
import { useCloseScreen } from '../../context/useCloseScreen.js';

const MemberScreen = ({ route }) => {
  const { userId, name } = route.params;
  const { t } = useTranslation();
  const api = useAccountApi();
  const { confirm } = useFeedback();
  const closeScreen = useCloseScreen();
  const words = (call, part) => t(`household.${call}.${part}`, { name });

  const handleChoose = useHandler(async (call) => {
    const isConfirmed = await confirm({
      title: words(call, 'question'),
      message: words(call, 'detail'),
      confirmLabel: words(call, 'confirm'),
      isDestructive: call === 'removeMember',
    });
    if (!isConfirmed) return;
    await api[call](userId);
    closeScreen();
  });

  const rowFor = (call) => ({
    title: words(call, 'title'),
    detail: words(call, 'detail'),
    onPress: () => handleChoose(call),
  });

  return (
    <Sheet title={name}>
      <View>
        <ListRow icon="key" {...rowFor('transferOwnership')} />
        <ListRow icon="person-remove" tone="danger" {...rowFor('removeMember')} />
      </View>
    </Sheet>
  );
};

export default MemberScreen;
