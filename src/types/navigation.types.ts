import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Today: undefined;
  Timeline: undefined;
  History: undefined;
};

export type StackParams = {
  PickLook: undefined;
  AllowReminders: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  QuickLog: undefined;
  LogEditor: { logId: string } | { itemId: string; at: number };
  Photo: { uri: string };
  Menu: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is told our routes
    interface RootParamList extends StackParams {}
  }
}
