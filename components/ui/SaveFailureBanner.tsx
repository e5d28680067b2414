import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { flushSaves, useSaveStatus } from '@/context/storage/save-queue';

import { Banner } from './Banner';

export function SaveFailureBanner() {
  const { t } = useTranslation();
  const hasFailed = useSaveStatus((status) => status.hasFailed);
  if (!hasFailed) return null;
  return (
    <View style={styles.margin}>
      <Banner
        tone="danger"
        message={t('storage.saveFailed')}
        action={{ label: t('common.tryAgain'), onPress: flushSaves }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { marginHorizontal: SPACE.lg, marginTop: SPACE.md } });
