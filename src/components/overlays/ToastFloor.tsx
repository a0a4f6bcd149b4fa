import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useOverlayStore } from './overlayStore';

/** A view at the bottom of a screen, such as its main button, that no toast may cover. */
export function ToastFloor(props: ViewProps) {
  const id = useId();
  const store = useOverlayStore();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    store.setState(({ floors }) => ({ floors: { ...floors, [id]: height } }));
    return () => {
      const { [id]: removed, ...floors } = store.getState().floors;
      store.setState({ floors });
    };
  }, [store, id, isFocused, height]);

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
