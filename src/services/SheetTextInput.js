import { BottomSheetTextInput, useBottomSheet } from "@gorhom/bottom-sheet";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/**
 * Applies `autoFocus` only once the sheet has opened. A sheet moves above the keyboard on a show
 * event, and Android emits none when the previous screen's keyboard has not closed in between.
 */
const SheetTextInput = ({ ref, autoFocus, ...props }) => {
  const inputRef = useRef(null);
  const { animatedIndex } = useBottomSheet();
  const [hasSheetOpened, setHasSheetOpened] = useState(false);

  useImperativeHandle(ref, () => inputRef.current, []);
  useAnimatedReaction(
    () => animatedIndex.get() === 0,
    (isOpen, wasOpen) => {
      if (isOpen && !wasOpen) scheduleOnRN(setHasSheetOpened, true);
    },
  );
  useEffect(() => {
    if (autoFocus && hasSheetOpened) inputRef.current.focus();
  }, [autoFocus, hasSheetOpened]);

  return <BottomSheetTextInput ref={inputRef} {...props} />;
};

export default SheetTextInput;
