import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ItemKind } from './item.types';
import type { LogFilter, LogTarget } from './log.types';

export type TabParams = {
  Today: undefined;
  Timeline: undefined;
  History: undefined;
  Map: undefined;
};

export type StackParams = {
  Recovery: undefined;
  PickLook: undefined;
  AllowReminders: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  QuickLog: undefined;
  LogEditor: LogTarget;
  Photo: { uri: string };
  Logs: { title: string; filter: LogFilter };
  MyItems: undefined;
  NewItem: { kind: ItemKind; name: string };
  ItemDetail: { itemId: string };
  Group: { groupId: string };
  Books: undefined;
  NewBook: { name: string };
  BookDetail: { itemId: string };
  Stats: { itemId: string } | undefined;
  Routine: { routineId: string };
  RoutineBuilder: { kind: 'saved'; routineId: string } | { kind: 'new'; name: string };
  Reminders: undefined;
  Places: undefined;
  Journeys: undefined;
  Journey: { journeyId: string };
  JourneyEntry: { journeyId: string; entryId?: string | null };
  Settings: undefined;
  Privacy: undefined;
  Import: undefined;
  Menu: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is told our routes
    interface RootParamList extends StackParams {}
  }
}
