import { useState } from "react";

/** Returns `[size, onLayout]`. `size` is null until the view has an area. */
const useLayoutSize = () => {
  const [size, setSize] = useState(null);
  const handleLayout = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  };
  return [size, handleLayout];
};

export default useLayoutSize;
