import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { useFonts } from 'expo-font';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useImageInsertion } from '@/app/entry/_hooks/useImageInsertion';
import { Button } from '@/components/ui/Button';
import {
  type RowMenu,
  SortableList,
  type SortableListHandle,
} from '@/components/ui/drag/SortableList';
import { createDeleteItem } from '@/components/ui/menu-items';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { RADIUS, SPACE } from '@/constants/theme';
import { getPageStore } from '@/context/database-stores';
import { createPageEditor } from '@/context/page-editor';
import { themedStyles } from '@/hooks/useTheme';
import { indexBlocks } from '@/rules/block-editing';
import { listIds } from '@/rules/lists';
import type { EntryReference } from '@/types/database';

import { BlockRow } from './BlockRow';
import { BlockTypeSheet } from './BlockTypeSheet';
import { EditorToolbar } from './EditorToolbar';

type BlockEditorProps = { reference: EntryReference; header: ReactElement };

/** `blockId` is the block to convert, or the one to insert after. Undefined inserts at the end. */
export type TypeMenuRequest =
  { action: 'insert'; blockId?: string } | { action: 'convert'; blockId: string };

const MOUNT_TIMEOUT_MS = 100;

/** Requires the page of `reference` to be loaded. A keystroke re-renders only its own block. */
export const BlockEditor = memo(function BlockEditor({ reference, header }: BlockEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMonoFontLoaded] = useFonts({ JetBrainsMono_400Regular });
  const [editor] = useState(() => createPageEditor(getPageStore(reference)));
  const [typeMenu, setTypeMenu] = useState<TypeMenuRequest>();
  const listRef = useRef<SortableListHandle>(null);
  const insertImage = useImageInsertion(editor, reference);
  const blockIds = useStore(
    editor.store,
    useShallow(({ blocks }) => listIds(blocks)),
  );
  const caretBlockId = useStore(editor.store, ({ pendingCaret }) => pendingCaret?.blockId);

  useEffect(() => {
    // A mounted block clears the pending caret at once. After a long paste it is not mounted yet.
    const index = caretBlockId ? blockIds.indexOf(caretBlockId) : -1;
    if (index < 0) return;
    const timer = setTimeout(() => listRef.current?.scrollToRow(index), MOUNT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockIds, caretBlockId]);

  function getMenu(blockId: string): RowMenu | undefined {
    const block = indexBlocks(editor.store.getState().blocks).get(blockId)?.block;
    if (!block) return undefined;
    const items: MenuItem[] = [
      {
        icon: 'swap-horiz',
        title: t('editor.convert'),
        disabled: block.type === 'image',
        onPress: () => setTypeMenu({ action: 'convert', blockId }),
      },
      {
        icon: 'add',
        title: t('editor.addBelow'),
        onPress: () => setTypeMenu({ action: 'insert', blockId }),
      },
      createDeleteItem(() => editor.deleteBlock(blockId)),
    ];
    return { title: t(`editor.types.${block.type}`), items };
  }

  return (
    <View style={styles.page}>
      <SortableList
        ref={listRef}
        ids={blockIds}
        renderRow={(id) => (
          <BlockRow editor={editor} blockId={id} isMonoFontLoaded={isMonoFontLoaded} />
        )}
        getMenu={getMenu}
        onMove={editor.moveBlock}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Button
            variant="link"
            icon="add"
            label={t('editor.addAtEnd')}
            style={styles.addButton}
            onPress={() => setTypeMenu({ action: 'insert' })}
          />
        }
      />
      <EditorToolbar editor={editor} onOpenTypeMenu={setTypeMenu} onInsertImage={insertImage} />
      {typeMenu && (
        <BlockTypeSheet
          editor={editor}
          request={typeMenu}
          onInsertImage={insertImage}
          onClose={() => setTypeMenu(undefined)}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  page: {
    flex: 1,
    overflow: 'hidden',
    marginTop: SPACE.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  addButton: { alignSelf: 'flex-start', marginLeft: SPACE.md, marginBottom: SPACE.xxxl },
}));
