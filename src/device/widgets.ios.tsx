'use no memo';

import { Button, HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  buttonStyle,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import { WIDGET_COLORS } from '@/lib/settings/themeColors';
import type { WidgetEntry, WidgetPress, Widgets } from '@/types/widget.types';

type Props = WidgetEntry & { presses: WidgetPress[]; colors: typeof WIDGET_COLORS };

// This function runs in the widget's own process, from its source text. It can use its arguments
// and the SwiftUI imports, and nothing else: no constant of ours, and no React Compiler.
function TodayWidget(props: Props, environment: WidgetEnvironment) {
  'widget';
  // The gallery's placeholder, and a widget added before the app has run, get no props.
  if (!props.colors)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Open Awhile</Text>;

  const colors = props.colors[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const accent = colors.accent;
  const small = [font({ size: 13 }), foregroundStyle(colors.muted)];
  const ground = containerBackground(colors.surface, 'widget');

  return (
    <VStack alignment="leading" spacing={6} modifiers={[ground, tint(accent), lineLimit(1)]}>
      <HStack alignment="top" spacing={16}>
        <VStack alignment="leading" spacing={0}>
          <Text modifiers={[font({ size: 34, weight: 'bold' }), foregroundStyle(accent)]}>
            {String(props.count + props.presses.length)}
          </Text>
          <Text modifiers={small}>{props.countLabel}</Text>
        </VStack>
        <VStack alignment="leading" spacing={2}>
          {props.latest.map((log, index) => (
            <HStack key={index} spacing={6}>
              <Text modifiers={[font({ size: 14 })]}>{log.name}</Text>
              <Text modifiers={small} date={new Date(log.at)} dateStyle="relative" />
            </HStack>
          ))}
        </VStack>
        <Spacer />
      </HStack>
      {props.sleep && (
        <HStack spacing={4}>
          <Text modifiers={small}>{`${props.sleep.slept} · Awake`}</Text>
          <Text modifiers={small} date={new Date(props.sleep.wokeAt)} dateStyle="relative" />
        </HStack>
      )}
      <HStack
        spacing={8}
        modifiers={[buttonStyle('bordered'), font({ size: 14, weight: 'semibold' })]}
      >
        {props.buttons.map((button) =>
          props.buttonsLog ? (
            <Button
              key={button.itemId}
              label={button.name}
              target={button.itemId}
              // What the handler returns is merged into this entry's props.
              onPress={() => ({
                presses: props.presses.concat({ itemId: button.itemId, at: Date.now() }),
              })}
            />
          ) : (
            <Link key={button.itemId} label={button.name} destination="awhile://" />
          ),
        )}
      </HStack>
    </VStack>
  );
}

const widget = createWidget('Today', TodayWidget);

export const widgets: Widgets = {
  show: async (timeline) =>
    widget.updateTimeline(
      timeline.map((entry) => ({
        date: new Date(entry.from),
        props: { ...entry, presses: [], colors: WIDGET_COLORS },
      })),
    ),
  queuedPresses: async () => (await widget.getTimeline()).flatMap(({ props }) => props.presses),
  onWake: () => {},
};
