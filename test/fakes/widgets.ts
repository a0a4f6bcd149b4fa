import type { WidgetEntry, WidgetPress, Widgets } from '@/types/widget.types';

export interface FakeWidgets extends Widgets {
  timeline: WidgetEntry[];
  queue: WidgetPress[];
  /** What Android does for a press. */
  wake?: (press: WidgetPress | null) => Promise<void>;
}

export function createFakeWidgets(): FakeWidgets {
  const widgets: FakeWidgets = {
    timeline: [],
    queue: [],
    show: async (timeline) => void Object.assign(widgets, { timeline, queue: [] }),
    queuedPresses: async () => widgets.queue,
    onWake: (handle) => void (widgets.wake = handle),
  };
  return widgets;
}
