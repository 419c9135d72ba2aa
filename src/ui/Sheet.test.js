import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetLayer';

// The library's mock has no portal, so it hides when a sheet is added and removed.
// Its scroll view needs a native view, and stays mocked.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/src'),
  BottomSheetScrollView: require('@gorhom/bottom-sheet/mock').BottomSheetScrollView,
}));

const WITH_HIDDEN = { includeHiddenElements: true };

function Host({ titles, onClose = () => {}, onSave }) {
  return (
    <GestureHandlerRootView>
      <SheetProvider>
        <Text>Screen</Text>
        {titles.map((title) => (
          <Sheet key={title} title={title} onClose={onClose}>
            <Pressable aria-label={`Save ${title}`} onPress={onSave} />
          </Sheet>
        ))}
      </SheetProvider>
    </GestureHandlerRootView>
  );
}

async function renderSheets(props) {
  render(<Host {...props} />);
  await screen.findByText(props.titles.at(-1));
}

/** Stands in for the end of the opening animation, which needs a native layout. */
function finishOpening() {
  const [sheet] = screen.UNSAFE_getAllByProps({ $modal: true });
  act(() => sheet.props.onChange(0));
}

test('a sheet that unmounts before its first layout leaves nothing behind', async () => {
  await renderSheets({ titles: ['Rename'] });

  screen.rerender(<Host titles={[]} />);

  expect(screen.queryByText('Rename', WITH_HIDDEN)).toBeNull();
});

test('a closing sheet takes no presses', async () => {
  const onSave = jest.fn();
  await renderSheets({ titles: ['Rename'], onSave });
  finishOpening();

  screen.rerender(<Host titles={[]} />);
  fireEvent.press(screen.getByLabelText('Save Rename', WITH_HIDDEN));

  expect(onSave).not.toHaveBeenCalled();
});

test('an open sheet hides the screen from screen readers', async () => {
  await renderSheets({ titles: ['Rename'] });

  expect(screen.queryByText('Screen')).toBeNull();
});

test('a sheet hides the sheet below it from screen readers', async () => {
  await renderSheets({ titles: ['Rename', 'Discard?'] });

  expect(screen.queryByText('Rename')).toBeNull();
});

test('a closing sheet returns the screen to screen readers', async () => {
  await renderSheets({ titles: ['Rename'] });
  finishOpening();

  screen.rerender(<Host titles={[]} />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes the sheet", async () => {
  const onClose = jest.fn();
  await renderSheets({ titles: ['Rename'], onClose });

  fireEvent(screen.getByText('Rename'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});
