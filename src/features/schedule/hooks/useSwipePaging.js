import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 56;
// A quick flick counts as the distance that it would cover in this time.
const VELOCITY_PROJECTION_SECONDS = 0.1;
const ENTRY_OFFSET = 80;
const ANIMATION_CONFIG = { duration: 180 };

/** A horizontal swipe calls `onPage(1)` for the next page or `onPage(-1)` for the previous one. */
const useSwipePaging = (onPage) => {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isSuccess) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const direction =
        isSuccess && Math.abs(distance) >= PAGING_DISTANCE ? -Math.sign(distance) : 0;
      const startOffset = direction === 0 ? translationX : direction * ENTRY_OFFSET;
      offset.set(
        withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, ANIMATION_CONFIG)),
      );
      if (direction !== 0) onPage(direction);
    });

  return { gesture, animatedStyle, getIsSwiping: () => offset.get() !== 0 };
};

export default useSwipePaging;
