import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCloseSheet } from '@/components/overlays/sheetContext';

/** Stands in for a screen whose subject has been deleted, and closes it when it comes into view. */
export function Deleted() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) navigation.goBack();
  }, [isFocused, navigation]);

  return null;
}

/** The same for a sheet. */
export function DeletedSheet() {
  const close = useCloseSheet();
  useEffect(() => close(), [close]);
  return null;
}
