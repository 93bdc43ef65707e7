import { createQueue } from './queue.js';
import { readJson, writeJson } from './storedJson.js';

const toSample = ({ id, date, weightG, lengthMm }) => ({
  id,
  date,
  ...(weightG && { weightG }),
  ...(lengthMm && { lengthMm }),
});

/**
 * Gives a function that brings this phone's health store in line with the household's measurements.
 * `syncedToHealth` is shared by all phones, so what this one has written is kept under `storageKey`.
 */
export const createHealthCopier = ({ store, healthStore, storage, storageKey }) => {
  const childOf = ({ childId }) => store.find('child', childId);

  const copy = async () => {
    if ((await healthStore.permission()) !== 'granted') return;

    const written = new Map(await readJson(storage, storageKey));
    const remember = () => writeJson(storage, storageKey, [...written]);
    const wanted = (await store.read({ kind: 'measurement' })).filter(
      (measurement) => childOf(measurement) && (measurement.weightG || measurement.lengthMm),
    );

    const unwantedIds = [...written.keys()].filter((id) => !wanted.some((one) => one.id === id));
    for (const id of unwantedIds) {
      await healthStore.remove(id);
      written.delete(id);
      await remember();
    }

    for (const measurement of wanted.filter((one) => !childOf(one)?.archived)) {
      const sample = toSample(measurement);
      if (written.get(sample.id) !== JSON.stringify(sample)) {
        await healthStore.write(sample);
        written.set(sample.id, JSON.stringify(sample));
        await remember();
      }
      if (!measurement.syncedToHealth) await store.annotate(measurement, { syncedToHealth: true });
    }
  };

  // One run at a time, or two would write the same sample.
  const inTurn = createQueue();

  return () => inTurn(copy);
};
