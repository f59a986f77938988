import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { ScreenStack } from '../../navigation/ScreenStack';
import { PlatformContext } from '../../platform/adapters';
import { Input } from '../forms/Input';
import { Sheet } from './Sheet';

const focus = jest.spyOn(TextInput.prototype, 'focus');
const measureLayout = jest.spyOn(TextInput.prototype, 'measureLayout');
const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

async function renderSheet(content = <Input label="Note" autoFocus />) {
  function NoteScreen() {
    return (
      <>
        <Text>Work order</Text>
        <Sheet title="Add a note" onClose={jest.fn()}>
          {content}
        </Sheet>
      </>
    );
  }

  const backListeners = new Set();
  const platform = {
    SheetTextInput: BottomSheetTextInput,
    subscribeToBackButton: (listener) => {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
  };
  const navigationRef = createNavigationContainerRef();
  const routes = { Note: { component: NoteScreen }, Other: { component: OtherScreen } };
  render(
    <PlatformContext value={platform}>
      <NavigationContainer ref={navigationRef}>
        <ScreenStack routes={routes} />
      </NavigationContainer>
    </PlatformContext>,
  );
  await screen.findByText('Add a note', { includeHiddenElements: true });
  return { navigationRef, backListeners };
}

function BrokenContent() {
  throw new Error('rendering failed');
}

function OtherScreen() {
  return null;
}

function isHiddenFromTalkBack(text) {
  let element = screen.getByText(text, { includeHiddenElements: true });
  while (element && element.props.importantForAccessibility !== 'no-hide-descendants')
    element = element.parent;
  return element !== null;
}

afterEach(() => jest.clearAllMocks());

it('shows a crash of its content in place of the content', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderSheet(<BrokenContent />);

  expect(screen.getByRole('button', { name: 'Tekrar dene' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('TalkBack', () => {
  it('cannot reach the screen behind a sheet', async () => {
    await renderSheet();

    expect(['Work order', 'Add a note'].map(isHiddenFromTalkBack)).toEqual([true, false]);
  });

  it('reaches only the topmost of two sheets', async () => {
    await renderSheet(<Sheet title="Pick a date" onClose={jest.fn()} />);

    expect(['Add a note', 'Pick a date'].map(isHiddenFromTalkBack)).toEqual([true, false]);
  });
});

describe('the keyboard', () => {
  it('opens for an input with autoFocus', async () => {
    await renderSheet();

    expect(focus).toHaveBeenCalledTimes(1);
  });

  it('opens only after an earlier keyboard has closed', async () => {
    let finishDismissal;
    KeyboardController.isVisible.mockReturnValueOnce(true);
    KeyboardController.dismiss.mockReturnValueOnce(
      new Promise((resolve) => (finishDismissal = resolve)),
    );
    await renderSheet();
    expect(focus).not.toHaveBeenCalled();

    await act(async () => finishDismissal());

    expect(focus).toHaveBeenCalledTimes(1);
  });

  it('leaves the focused input in view when it shortens the sheet', async () => {
    await renderSheet();
    measureLayout.mockImplementationOnce((_content, onMeasure) => onMeasure(0, 500, 300, 46));
    fireEvent(screen.getByLabelText('Note'), 'focus', { nativeEvent: { target: 1 } });

    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height: 300 } },
    });

    expect(scrollTo).toHaveBeenCalledWith({ y: 294, animated: false });
  });
});

describe('a sheet whose screen is covered by another', () => {
  it('disappears and releases the back button', async () => {
    const { navigationRef, backListeners } = await renderSheet();

    await act(async () => navigationRef.navigate('Other'));

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(backListeners.size).toBe(0);
  });

  it('returns with its screen', async () => {
    const { navigationRef } = await renderSheet();
    await act(async () => navigationRef.navigate('Other'));

    await act(async () => navigationRef.goBack());

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });
});
