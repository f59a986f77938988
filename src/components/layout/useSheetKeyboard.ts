import { createContext, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SIZES } from '../../theme';

/** Room under the focused input for its error message. */
const INPUT_CLEARANCE = SIZES.input;

interface SheetFocus {
  /** False until the keyboard that was open before the sheet has closed. */
  canAutoFocus: boolean;
  /** Receives the input that gained focus, and null when it loses it. */
  setFocusedInput: (input: TextInput | null) => void;
}

/** Null outside a sheet. */
export const SheetFocusContext = createContext<SheetFocus | null>(null);

interface SheetKeyboard {
  focus: SheetFocus;
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** The scroll view's `onLayout`. The keyboard shortens a tall sheet, which can hide the input. */
  scrollToFocusedInput: (event: LayoutChangeEvent) => void;
}

/**
 * Keeps a sheet's focused input above the keyboard. The sheet moves only when it sees the keyboard
 * open, so a keyboard that is already open is closed first.
 */
export function useSheetKeyboard(footerHeight: number): SheetKeyboard {
  const [canAutoFocus, setCanAutoFocus] = useState(() => !KeyboardController.isVisible());
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!canAutoFocus) void KeyboardController.dismiss().then(() => setCanAutoFocus(true));
  }, [canAutoFocus]);

  const focus = useMemo(
    (): SheetFocus => ({
      canAutoFocus,
      setFocusedInput: (input) => {
        focusedInputRef.current = input;
      },
    }),
    [canAutoFocus],
  );

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = y + height + INPUT_CLEARANCE + footerHeight - layout.height;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return { focus, scrollViewRef, contentRef, scrollToFocusedInput };
}
