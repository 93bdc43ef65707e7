import { useTranslation } from 'react-i18next';

import InviteCard from '../../components/account/InviteCard.js';
import PartingRow from '../../components/account/PartingRow.js';
import AppText from '../../components/AppText.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useAccount } from '../../context/SessionContext.js';
import { joinDetails } from '../../utils/format.js';

const HouseholdScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, household } = useAccount();
  const isOwner = user.role === 'owner';
  const isShared = household.members.length > 1;

  const renderMember = (member) => {
    const isSelf = member.id === user.id;
    const name = member.displayName || t('household.roles.member');
    const handleManage = () => navigation.navigate('Member', { userId: member.id, name });

    return (
      <ListRow
        key={member.id}
        icon="person"
        tone={isSelf ? 'primary' : 'nappy'}
        title={name}
        detail={joinDetails(isSelf && t('common.you'), t(`household.roles.${member.role}`))}
        onPress={isOwner && !isSelf ? handleManage : undefined}
      />
    );
  };

  return (
    <Screen title={t('household.title')}>
      <RowGroup>{household.members.map(renderMember)}</RowGroup>

      <Section title={t(isShared ? 'household.invite.another' : 'household.invite.partner')}>
        <InviteCard />
      </Section>

      <RowGroup>
        <PartingRow way={isOwner ? 'deleteHousehold' : 'leaveHousehold'} />
      </RowGroup>
      {isOwner && isShared && (
        <AppText variant="detail" tone="muted" centred>
          {t('household.transferToLeave')}
        </AppText>
      )}
    </Screen>
  );
};

export default HouseholdScreen;
