import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { clampValue } from '../../domain/arithmetic';
import { GAP, SCREEN_MARGIN } from '../../styles/metrics';
import { useKeypad } from '../keypad/KeypadProvider';

/** Room for the label above a field and the error below it. */
const FIELD_CLEARANCE = 32;

/** Scrolling content inside the screen margin, which keeps the focused field in view. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const input = useKeypad(keypad => keypad.target?.inputRef.current ?? keypad.textInput);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    const { offset, height } = viewportRef.current;
    if (!input || !contentRef.current || height === 0) {
      return;
    }
    input.measureLayout(contentRef.current, (_left, top, _width, inputHeight) => {
      const minOffset = top + inputHeight + FIELD_CLEARANCE - height;
      const y = Math.max(clampValue(offset, minOffset, top - FIELD_CLEARANCE), 0);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, [input]);

  useEffect(revealFocusedField, [revealFocusedField]);

  function handleLayout(event: LayoutChangeEvent): void {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={32}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
