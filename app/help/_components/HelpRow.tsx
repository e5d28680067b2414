import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Disc } from '@/components/ui/Disc';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { requestNavigation } from '@/context/navigation-store';
import { themedStyles } from '@/hooks/useTheme';
import type { HelpEntry } from '@/i18n/help';

type HelpRowProps = { entry: HelpEntry };

export const HelpRow = memo(function HelpRow({
  entry: { group, title, body, path },
}: HelpRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  if (group === 'tips') {
    return (
      <View style={[layout.row, styles.tip]} testID="help-entry">
        <Disc icon="lightbulb-outline" tone="warning" />
        <Text variant="small" style={layout.fill}>
          {body}
        </Text>
      </View>
    );
  }
  return (
    <>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
        testID="help-entry"
      />
      {isExpanded && (
        <View style={styles.answer}>
          <Text selectable>{body}</Text>
          {path !== '' && (
            <Button
              variant="link"
              icon="arrow-forward"
              label={t('help.openScreen')}
              style={styles.link}
              onPress={() => requestNavigation(path)}
            />
          )}
        </View>
      )}
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  tip: { padding: SPACE.lg, borderTopWidth: 1, borderColor: colors.divider },
  answer: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));
