import { useId, useLayoutEffect } from 'react';

import { usePrompts } from '@/context/prompt-store';

import { Dialog } from './Dialog';
import { Toast } from './Toast';

/** Draws the dialog and the toast. A sheet has its own, since iOS presents only from the top. */
export function Prompts() {
  const id = useId();
  const { hosts, question, toast } = usePrompts();

  useLayoutEffect(() => {
    usePrompts.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () =>
      usePrompts.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && <Toast {...toast} />}
      {question && <Dialog key={question.title} {...question} />}
    </>
  );
}
