import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useLayoutSize } from "../../../components/index.js";
import usePagerGesture from "../hooks/usePagerGesture.js";
import MediaImage from "./MediaImage.js";

const PAGE_GAP = 16;

const getImageKey = ({ fileName, uri }) => uri ?? fileName;

const ImagePage = ({ image, pageIndex, isCurrent, pageWidth, position, zoom }) => {
  const { size, ...imageProps } = image;
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : { scale: 1, x: 0, y: 0 };
    const pageOffset = (pageIndex - position.get()) * (pageWidth + PAGE_GAP);
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      <MediaImage contentFit="contain" isFullResolution style={styles.fill} {...imageProps} />
    </Animated.View>
  );
};

const ImagePages = ({ images, index = 0, viewport, onIndexChange }) => {
  const { gesture, position, zoom } = usePagerGesture({
    imageKey: getImageKey(images[index]),
    imageSize: images[index].size ?? viewport,
    index,
    pageCount: images.length,
    viewport,
    onIndexChange,
  });
  const pageIndexes = [index - 1, index, index + 1].filter((pageIndex) => images[pageIndex]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        {pageIndexes.map((pageIndex) => (
          <ImagePage
            key={pageIndex}
            image={images[pageIndex]}
            isCurrent={pageIndex === index}
            pageWidth={viewport.width}
            {...{ pageIndex, position, zoom }}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

/**
 * Fills its parent with `images[index]`, with swipe, pinch and double-tap zoom, and mounts only the
 * images beside it. An image is MediaImage props and an optional pixel `size`. A single image
 * needs neither `index` nor `onIndexChange`.
 */
const ImagePager = (props) => {
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.fill}>
      {viewport ? <ImagePages viewport={viewport} {...props} /> : null}
    </View>
  );
};

export default ImagePager;

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });
