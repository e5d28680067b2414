import { useEffect, useState } from 'react';

const modulesByLoader = new Map<() => Promise<unknown>, unknown>();

/**
 * Returns the result of `loadModule`, a module-level `import()` function, or undefined while it
 * loads. Suspense would delay the result by 300 ms. A rejection goes to the nearest error boundary.
 */
export function useLazyModule<Module>(loadModule: () => Promise<Module>): Module | undefined {
  const [outcome, setOutcome] = useState<{ error?: unknown }>({});
  // Read during render: another component can fill the cache before this one's effect runs.
  const isLoaded = modulesByLoader.has(loadModule);

  useEffect(() => {
    if (isLoaded) return;
    loadModule().then(
      (module) => {
        modulesByLoader.set(loadModule, module);
        setOutcome({});
      },
      (error: unknown) => setOutcome({ error }),
    );
  }, [loadModule, isLoaded]);

  if (outcome.error) throw outcome.error;
  return modulesByLoader.get(loadModule) as Module | undefined;
}
