import { useWindowDimensions } from 'react-native';

const WIDTH_FOR_THREE_COLUMNS = 340;

/** True on a narrow screen or at a large text size, where three columns of text do not fit. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < WIDTH_FOR_THREE_COLUMNS;
}
