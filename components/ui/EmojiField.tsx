import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZE, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { lastSymbol } from '@/rules/text';

import { Field, type InputProps } from './Field';
import { Input } from './Input';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type EmojiFieldProps = InputProps<string> & { suggestions: readonly [string, ...string[]] };

/** One of the suggestions, or any emoji from the keyboard. */
export function EmojiField({ label, value, onChange, suggestions }: EmojiFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = !suggestions.includes(value);
  return (
    <Field label={label}>
      <View style={layout.wrap}>
        {suggestions.map((emoji) => (
          <Touchable
            key={emoji}
            role="radio"
            aria-checked={emoji === value}
            onPress={() => onChange(emoji)}
            style={[styles.option, emoji === value && styles.chosen]}
          >
            <Text variant="title" allowFontScaling={false} centered>
              {emoji}
            </Text>
          </Touchable>
        ))}
        <Input
          aria-label={t('common.otherEmoji')}
          placeholder="+"
          value={isOwn ? value : ''}
          onChangeText={(text) => onChange(lastSymbol(text) ?? suggestions[0])}
          allowFontScaling={false}
          style={[styles.option, styles.own, isOwn && styles.chosen]}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.field,
  },
  own: { borderColor: colors.fieldBorder, fontSize: TYPE.title.fontSize, textAlign: 'center' },
  chosen: { borderColor: colors.link, backgroundColor: colors.linkTint },
}));
