import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../../constants/theme.js';
import { useTone } from '../../context/usePalette.js';
import PillInput from '../forms/PillInput.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';

const SEND_SIZE = TOUCH_TARGET + 4;

/** Stays usable while an answer is awaited, because the next message may be an emergency. */
const Composer = ({ onAsk }) => {
  const { t } = useTranslation();
  const { fill, onFill } = useTone('primary');
  const [draft, setDraft] = useState('');

  const handleSend = async () => {
    setDraft('');
    const wasTaken = await onAsk(draft);
    if (!wasTaken) setDraft((typedSince) => [draft, typedSince].filter(Boolean).join(' '));
  };

  return (
    <Row gap="sm" style={styles.composer}>
      <PillInput
        multiline
        rows={1}
        label={t('ask.question')}
        placeholder={t('ask.placeholder')}
        value={draft}
        onChangeText={setDraft}
        style={styles.input}
      />
      <Tappable
        aria-label={t('ask.send')}
        disabled={draft.trim() === ''}
        style={[styles.send, { backgroundColor: fill }]}
        onPress={handleSend}
      >
        <Icon name="arrow-upward" color={onFill} size={24} />
      </Tappable>
    </Row>
  );
};

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  input: { flex: 1 },
  send: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SEND_SIZE,
    height: SEND_SIZE,
    borderRadius: RADIUS.pill,
  },
});

export default Composer;
