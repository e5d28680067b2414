import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  /** Keeps content a centred column on a wide window. */
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  /** Fields side by side. */
  pair: { flexDirection: 'row', gap: SPACE.md },
  stack: { gap: SPACE.md },
  /** Spaces the rows of a `SortableList`, which measures margins but not gaps. */
  spacedRow: { marginVertical: SPACE.md / 2 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
