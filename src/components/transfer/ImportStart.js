import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { openFiles } from '../../services/transfer/openFiles.js';
import { readEverything } from '../../services/transfer/wholeStore.js';
import AppButton from '../AppButton.js';
import Intro from '../Intro.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import Screen from '../Screen.js';
import Section from '../Section.js';
import EarlierImports from './EarlierImports.js';

const ONE_FILE = { icon: 'description', tone: 'teal' };
const SEVERAL_FILES = { icon: 'file-copy', tone: 'sleep' };

const APP_LOOK = {
  huckleberry: ONE_FILE,
  babyConnect: ONE_FILE,
  babyTracker: SEVERAL_FILES,
  glow: SEVERAL_FILES,
  babyBuddy: SEVERAL_FILES,
  lullwren: { icon: 'folder-zip', tone: 'amber' },
};

const ImportStart = ({ onPicked }) => {
  const { t } = useTranslation();
  const { pickers, files } = useServices();
  const store = useStore();
  const timeZone = useTimeZone();

  const [handlePick, isOpening] = useAction(async () => {
    // No filter: phones give a CSV file any of several types, and would grey some out.
    const picked = await pickers.pickFiles({ multiple: true });
    if (picked.length === 0) return;

    const opened = await openFiles(picked, files);
    await Promise.all(picked.map((file) => files.discard(file)));
    onPicked({
      opened,
      existing: await readEverything(store),
      clock: { now: Date.now(), timeZone },
    });
  });

  return (
    <Screen
      title={t('transfer.title')}
      footer={
        <AppButton
          icon="upload-file"
          label={t('transfer.choose')}
          isBusy={isOpening}
          onPress={handlePick}
        />
      }
    >
      <Intro
        small
        icon="move-to-inbox"
        tone="amber"
        title={t('transfer.introTitle')}
        text={t('transfer.intro')}
      />
      <EarlierImports />
      <Section title={t('transfer.worksWith')}>
        <RowGroup>
          {Object.entries(APP_LOOK).map(([app, look]) => (
            <ListRow
              key={app}
              {...look}
              title={t(`transfer.apps.${app}.name`)}
              detail={t(`transfer.apps.${app}.files`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
};

export default ImportStart;
