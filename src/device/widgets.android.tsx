'use no memo';

// The library calls these components as plain functions, so the React Compiler must leave them
// alone.
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from 'react-native-android-widget';
import { type ThemeColors, WIDGET_COLORS } from '@/lib/settings/themeColors';
import type { WidgetEntry, Widgets } from '@/types/widget.types';

const LOG_ACTION = 'LOG';

interface PartProps {
  entry: WidgetEntry;
  colors: ThemeColors;
}

export const widgets: Widgets = {
  show: ([entry]) =>
    requestWidgetUpdate({
      widgetName: 'Today',
      renderWidget: () => ({
        light: <TodayWidget entry={entry} colors={WIDGET_COLORS.light} />,
        dark: <TodayWidget entry={entry} colors={WIDGET_COLORS.dark} />,
      }),
    }),
  queuedPresses: async () => [],
  onWake: (handle) =>
    registerWidgetTaskHandler(({ clickAction, clickActionData }) =>
      handle(
        clickAction === LOG_ACTION
          ? { itemId: String(clickActionData?.itemId), at: Date.now() }
          : null,
      ),
    ),
};

function TodayWidget({ entry, colors }: PartProps) {
  const small = { fontSize: 13, color: colors.muted };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`Awhile, ${entry.count} ${entry.countLabel}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 14,
        borderRadius: 24,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 16 }}>
        <FlexWidget>
          <TextWidget
            text={String(entry.count)}
            style={{ fontSize: 34, fontWeight: 'bold', color: colors.accent }}
          />
          <TextWidget text={entry.countLabel} style={small} />
        </FlexWidget>
        <LatestLogs entry={entry} colors={colors} />
      </FlexWidget>
      {entry.sleep && (
        <TextWidget text={`${entry.sleep.awakeSince} · ${entry.sleep.slept}`} style={small} />
      )}
      <Buttons entry={entry} colors={colors} />
    </FlexWidget>
  );
}

function LatestLogs({ entry, colors }: PartProps) {
  return (
    <FlexWidget style={{ flex: 1, flexGap: 2 }}>
      {entry.latest.map(({ name, when }, index) => (
        <TextWidget
          key={index}
          text={`${when}  ${name}`}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 14, color: colors.foreground }}
        />
      ))}
    </FlexWidget>
  );
}

function Buttons({ entry, colors }: PartProps) {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 8 }}>
      {entry.buttons.map(({ itemId, name }) => (
        <FlexWidget
          key={itemId}
          clickAction={entry.buttonsLog ? LOG_ACTION : 'OPEN_APP'}
          clickActionData={{ itemId }}
          accessibilityLabel={entry.buttonsLog ? `Log ${name}` : `Open Awhile for ${name}`}
          style={{
            flex: 1,
            height: 44,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: 8,
            borderRadius: 22,
            backgroundColor: colors.default,
          }}
        >
          <TextWidget
            text={name}
            maxLines={1}
            truncate="END"
            style={{ fontSize: 14, fontWeight: '600', color: colors.accent }}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
