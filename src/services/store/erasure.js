/**
 * The server marks a child as `erased` once it has erased their records for good. Gives the shards
 * that may hold this phone's copies, and the function that drops those once `records` are filed.
 */
export const planErasure = (records, { shelf, ledger }) => {
  const children = records.filter(({ kind, erased }) => kind === 'child' && erased);
  const shardNamesOf = ({ id }) => shelf.namesFor({ childId: id });

  const erase = (child) =>
    shardNamesOf(child)
      .flatMap((name) => [...(shelf.get(name)?.records.values() ?? [])])
      .filter(({ childId }) => childId === child.id)
      .forEach(ledger.drop);

  return {
    shardNames: children.flatMap(shardNamesOf),
    run: () => children.filter((child) => ledger.current(child).erased).forEach(erase),
  };
};
