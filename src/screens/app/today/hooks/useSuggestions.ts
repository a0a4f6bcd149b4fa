import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnResume } from '@/screens/shared/hooks/useOnResume';
import { getSuggestions } from '@/services/today/suggestion.service';
import { useApp } from '@/stores/useApp';

/**
 * The suggested items' ids. They change when Today comes into view and on the hour, never by a tap.
 */
export function useSuggestions(): string[] {
  const app = useApp();
  const navigation = useNavigation();
  const read = () => getSuggestions(app).map(({ item }) => item.id);
  const [ids, setIds] = useState(read);

  const refresh = () => navigation.isFocused() && setIds(read());
  useOnResume(refresh);

  const onStale = useEffectEvent(refresh);
  useEffect(() => navigation.addListener('focus', () => onStale()), [navigation]);
  useEffect(
    () =>
      app.clock.subscribe((now, before) => {
        if (new Date(now).getHours() !== new Date(before).getHours()) onStale();
      }),
    [app],
  );

  return ids;
}
