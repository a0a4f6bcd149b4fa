import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { SheetScroll } from '@/components/overlays/SheetScroll';

test('a sheet that the keyboard makes shorter scrolls its focused field into view', () => {
  const field = { measureLayout: (_content, report) => report(0, 700, 358, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(
    <BottomSheet>
      <SheetScroll />
    </BottomSheet>,
  );

  fireEvent(screen.UNSAFE_getByType(BottomSheetScrollView), 'layout', {
    nativeEvent: { layout: { height: 348 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 600 });
});
