import { useStore } from '@tanstack/react-form';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/context/prompt-store';
import type { Draft } from '@/hooks/useDraft';
import { useOverlay } from '@/hooks/useOverlay';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type FormSheetProps<Values> = Pick<SheetProps, 'title' | 'children'> & {
  form: Draft<Values>;
  saveLabel?: string;
  deleteLabel?: string;
  /** Adds a delete button. Runs once the sheet is gone. */
  onDelete?: () => void;
  onClose: () => void;
};

/** A sheet that edits a draft, closes once it is saved, and asks before throwing changes away. */
export function FormSheet<Values>({
  form,
  title,
  saveLabel,
  deleteLabel,
  onDelete,
  onClose,
  children,
}: FormSheetProps<Values>) {
  const { t } = useTranslation();
  const sheet = useOverlay(onClose);
  const isSaved = useStore(form.store, (state) => state.isSubmitSuccessful);
  const close = useEffectEvent(() => sheet.close());

  useEffect(() => {
    if (isSaved) close();
  }, [isSaved]);

  function save() {
    // A double tap saves once.
    if (!form.state.isSubmitting && !form.state.isSubmitSuccessful) void form.handleSubmit();
  }

  async function dismiss() {
    const mayClose =
      form.state.isDefaultValue ||
      (await confirm({
        title: t('common.discardTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (mayClose) sheet.close();
  }

  return (
    <Sheet
      overlay={sheet}
      title={title}
      onDismiss={dismiss}
      footer={<Button label={saveLabel ?? t('common.save')} onPress={save} />}
    >
      {children}
      {onDelete && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={deleteLabel ?? t('common.delete')}
          onPress={() => sheet.close(onDelete)}
        />
      )}
    </Sheet>
  );
}
