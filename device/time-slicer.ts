const SLICE_DURATION_MS = 12;

/** Returns a function to await inside a long loop. It yields to the event loop once per slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = Date.now();
  return async function yieldToEventLoop() {
    if (Date.now() - sliceStart < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
}
