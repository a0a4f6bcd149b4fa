import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A page without a header, for before the app proper. */
export function BarePage({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow justify-center gap-6 p-4">{children}</ScrollView>
      <View className="px-4 pb-4">{footer}</View>
    </View>
  );
}
