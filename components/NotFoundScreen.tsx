import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';
import { Wash } from './ui/Wash';

/** Shown when a route's id refers to a record that no longer exists. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  // After a deletion, the screen stays mounted while it animates out.
  if (!useIsFocused()) return <Wash />;
  return (
    <Screen eyebrow={t('common.appName')} title={t('common.notFoundTitle')}>
      <EmptyState
        icon="search-off"
        tone="muted"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      >
        <Button label={t('common.back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
