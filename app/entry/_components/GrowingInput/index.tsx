import { useImperativeHandle, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { Input } from '@/components/ui/Input';
import type { TextSelection } from '@/rules/block-editing';

import type { GrowingInputProps } from './types';

// Android can report the key after the text change and caret move that it caused.
const KEY_EVENT_LAG_MS = 30;

export function GrowingInput({
  ref,
  onReturn,
  onBackspaceAtStart,
  onChangeText,
  ...props
}: GrowingInputProps) {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>(undefined);
  const lastChangeTimeRef = useRef(-Infinity);

  useImperativeHandle(ref, () => ({
    focusAtOffset(offset) {
      selectionRef.current = { start: offset, end: offset };
      inputRef.current?.focus();
      inputRef.current?.setSelection(offset, offset);
    },
  }));

  function getSelection(): TextSelection {
    const { length } = props.value;
    // No selection event fires for a caret left at its default: the start on Android, else the end.
    const defaultOffset = Platform.OS === 'android' ? 0 : length;
    const { start = defaultOffset, end = defaultOffset } = selectionRef.current ?? {};
    return { start: Math.min(start, length), end: Math.min(end, length) };
  }

  function handleChangeText(text: string) {
    lastChangeTimeRef.current = performance.now();
    onChangeText?.(text);
  }

  function handleKeyPress(key: string) {
    const followsChange = performance.now() - lastChangeTimeRef.current < KEY_EVENT_LAG_MS;
    if (key === 'Backspace' && getSelection().end === 0 && !followsChange) onBackspaceAtStart?.();
  }

  return (
    <Input
      ref={inputRef}
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      submitBehavior={onReturn ? 'submit' : 'newline'}
      onSubmitEditing={() => onReturn?.(getSelection())}
      onSelectionChange={({ nativeEvent }) => (selectionRef.current = nativeEvent.selection)}
      onKeyPress={({ nativeEvent }) => handleKeyPress(nativeEvent.key)}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
