import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Checkbox } from '@/components/ui/Checkbox';
import { SortHandle } from '@/components/ui/drag/SortHandle';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';
import type { PageEditor } from '@/context/page-editor';
import { themedStyles } from '@/hooks/useTheme';
import { indexBlocks } from '@/rules/block-editing';
import { truncateText } from '@/rules/text';

import { BlockImage } from './BlockImage';
import { BlockInput } from './BlockInput';

type BlockRowProps = { editor: PageEditor; blockId: string; isMonoFontLoaded: boolean };

export const BlockRow = memo(function BlockRow({
  editor,
  blockId,
  isMonoFontLoaded,
}: BlockRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const block = useStore(editor.store, ({ blocks }) => indexBlocks(blocks).get(blockId)?.block);
  const listNumber = useStore(
    editor.store,
    ({ blocks }) => indexBlocks(blocks).get(blockId)?.listNumber,
  );
  if (!block) return null;
  const { type, content, checked = false, language } = block;
  const typeName = t(`editor.types.${type}`);

  // The input keeps its position in this tree for every type, so a conversion does not blur it.
  return (
    <View style={styles.row} testID={`block-${type}`}>
      {type === 'todo' && (
        <Checkbox
          label={truncateText(content, LIMITS.nameLength) || typeName}
          isChecked={checked}
          onToggle={() => editor.toggleChecked(blockId)}
          style={styles.checkbox}
        />
      )}
      {(type === 'bullet' || type === 'numbered') && (
        <Text variant="strong" color="muted" style={styles.listMarker}>
          {type === 'bullet' ? ' •' : `${listNumber}.`}
        </Text>
      )}
      <View
        collapsable={false}
        style={[layout.fill, type === 'quote' && styles.quote, type === 'code' && styles.code]}
      >
        {language !== undefined && (
          <Text variant="caption" color="muted" style={styles.language}>
            {language}
          </Text>
        )}
        {type === 'image' ? (
          <BlockImage block={block} />
        ) : (
          <BlockInput editor={editor} block={block} isMonoFontLoaded={isMonoFontLoaded} />
        )}
      </View>
      <SortHandle id={blockId} name={typeName} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACE.lg },
  checkbox: { marginLeft: -13 },
  listMarker: { minWidth: 31, paddingTop: 11, paddingRight: SPACE.xs },
  quote: {
    marginVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    borderLeftWidth: 3,
    borderColor: colors.brand,
  },
  code: {
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.mutedTint,
  },
  language: { marginTop: SPACE.sm },
}));
