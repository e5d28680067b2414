import { useOnDemand } from '@/hooks/useOnDemand';

const loadParts = () => import('./later-parts');

export type LaterName = keyof Awaited<ReturnType<typeof loadParts>>;

type LaterProps = { name: LaterName };

/** Draws one of the parts that load after the first figure. */
export function Later({ name }: LaterProps) {
  const Part = useOnDemand(loadParts)?.[name];
  return Part ? <Part /> : null;
}
