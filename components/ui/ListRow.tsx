import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { type ColorName, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Disc, type DiscProps } from './Disc';
import { IsGrouped } from './Group';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<DiscProps, 'size'> &
  Omit<TouchableProps, 'children' | 'onPress'> & {
    title: string;
    titleColor?: ColorName;
    detail?: ReactNode;
    /** Shown at the end, inside the pressable part. A pressable row defaults to a chevron. */
    trailing?: ReactNode;
    /** A control of its own beside the pressable part. */
    accessory?: ReactNode;
    onPress?: () => void;
  };

/** A card of its own, or one line of a `Group`. */
export function ListRow({
  icon,
  emoji,
  tone,
  title,
  titleColor,
  detail,
  trailing,
  accessory,
  onPress,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const isGrouped = use(IsGrouped);
  const content = (
    <>
      {(icon ?? emoji) !== undefined && <Disc icon={icon} emoji={emoji} tone={tone} />}
      <View style={[layout.fill, styles.texts]}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {trailing === undefined && onPress && !accessory ? (
        <Icon name="chevron-right" color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  const mainStyle = [
    layout.fill,
    layout.row,
    styles.main,
    accessory ? styles.beforeAccessory : null,
  ];

  return (
    <View style={[styles.row, isGrouped ? styles.grouped : styles.card, style]}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          style={mainStyle}
          pressedStyle={styles.pressed}
          {...props}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle} testID={props.testID}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', overflow: 'hidden' },
  card: {
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.row,
  },
  grouped: { borderTopWidth: 1, borderColor: colors.divider },
  main: { paddingHorizontal: SPACE.lg, paddingVertical: 14 },
  beforeAccessory: { paddingRight: SPACE.xs },
  texts: { gap: 2 },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  pressed: { backgroundColor: colors.pressed },
}));
