import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnResume } from '@/screens/shared/hooks/useOnResume';
import { useApp } from '@/stores/useApp';
import type { AppRuntime } from '@/types/app.types';

/**
 * Reads when Today is opened: at launch, on resume and from another tab. What decides the size of a
 * card is read this way, so that no tile moves under a finger.
 */
export function useReadOnOpening<T>(read: (app: AppRuntime) => T): T {
  const app = useApp();
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const [value, setValue] = useState(() => read(app));

  const refresh = () => setValue(read(app));
  useOnResume(refresh);
  const onTabPress = useEffectEvent(refresh);
  useEffect(() => navigation.addListener('tabPress', () => onTabPress()), [navigation]);

  return value;
}
