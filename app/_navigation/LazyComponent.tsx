import { useOnDemand } from '@/hooks/useOnDemand';

const loadComponents = () => import('./lazy-components');

type LazyComponentProps = { name: keyof Awaited<ReturnType<typeof loadComponents>> };

/** Renders the export `name` of the lazy module, or nothing until that module has loaded. */
export function LazyComponent({ name }: LazyComponentProps) {
  const Component = useOnDemand(loadComponents)?.[name];
  return Component ? <Component /> : null;
}
