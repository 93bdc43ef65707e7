import { groups } from 'd3-array';

import { recordKinds } from '../../../rules/records/index.js';
import { homeShardName } from '../store/shardNames.js';

const CHUNK_SIZE = 500;

/** Lets the screen draw and answer taps between two stretches of work. */
export const yieldToScreen = () => new Promise((resolve) => setTimeout(resolve));

/** Every record on this phone, deleted ones too. */
export const readEverything = async (store) => {
  const lists = await Promise.all(
    [...recordKinds.keys()].map((kind) => store.read({ kind, withDeleted: true })),
  );
  return lists.flat();
};

/** Calls `write(kind, chunk)` shard by shard, so that none is stored more often than it must be. */
export const writeInChunks = async (records, write, onProgress) => {
  let writtenCount = 0;

  for (const [, shardRecords] of groups(records, homeShardName)) {
    for (let start = 0; start < shardRecords.length; start += CHUNK_SIZE) {
      const chunk = shardRecords.slice(start, start + CHUNK_SIZE);
      await write(chunk[0].kind, chunk);
      writtenCount += chunk.length;
      onProgress?.(writtenCount / records.length);
      await yieldToScreen();
    }
  }
};
