import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

type FormScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** Leaves room for the hint or the error under the input. */
const INPUT_MARGIN = 48;

/**
 * A scroll view that keeps its focused input in sight when the keyboard shrinks it. Android does
 * this by itself; iOS scrolls only at the moment of focus, before the keyboard has opened.
 * A list that holds inputs takes it as its `renderScrollComponent`.
 */
export function FormScrollView({
  ref,
  onScroll,
  onLayout,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const holdsFocusRef = useRef(false);
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  function revealFocusedInput(): void {
    const scrollView = scrollViewRef.current;
    if (Platform.OS !== 'ios' || !holdsFocusRef.current || !scrollView) return;
    scrollView.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_inputX, top, _inputWidth, height) => {
          const hiddenHeight = top + height + INPUT_MARGIN - (viewTop + viewHeight);
          // An input that is taller than the view keeps its first line visible.
          const distance = Math.min(hiddenHeight, top - viewTop);
          if (distance > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
        },
      );
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onFocus={(event) => {
        // An input in a sheet must not scroll the screen that renders the sheet.
        event.stopPropagation();
        holdsFocusRef.current = true;
      }}
      onBlur={() => (holdsFocusRef.current = false)}
      onLayout={(event) => {
        revealFocusedInput();
        onLayout?.(event);
      }}
      {...scrollViewProps}
    />
  );
}
