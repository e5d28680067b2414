import { create } from 'zustand';

import { i18n } from '@/i18n';
import { describeProblem } from '@/i18n/problems';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

type Prompts = {
  question?: Question & { answer: (isConfirmed: boolean) => void };
  toast?: Toast;
  /** The root and each open sheet can show prompts. The last of them does. */
  hosts: string[];
};

const MIN_TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const READING_MS_PER_CHARACTER = 70;

export const usePrompts = create<Prompts>(() => ({ hosts: [] }));

let toastTimer: ReturnType<typeof setTimeout> | undefined;

/** Asks in the app's dialog. It answers once the dialog is gone, so the next one can open. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    // A double tap asks once.
    if (usePrompts.getState().question) return resolve(false);
    function answer(isConfirmed: boolean) {
      usePrompts.setState({ question: undefined });
      resolve(isConfirmed);
    }
    usePrompts.setState({ question: { ...question, answer } });
  });
}

export function hideToast(): void {
  clearTimeout(toastTimer);
  usePrompts.setState({ toast: undefined });
}

export function showToast(message: string, action?: Toast['action']): void {
  clearTimeout(toastTimer);
  const minDuration = action ? ACTION_TOAST_DURATION_MS : MIN_TOAST_DURATION_MS;
  toastTimer = setTimeout(
    hideToast,
    Math.max(minDuration, message.length * READING_MS_PER_CHARACTER),
  );
  usePrompts.setState({ toast: { message, action } });
}

export function confirmDeletion(title: string, message: string): Promise<boolean> {
  return confirm({ title, message, confirmLabel: i18n.t('common.delete'), isDestructive: true });
}

export function showUndoToast(deletedName: string, undo: () => void): void {
  showToast(i18n.t('common.deleted', { name: deletedName }), {
    label: i18n.t('common.undo'),
    onPress: undo,
  });
}

/** Shows the message for `problem`, a translation key reported by a rule or schema. */
export function showProblem(problem: string): void {
  showToast(describeProblem(problem));
}
