import { useTranslation } from 'react-i18next';

import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import PartingRow from './PartingRow.js';

const AccountExits = () => {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <PartingRow way="signOut" />
        <PartingRow way="signOutEverywhere" />
        <PartingRow way="deleteAccount" />
      </RowGroup>
    </Section>
  );
};

export default AccountExits;
