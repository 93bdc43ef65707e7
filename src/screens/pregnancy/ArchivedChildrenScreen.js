import { useTranslation } from 'react-i18next';

import { dateAt } from '../../../rules/time/index.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import { useChildren } from '../../context/ChildContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';

const ArchivedChildrenScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const { archivedChildren } = useChildren();

  return (
    <Screen title={t('archive.list')}>
      {archivedChildren.length > 0 && (
        <RowGroup>
          {archivedChildren.map(({ id, name, updatedAt }) => (
            <ListRow
              key={id}
              icon="inventory-2"
              tone="neutral"
              title={name || t('archive.unnamed')}
              detail={t('archive.since', { date: format.date(dateAt(updatedAt, timeZone)) })}
              onPress={() => navigation.navigate('ArchiveChild', { childId: id })}
            />
          ))}
        </RowGroup>
      )}
      <Notice tone="neutral" text={t('archive.listText')} />
    </Screen>
  );
};

export default ArchivedChildrenScreen;
