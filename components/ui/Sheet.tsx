import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { DURATION, SPACE } from '@/constants/theme';
import { useTransition } from '@/hooks/useMotion';
import type { Overlay } from '@/hooks/useOverlay';
import { themedStyles } from '@/hooks/useTheme';

import { Backdrop } from './Backdrop';
import { IsGrouped } from './Group';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Panel } from './Panel';
import { Prompts } from './Prompts';
import { Text } from './Text';

export type SheetProps = {
  overlay: Overlay;
  title: string;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a long list. The sheet takes its full height. */
  isFixed?: boolean;
  /** What the backdrop, the close button and Back do. They close it unless this is given. */
  onDismiss?: () => void;
  children: ReactNode;
};

export function Sheet({
  overlay,
  title,
  footer,
  isFixed,
  onDismiss = () => overlay.close(),
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const slide = useTransition('transform', DURATION.leave);
  return (
    <Backdrop overlay={overlay} label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
        <Animated.View
          style={[
            styles.dock,
            slide,
            { transform: [{ translateY: overlay.phase === 'open' ? 0 : 160 }] },
          ]}
        >
          <Panel style={[styles.panel, isFixed && styles.fullHeight]}>
            <View style={styles.header}>
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                numberOfLines={2}
                style={layout.fill}
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                color="muted"
                label={t('common.close')}
                onPress={onDismiss}
              />
            </View>
            <IsGrouped value={false}>
              {isFixed ? (
                <View style={[layout.fill, styles.content]}>{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                  tabIndex={0}
                >
                  {children}
                </ScrollView>
              )}
            </IsGrouped>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Panel>
        </Animated.View>
      </KeyboardAvoidingView>
      {overlay.phase === 'open' && <Prompts />}
    </Backdrop>
  );
}

const useStyles = themedStyles((colors) => ({
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { maxHeight: '85%' },
  fullHeight: { height: '85%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xxl,
    paddingRight: SPACE.md,
  },
  content: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xxl,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xxl,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
