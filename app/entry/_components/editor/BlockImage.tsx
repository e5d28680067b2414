import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { getImageUri } from '@/device/image-files';
import { themedStyles } from '@/hooks/useTheme';
import { clamp } from '@/rules/numbers';
import type { Block } from '@/types/block';

type BlockImageProps = { block: Block };

const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 4;

export function BlockImage({
  block: { imageUri: fileName = '', aspectRatio = 1 },
}: BlockImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [source, setSource] = useState<{ uri: string } | 'missing'>();

  useEffect(() => {
    getImageUri(fileName).then(
      (uri) => setSource(uri ? { uri } : 'missing'),
      () => setSource('missing'),
    );
  }, [fileName]);

  if (source === 'missing') {
    return (
      <View style={[styles.frame, styles.placeholder]}>
        <Icon name="broken-image" size={32} color="muted" />
        <Text variant="small" color="muted" centered>
          {t('editor.imageMissing')}
        </Text>
      </View>
    );
  }
  return (
    <View
      style={[
        styles.frame,
        { aspectRatio: clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) },
      ]}
    >
      {source && (
        <Image
          accessible
          accessibilityLabel={t('editor.types.image')}
          source={source}
          contentFit="contain"
          cachePolicy="memory"
          onError={() => setSource('missing')}
          style={layout.fill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.mutedTint,
  },
  placeholder: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.xl },
}));
