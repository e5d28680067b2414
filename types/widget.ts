/** Translated, formatted content. iOS stores it in UserDefaults, so no field may be null. */
export type WidgetPanel = {
  eyebrow: string;
  /** Empty if the panel is only a message. */
  figure: string;
  detail: string;
  /** From 0 to 1. Without it, the panel has no bar. */
  progress?: number;
  /** The deep link that a tap opens. */
  url: string;
};

export type WidgetEntry = {
  /** Epoch milliseconds from which the entry is displayed. */
  timestamp: number;
  small: WidgetPanel[];
  medium: WidgetPanel[];
};
