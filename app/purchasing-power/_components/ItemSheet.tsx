import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AmountField } from '@/components/AmountField';
import { EmojiField } from '@/components/ui/EmojiField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { showUndoToast } from '@/context/prompt-store';
import { deletePurchaseItem, savePurchaseItem } from '@/context/purchase-items-store';
import { createRecordMetadata } from '@/device/ids';
import { fieldProps, useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { getItemPrice } from '@/rules/purchasing-power';
import { amountSchema } from '@/rules/typed-amount';
import { NameSchema } from '@/types/primitives';
import type { PurchaseItem } from '@/types/purchase-item';

type ItemSheetProps = { item?: PurchaseItem; currency: string; onClose: () => void };

const EMOJI_SUGGESTIONS = [
  '🛍️',
  '☕',
  '🍕',
  '🎬',
  '📚',
  '👟',
  '🎧',
  '📱',
  '🚲',
  '✈️',
  '🏠',
] as const;

export function ItemSheet({ item, currency, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useDraft({
    initial: {
      name: item?.name ?? '',
      price: item ? format.typedMoney(getItemPrice(item, currency), currency) : '',
      emoji: item?.emoji ?? EMOJI_SUGGESTIONS[0],
    },
    schema: v.object({
      name: NameSchema,
      price: amountSchema({ currency, decimalMark: format.decimalMark() }),
      emoji: v.string(),
    }),
    onSave: ({ name, price, emoji }) =>
      savePurchaseItem({
        ...(item ?? createRecordMetadata()),
        name,
        emoji,
        currency,
        priceMinor: price,
      }),
  });

  function deleteItem(deletedItem: PurchaseItem) {
    deletePurchaseItem(deletedItem.id);
    showUndoToast(deletedItem.name, () => savePurchaseItem(deletedItem));
  }

  return (
    <FormSheet
      form={form}
      title={t(item ? 'purchases.edit' : 'purchases.add')}
      onDelete={item && (() => deleteItem(item))}
      onClose={onClose}
    >
      <form.Field name="price">
        {(field) => (
          <AmountField label={t('purchases.price')} currency={currency} {...fieldProps(field)} />
        )}
      </form.Field>
      <form.Field name="name">
        {(field) => <TextField label={t('common.name')} {...fieldProps(field)} />}
      </form.Field>
      <form.Field name="emoji">
        {(field) => (
          <EmojiField
            label={t('common.emoji')}
            suggestions={EMOJI_SUGGESTIONS}
            {...fieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
