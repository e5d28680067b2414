import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { SPACE } from '@/constants/theme';
import type { PageEditor } from '@/context/page-editor';
import { themedStyles } from '@/hooks/useTheme';
import { indexBlocks } from '@/rules/block-editing';

import type { TypeMenuRequest } from './BlockEditor';

type EditorToolbarProps = {
  editor: PageEditor;
  onOpenTypeMenu: (request: TypeMenuRequest) => void;
  onInsertImage: (anchorId: string | undefined) => void;
};

export function EditorToolbar({ editor, onOpenTypeMenu, onInsertImage }: EditorToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { blockId, isTextBlock, canUndo, canRedo } = useStore(
    editor.store,
    useShallow(({ blocks, activeBlockId = '', undoStack, redoStack }) => {
      const block = indexBlocks(blocks).get(activeBlockId)?.block;
      return {
        blockId: block?.id,
        isTextBlock: block && block.type !== 'image',
        canUndo: undoStack.length > 0,
        canRedo: redoStack.length > 0,
      };
    }),
  );

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View role="toolbar" style={[styles.toolbar, { paddingBottom: bottom + SPACE.xs }]}>
        <IconButton
          icon="add-circle"
          color="button"
          label={t('editor.add')}
          onPress={() => onOpenTypeMenu({ action: 'insert', blockId })}
        />
        <IconButton
          icon="swap-horiz"
          label={t('editor.convert')}
          disabled={!isTextBlock}
          onPress={() => blockId && onOpenTypeMenu({ action: 'convert', blockId })}
        />
        <IconButton
          icon="image"
          label={t('editor.addImage')}
          onPress={() => onInsertImage(blockId)}
        />
        <IconButton
          icon="playlist-remove"
          label={t('editor.deleteBlock')}
          disabled={!blockId}
          onPress={() => blockId && editor.deleteBlock(blockId)}
        />
        <View style={layout.fill} />
        <IconButton
          icon="undo"
          label={t('common.undo')}
          disabled={!canUndo}
          onPress={editor.undoEdit}
        />
        <IconButton
          icon="redo"
          label={t('editor.redo')}
          disabled={!canRedo}
          onPress={editor.redoEdit}
        />
        {isKeyboardVisible && (
          <IconButton
            icon="keyboard-hide"
            label={t('editor.hideKeyboard')}
            onPress={Keyboard.dismiss}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    padding: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
