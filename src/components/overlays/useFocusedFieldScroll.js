import { useCallback, useRef } from "react";

// Space for the field's error text.
const FIELD_CLEARANCE = 28;

/**
 * Keeps the focused field in view while the keyboard shortens a scroll view, which iOS does not do.
 * `contentRef` is for the scroll view's only child. `setFocusedField` takes a view or null.
 */
const useFocusedFieldScroll = () => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const fieldRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  const setFocusedField = useCallback((field) => {
    fieldRef.current = field;
  }, []);

  const handleScroll = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };

  const handleLayout = ({ nativeEvent: { layout } }) => {
    const hasShrunk = layout.height < viewportHeightRef.current;
    viewportHeightRef.current = layout.height;
    if (!hasShrunk) return;
    fieldRef.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_CLEARANCE - layout.height);
      if (minOffset > scrollOffsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  };

  const scrollViewProps = { ref: scrollViewRef, onScroll: handleScroll, onLayout: handleLayout };
  return { scrollViewProps, contentRef, setFocusedField };
};

export default useFocusedFieldScroll;
