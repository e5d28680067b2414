import { HStack, Link, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetPanel } from '@/types/widget';

/** `panels` is absent until the app has published a timeline. */
export type WidgetLayoutProps = { panels?: WidgetPanel[] };

/**
 * The iOS layout of both widget sizes. It is compiled to a string and evaluated in the widget
 * extension, so it cannot use outer variables, and the @expo/ui imports must keep their names.
 */
export function WidgetLayout(props: WidgetLayoutProps, environment: WidgetEnvironment) {
  'widget';
  const colors =
    environment.colorScheme === 'dark'
      ? { washStart: '#11283a', washEnd: '#0e2524', figure: '#49aaee', muted: '#a3b0b1' }
      : { washStart: '#cae1f4', washEnd: '#d0eee2', figure: '#026195', muted: '#525e5f' };
  const placeholder: WidgetPanel = {
    eyebrow: 'Paytide',
    figure: '',
    detail: 'Open the app to finish setup.',
    url: 'paytide://live',
  };
  const panels = props.panels ?? [placeholder];
  const firstPanel = panels[0] ?? placeholder;

  const renderPanel = (panel: WidgetPanel) => (
    <VStack spacing={4} modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity })]}>
      <Text
        modifiers={[
          font({ size: 11, weight: 'semibold' }),
          foregroundStyle(colors.muted),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {panel.eyebrow.toUpperCase()}
      </Text>
      <Spacer minLength={0} />
      {panel.figure !== '' && (
        <Text
          modifiers={[
            font({ size: 28, weight: 'bold' }),
            monospacedDigit(),
            foregroundStyle(colors.figure),
            lineLimit(1),
            minimumScaleFactor(0.4),
          ]}
        >
          {panel.figure}
        </Text>
      )}
      <Text
        modifiers={[
          font({ size: 12 }),
          foregroundStyle(colors.muted),
          multilineTextAlignment('center'),
          minimumScaleFactor(0.7),
        ]}
      >
        {panel.detail}
      </Text>
      <Spacer minLength={0} />
      {panel.progress !== undefined && (
        <ProgressView value={panel.progress} modifiers={[tint(colors.figure)]} />
      )}
    </VStack>
  );

  return (
    <HStack
      spacing={20}
      modifiers={[
        padding({ all: 16 }),
        containerBackground(
          {
            type: 'linearGradient',
            colors: [colors.washStart, colors.washEnd],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          },
          'widget',
        ),
        widgetURL(firstPanel.url),
      ]}
    >
      {panels.length === 1
        ? renderPanel(firstPanel)
        : panels.map((panel) => (
            <Link key={panel.url} destination={panel.url}>
              {renderPanel(panel)}
            </Link>
          ))}
    </HStack>
  );
}
