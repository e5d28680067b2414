import type { ComponentType } from 'react';

/** The source of the banner that users without premium see. */
export interface AdSlot {
  /** Draws one banner, or calls `onFailure` if it has none to show. */
  Banner: ComponentType<{ onFailure: () => void }>;
}
