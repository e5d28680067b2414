import { StyleSheet } from 'react-native';

import { SIZE, TYPE } from '@/constants/theme';
import type { SaveOptions } from '@/context/storage/save-queue';
import type { Property, PropertyValue } from '@/types/database';

export type ValueEditorProps = {
  databaseId: string;
  property: Property;
  value: PropertyValue | undefined;
  onChange: (value: PropertyValue | undefined, options?: SaveOptions) => void;
};

export type ValueSheetProps = ValueEditorProps & { onClose: () => void };

const VERTICAL_PADDING = (SIZE.touch - TYPE.body.lineHeight) / 2;

export const valueEditorStyles = StyleSheet.create({
  input: {
    lineHeight: TYPE.body.lineHeight,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
});
