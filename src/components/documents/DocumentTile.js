import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { isPdf } from '../../../rules/records/kinds/documents.js';
import { dateAt } from '../../../rules/time/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useTone } from '../../context/usePalette.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import UploadBadge from '../UploadBadge.js';
import { CATEGORY_LOOK } from './look.js';
import { useDocumentFile } from './useDocumentFile.js';
import { useDocumentLibrary, useRefusals } from './useDocumentLibrary.js';

const Thumbnail = ({ record }) => {
  const { file } = useDocumentFile(record, useDocumentLibrary().thumbnailOf);
  return file && <Image aria-hidden source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />;
};

const FileBadge = ({ record }) => {
  const { t } = useTranslation();
  const isRefused = Boolean(useRefusals()[record.id]);

  if (record.remoteId) return <UploadBadge record={record} />;
  if (isRefused) return <Badge icon="error-outline" tone="danger" label={t('sync.rejected')} />;
  return <Badge icon="cloud-upload" tone="amber" label={t('sync.pending')} />;
};

const DocumentTile = ({ record, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const addedOn = dateAt(record.createdAt, useTimeZone());
  const { icon, tone } = CATEGORY_LOOK[record.category];
  const { soft } = useTone(tone);

  return (
    <Card style={styles.tile} onPress={onPress}>
      <View style={[styles.picture, { backgroundColor: soft }]}>
        <Icon name={isPdf(record) ? 'picture-as-pdf' : icon} tone={tone} size={44} />
        {!isPdf(record) && <Thumbnail record={record} />}
      </View>
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={2}>
          {record.title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {joinDetails(format.day(addedOn), isPdf(record) && t('documents.pdf'))}
        </AppText>
      </View>
      <View style={styles.badge}>
        <FileBadge record={record} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.sm },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADIUS.row,
  },
  caption: { gap: 2, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
  badge: { position: 'absolute', top: SPACE.md, left: SPACE.md },
});

export default DocumentTile;
