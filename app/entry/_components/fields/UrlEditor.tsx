import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { layout } from '@/components/ui/layout';
import { showToast } from '@/context/prompt-store';
import { parseLink } from '@/rules/links';

import { type ValueEditorProps, valueEditorStyles } from './value-editor';

export function UrlEditor({ property, value, onChange }: ValueEditorProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const text = typeof value === 'string' ? value : '';
  const url = parseLink(text);
  return (
    <Field hint={text && !url && !isFocused ? t('databases.notALink') : undefined}>
      <View style={styles.row}>
        <Input
          aria-label={property.name}
          placeholder={t('databases.emptyValue')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={(nextText) => onChange(nextText, { isTyping: true })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[layout.fill, valueEditorStyles.input]}
        />
        {url && (
          <IconButton
            icon="open-in-new"
            color="link"
            label={t('databases.openLink')}
            onPress={() => openURL(url).catch(() => showToast(t('databases.linkFailed')))}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
