import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** Keeps the field's label in view above it, also with large text. */
const TOP_MARGIN = 96;

interface SheetScrollRefs {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
}

/** A sheet too tall to fit above the keyboard shrinks, and iOS then leaves its field out of view. */
export function useScrollToFocusedField(): SheetScrollRefs {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef };
}
