import { useMemo } from 'react';

import { playChoiceTick, playOn } from '../../../rules/development/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import { useToday } from '../../context/useClock.js';
import { useRecords, useStore } from '../../context/useRecords.js';
import { playIdeas } from '../../data/playIdeas/index.js';

export const usePlayOfTheDay = (child) => {
  const today = useToday();
  const store = useStore();
  const { haptics } = useServices();
  const choices = useRecords('playChoice', { childId: child.id });
  const { idea, another } = useMemo(
    () => playOn(child, today, playIdeas, choices),
    [child, today, choices],
  );

  const chooseAnother = useHandler(async () => {
    await store.save('playChoice', playChoiceTick(child.id, today, another.id));
    haptics.tap();
  });

  return { idea, chooseAnother };
};
