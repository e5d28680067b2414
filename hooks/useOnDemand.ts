import { useEffect, useState } from 'react';

const loaded = new Map<() => Promise<unknown>, unknown>();

/**
 * What a module-level `import()` function gives, once it has. Suspense would hold the result back
 * for 300 ms. A failure goes to the nearest error boundary.
 */
export function useOnDemand<Module>(load: () => Promise<Module>): Module | undefined {
  const [outcome, setOutcome] = useState<{ error?: unknown }>({});

  useEffect(() => {
    if (loaded.has(load)) return;
    load().then(
      (module) => {
        loaded.set(load, module);
        setOutcome({});
      },
      (error: unknown) => setOutcome({ error }),
    );
  }, [load]);

  if (outcome.error) throw outcome.error;
  return loaded.get(load) as Module | undefined;
}
