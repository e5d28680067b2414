import type { Ref } from 'react';

import type { BareInputProps } from '@/components/ui/Input';
import type { TextSelection } from '@/rules/block-editing';

export type GrowingInputHandle = { focusAtOffset: (offset: number) => void };

/** A multiline input that grows with its text. */
export type GrowingInputProps = Omit<BareInputProps, 'ref' | 'value'> & {
  value: string;
  ref?: Ref<GrowingInputHandle>;
  /** Handles the Return key. Without it, Return inserts a line break. */
  onReturn?: (selection: TextSelection) => void;
  onBackspaceAtStart?: () => void;
};
