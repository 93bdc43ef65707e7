import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import { useRecord } from '../../context/useRecords.js';

const ChildGone = () => {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="inventory-2"
        tone="neutral"
        title={t('archive.goneTitle')}
        text={t('archive.goneText')}
      />
    </Screen>
  );
};

/** Hands a screen the `child` that its route names, which the other parent may delete at any time. */
export const withChild = (ChildScreen) => {
  const ScreenWithChild = (props) => {
    const child = useRecord('child', props.route.params.childId);
    return child ? <ChildScreen {...props} child={child} /> : <ChildGone />;
  };
  return ScreenWithChild;
};
