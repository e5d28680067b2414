import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import type { Question } from '@/context/prompt-store';
import { useOverlay } from '@/hooks/useOverlay';
import { themedStyles } from '@/hooks/useTheme';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Text } from './Text';

type DialogProps = Question & { answer: (isConfirmed: boolean) => void };

/** Shown by `confirm`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  answer,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const overlay = useOverlay();
  const reply = (isConfirmed: boolean) => () => overlay.close(() => answer(isConfirmed));
  return (
    <Backdrop overlay={overlay} label={title} onDismiss={reply(false)}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="title" centered>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="small" color="muted" centered>
              {message}
            </Text>
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={reply(true)}
            style={styles.confirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={reply(false)}
          />
        </ScrollView>
      </View>
    </Backdrop>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    width: '86%',
    maxWidth: 400,
    maxHeight: '85%',
    alignSelf: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.md, padding: SPACE.xxl },
  confirm: { marginTop: SPACE.sm },
}));
