/** What a widget shows from a given time. iOS stores it as a property list, which has no null. */
export interface WidgetEntry {
  from: number;
  /** Such as "logs on Mon". It names the day, because Android may redraw half an hour late. */
  countLabel: string;
  count: number;
  latest: { name: string; at: number; when: string }[];
  sleep?: { wokeAt: number; awakeSince: string; slept: string };
  buttons: { itemId: string; name: string }[];
  /** False when a button only opens the app. */
  buttonsLog: boolean;
}

export interface WidgetPress {
  itemId: string;
  at: number;
}

export interface Widgets {
  /** The first entry is for now, and each later one takes over at its time. Empties the queue. */
  show(timeline: [WidgetEntry, ...WidgetEntry[]]): Promise<void>;
  /** On iOS a press cannot reach the app, so it waits in the widget. */
  queuedPresses(): Promise<WidgetPress[]>;
  /**
   * On Android the system calls this for a press, and with null when it wants the widget redrawn.
   */
  onWake(handle: (press: WidgetPress | null) => Promise<void>): void;
}
