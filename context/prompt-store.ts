import { create } from 'zustand';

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

const TOAST_TIME = 4000;
const ACTION_TOAST_TIME = 8000;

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
  toastTimer = setTimeout(hideToast, action ? ACTION_TOAST_TIME : TOAST_TIME);
  usePrompts.setState({ toast: { message, action } });
}
