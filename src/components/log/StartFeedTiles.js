import { useTranslation } from 'react-i18next';

import { sideToStartOn, startFeed } from '../../../rules/care/index.js';
import { SIDES } from '../../../rules/records/kinds/care.js';
import { useHandler } from '../../context/useAction.js';
import { useNow } from '../../context/useClock.js';
import { useDeferredEntries } from '../../context/useRecords.js';
import Row from '../Row.js';
import Tile from '../Tile.js';

const StartFeedTiles = ({ form }) => {
  const { t } = useTranslation();
  const suggested = sideToStartOn(useDeferredEntries(form.child.id), useNow());

  const handleStart = useHandler((side) => {
    const chosen = form.getValues('startAt');
    const isBackdated = chosen !== form.formState.defaultValues.startAt;
    return form.saveWith(startFeed(side, isBackdated ? chosen : Date.now()));
  });

  return (
    <Row>
      {SIDES.map((side) => (
        <Tile
          key={side}
          icon="play-arrow"
          tone="breast"
          soft={Boolean(suggested) && side !== suggested}
          label={t(`log.startOn.${side}`)}
          detail={side === suggested && t('log.nextSide')}
          onPress={() => handleStart(side)}
        />
      ))}
    </Row>
  );
};

export default StartFeedTiles;
