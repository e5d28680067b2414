import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingPath } from '@/context/navigation-store';

export function PendingPathHandler() {
  const linkTo = useLinkTo();
  const path = usePendingPath();

  useEffect(() => {
    if (path === undefined) return;
    usePendingPath.setState(undefined, true);
    linkTo(path);
  }, [path, linkTo]);

  return null;
}
