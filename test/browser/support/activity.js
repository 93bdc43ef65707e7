// Counts what the app does, to show that it does nothing when it has nothing to do.

/** Runs in the page, before the app. */
const installCounters = () => {
  const counts = { renders: 0, digitChanges: 0, otherChanges: 0, writes: 0, requests: 0 };
  globalThis.activity = counts;

  // React reports each finished render to its developer tools, also in a production build.
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (counts.renders += 1),
  };

  const countChange = ({ target }) => {
    const element = target.nodeType === Node.TEXT_NODE ? target.parentElement : target;
    counts[element?.role === 'timer' ? 'digitChanges' : 'otherChanges'] += 1;
  };
  new MutationObserver((changes) => changes.forEach(countChange)).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });

  const countCalls = (name, { prototype }, method) => {
    prototype[method] = new Proxy(prototype[method], {
      apply: (...call) => {
        counts[name] += 1;
        return Reflect.apply(...call);
      },
    });
  };
  countCalls('writes', IDBObjectStore, 'put');
  countCalls('writes', Storage, 'setItem');
  countCalls('requests', XMLHttpRequest, 'send');
};

/** For `openPhone`'s `beforeStart`. */
export const countActivity = (page) => page.addInitScript(installCounters);

export const activityDuring = async (phone, task) => {
  const readCounts = () => phone.evaluate(() => globalThis.activity);
  const before = await readCounts();
  await task();
  const after = await readCounts();
  return Object.fromEntries(Object.keys(after).map((name) => [name, after[name] - before[name]]));
};
