import { createContext, useContext, useMemo } from 'react';

import { isBorn } from '../../rules/children/index.js';
import { usePreference } from './PreferencesContext.js';
import { useRecords } from './useRecords.js';

const NO_CHILDREN = { child: null, children: [], archivedChildren: [] };

const ChildContext = createContext(NO_CHILDREN);

const youngestBabyFirst = (a, b) =>
  isBorn(b) - isBorn(a) || b.dueDate.localeCompare(a.dueDate) || a.name.localeCompare(b.name);

export const ChildProvider = ({ children: content }) => {
  const records = useRecords('child');
  const [selectedId, selectChild] = usePreference('selectedChildId');

  const value = useMemo(() => {
    const children = records.filter(({ archived }) => !archived).sort(youngestBabyFirst);
    return {
      children,
      archivedChildren: records.filter(({ archived }) => archived),
      child: children.find(({ id }) => id === selectedId) ?? children[0] ?? null,
      selectChild,
    };
  }, [records, selectedId, selectChild]);

  return <ChildContext value={value}>{content}</ChildContext>;
};

/** `{ child, children, archivedChildren, selectChild(id) }` */
export const useChildren = () => useContext(ChildContext);

/** The selected child or pregnancy, or null if the household has none. */
export const useChild = () => useChildren().child;
