import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useIsOnline } from '../../context/PhoneContext.js';
import { useApi, useSession } from '../../context/SessionContext.js';
import { createAskApi } from '../../services/api/askApi.js';
import { usePrepareQuestion } from './usePrepareQuestion.js';
import { useQuota } from './useQuota.js';

/** Takes a question to its answer or Help card. `problem` is the key of a text. */
export const useAsking = (thread) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi(createAskApi);
  const session = useSession();
  const isOnline = useIsOnline();
  const prepare = usePrepareQuestion();
  const [quota, setQuota] = useQuota();
  const [waiting, setWaiting] = useState(null);
  const [problem, setProblem] = useState(null);
  const isSending = useRef(false);
  const isHelpLatest = useRef(false);

  const offerPlus = async () => {
    setQuota({ remaining: 0 });
    // Plus may have run out since this phone last looked.
    await session.refresh();
    // A slow refusal must never cover the Help card or Emergency.
    if (navigation.isFocused() && !isHelpLatest.current) {
      navigation.navigate('Paywall', { isOverLimit: true });
    }
  };

  const fetchAnswer = async (exchange, { request, child }) => {
    const { role, quota: quotaLeft, ...reply } = await api.ask(request);
    setQuota(quotaLeft);
    if (role === 'help') thread.addHelp(exchange, reply);
    else await thread.addAnswer(exchange, reply, child?.id);
    AccessibilityInfo.announceForAccessibility(t('ask.answered'));
  };

  /** Resolves to whether the question has its place in the thread. If not, its text must be kept. */
  const ask = async (typed) => {
    const exchange = thread.begin(typed.trim());
    const prepared = prepare(exchange.question);
    setProblem(prepared.problem);
    isHelpLatest.current = Boolean(prepared.warning);

    if (prepared.warning) {
      Keyboard.dismiss();
      thread.addHelp(exchange, prepared.warning);
      return true;
    }
    if (prepared.problem || !isOnline || isSending.current) return false;

    Keyboard.dismiss();
    isSending.current = true;
    setWaiting(exchange);
    try {
      await fetchAnswer(exchange, prepared);
      return true;
    } catch (error) {
      if (error.code === 'questionLimit') await offerPlus();
      else setProblem(`errors.${error.code}`);
      return false;
    } finally {
      isSending.current = false;
      setWaiting(null);
    }
  };

  return { ask, waiting, problem, quota };
};
