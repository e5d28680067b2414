import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZE, SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { ADD_BUTTON_ROOM, AddButton, type AddButtonProps } from './AddButton';
import { Header, type HeaderProps } from './Header';
import { layout } from './layout';
import { SaveFailureBanner } from './SaveFailureBanner';
import { Wash } from './Wash';

type ScreenProps = HeaderProps & {
  add?: AddButtonProps;
  /** For content that scrolls itself. It should pad its end with `useContentPadding`. */
  isFixed?: boolean;
  children?: ReactNode;
};

/** The gutters of a screen's scrolling content, clear of the bars and any add button. */
export function useContentPadding(hasAddButton = false) {
  const paddingBottom = useBottomInset() + (hasAddButton ? ADD_BUTTON_ROOM : 0);
  return { paddingTop: SPACE.lg, paddingHorizontal: SPACE.lg, paddingBottom };
}

/** The wash, the header with a way back where there is one, and a scrolling column. */
export function Screen({ add, isFixed, children, ...header }: ScreenProps) {
  const navigation = use(NavigationContext);
  const padding = useContentPadding(add !== undefined);
  const isStacked = navigation?.getState()?.type === 'stack';
  return (
    <Wash>
      <Header onBack={isStacked ? navigation.goBack : undefined} {...header} />
      <View style={[layout.fill, layout.column]}>
        <SaveFailureBanner />
        {isFixed ? (
          children
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={SIZE.button + SPACE.xxxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, padding]}
            tabIndex={0}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {add && <AddButton {...add} />}
      </View>
    </Wash>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md } });
