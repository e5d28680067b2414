import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { useLazyModule } from './useLazyModule';

it('returns a module that another component finished loading between render and effect', async () => {
  let notifyFirstCaller;
  const loadModule = jest
    .fn(async () => 'module')
    .mockReturnValueOnce({ then: (onLoaded) => (notifyFirstCaller = onLoaded) });
  renderHook(() => useLazyModule(loadModule));

  const { result } = renderHook(() => {
    // Layout effects run after the render and before passive effects.
    useLayoutEffect(() => void notifyFirstCaller('module'), []);
    return useLazyModule(loadModule);
  });
  await act(async () => {});
  expect(result.current).toBe('module');
});
