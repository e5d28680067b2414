import { useImperativeHandle, useRef } from 'react';
import type { TextInput, TextInputKeyPressEvent, TextStyle } from 'react-native';

import { Input } from '@/components/ui/Input';

import type { GrowingInputProps } from './types';

const AUTO_HEIGHT = { fieldSizing: 'content' } as TextStyle;

export function GrowingInput({
  ref,
  onReturn,
  onBackspaceAtStart,
  style,
  ...props
}: GrowingInputProps) {
  const inputRef = useRef<TextInput & HTMLTextAreaElement>(null);

  useImperativeHandle(ref, () => ({
    focusAtOffset(offset) {
      inputRef.current?.focus();
      inputRef.current?.setSelectionRange(offset, offset);
      inputRef.current?.scrollIntoView({ block: 'nearest' });
    },
  }));

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const { key, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (!inputRef.current || isComposing) return;
    const { selectionStart: start, selectionEnd: end } = inputRef.current;
    if (key === 'Enter' && onReturn) {
      event.preventDefault();
      onReturn({ start, end });
    } else if (key === 'Backspace' && end === 0) {
      event.preventDefault();
      onBackspaceAtStart?.();
    }
  }

  return (
    <Input
      ref={inputRef}
      multiline
      onKeyPress={handleKeyPress}
      style={[style, AUTO_HEIGHT]}
      {...props}
    />
  );
}
