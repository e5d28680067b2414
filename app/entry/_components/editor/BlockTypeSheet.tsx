import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import type { PageEditor } from '@/context/page-editor';
import { newId } from '@/device/ids';
import { useOverlay } from '@/hooks/useOverlay';
import { TEXT_BLOCK_TYPES, type TextBlockType } from '@/types/block';

import type { TypeMenuRequest } from './BlockEditor';

type BlockTypeSheetProps = {
  editor: PageEditor;
  request: TypeMenuRequest;
  onInsertImage: (anchorId: string | undefined) => void;
  onClose: () => void;
};

const BLOCK_ICONS: Record<TextBlockType, IconName> = {
  text: 'notes',
  h1: 'looks-one',
  h2: 'looks-two',
  h3: 'looks-3',
  bullet: 'format-list-bulleted',
  numbered: 'format-list-numbered',
  todo: 'check-box',
  quote: 'format-quote',
  code: 'code',
};

export function BlockTypeSheet({ editor, request, onInsertImage, onClose }: BlockTypeSheetProps) {
  const { t } = useTranslation();
  const sheet = useOverlay(onClose);

  function applyType(type: TextBlockType) {
    if (request.action === 'convert') editor.convertBlock(request.blockId, type);
    else editor.insertBlock({ id: newId(), type, content: '' }, request.blockId);
  }

  return (
    <Sheet
      overlay={sheet}
      title={t(request.action === 'convert' ? 'editor.convert' : 'editor.add')}
    >
      <View style={layout.wrap}>
        {TEXT_BLOCK_TYPES.map((type) => (
          <Chip
            key={type}
            role="button"
            icon={BLOCK_ICONS[type]}
            label={t(`editor.types.${type}`)}
            onPress={() => sheet.close(() => applyType(type))}
          />
        ))}
        {request.action === 'insert' && (
          <Chip
            role="button"
            icon="image"
            label={t('editor.types.image')}
            onPress={() => sheet.close(() => onInsertImage(request.blockId))}
          />
        )}
      </View>
    </Sheet>
  );
}
