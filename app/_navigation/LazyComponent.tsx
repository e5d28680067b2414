import { useLazyModule } from '@/hooks/useLazyModule';

const loadComponents = () => import('./lazy-components');

type LazyComponentProps = { name: keyof Awaited<ReturnType<typeof loadComponents>> };

/** Renders the export `name` of the lazy module, or nothing until that module has loaded. */
export function LazyComponent({ name }: LazyComponentProps) {
  const Component = useLazyModule(loadComponents)?.[name];
  return Component ? <Component /> : null;
}
