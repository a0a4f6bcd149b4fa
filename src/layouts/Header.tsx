import { useNavigation, useNavigationState } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';

export interface HeaderProps {
  title: string;
  headerAction?: ReactNode;
}

/** A tab has a large title and Menu. A screen above the tabs has Back. */
export function Header({ title, headerAction }: HeaderProps) {
  const navigation = useNavigation();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const { top } = useSafeAreaInsets();

  return (
    <View
      className="flex-row items-center gap-3 rounded-b-3xl bg-surface px-4 pb-3.5"
      style={{ paddingTop: top + 14 }}
    >
      {!isTab && <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />}
      <Text
        role="heading"
        variant={isTab ? 'title' : 'subtitle'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="flex-1 pl-1"
      >
        {title}
      </Text>
      {headerAction}
      {isTab && <IconButton icon={Menu} label="Menu" onPress={() => navigation.navigate('Menu')} />}
    </View>
  );
}
