import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { toggleBlur } from '@/context/blur-store';
import { useIsHidden } from '@/hooks/useIsHidden';

import { IconButton } from './ui/IconButton';

/** The eye, for the header of each screen that shows pay. */
export function BlurToggle() {
  const { t } = useTranslation();
  const isHidden = useIsHidden();
  return (
    <IconButton
      icon={isHidden ? 'visibility-off' : 'visibility'}
      label={t(isHidden ? 'common.showAmounts' : 'common.hideAmounts')}
      onPress={toggleBlur}
      testID={useIsFocused() ? 'blur-toggle' : undefined}
    />
  );
}
