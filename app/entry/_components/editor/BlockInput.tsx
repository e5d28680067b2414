import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FONTS, SPACE, TYPE } from '@/constants/theme';
import type { PageEditor } from '@/context/page-editor';
import { themedStyles } from '@/hooks/useTheme';
import type { Block } from '@/types/block';

import { valueEditorStyles } from '../fields/value-editor';
import { GrowingInput } from '../GrowingInput';
import type { GrowingInputHandle } from '../GrowingInput/types';

type BlockInputProps = { editor: PageEditor; block: Block; isMonoFontLoaded: boolean };

const CODE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function BlockInput({
  editor,
  block: { id, type, content, checked },
  isMonoFontLoaded,
}: BlockInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<GrowingInputHandle>(null);
  const caret = useStore(editor.store, ({ pendingCaret }) =>
    pendingCaret?.blockId === id ? pendingCaret : undefined,
  );
  const showsHint = useStore(
    editor.store,
    ({ blocks, activeBlockId }) => blocks.length === 1 || activeBlockId === id,
  );
  const typeName = t(`editor.types.${type}`);
  const textPlaceholder = showsHint ? t('editor.placeholder') : undefined;
  const isHeading = type === 'h1' || type === 'h2' || type === 'h3';

  useEffect(() => {
    if (!caret) return;
    inputRef.current?.focusAtOffset(caret.offset);
    editor.clearPendingCaret();
  }, [editor, caret]);

  return (
    <GrowingInput
      ref={inputRef}
      aria-label={typeName}
      placeholder={type === 'text' ? textPlaceholder : typeName}
      value={content}
      onChangeText={(text) => editor.changeText(id, text)}
      onReturn={type === 'code' ? undefined : (selection) => editor.splitBlock(id, selection)}
      onBackspaceAtStart={() => editor.mergeBlock(id)}
      onFocus={() => editor.setActiveBlock(id)}
      style={[
        valueEditorStyles.input,
        isHeading && styles[type],
        type === 'code' && isMonoFontLoaded && styles.code,
        checked && styles.checked,
      ]}
      testID="block-input"
      {...(type === 'code' && CODE_INPUT_PROPS)}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  h1: { ...TYPE.heading, paddingTop: SPACE.sm, paddingBottom: 6 },
  h2: { ...TYPE.title, fontSize: 20, paddingTop: 10, paddingBottom: 10 },
  h3: { fontFamily: FONTS.bold },
  code: { fontFamily: FONTS.mono, fontSize: TYPE.small.fontSize },
  checked: { color: colors.muted, textDecorationLine: 'line-through' },
}));
