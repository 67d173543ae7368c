import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import Viewfinder from "./Viewfinder.js";

const mockNativeView = {
  props: null,
  takePicture: jest.fn(async () => ({ uri: "file:///a.jpg" })),
};

jest.mock("expo-camera/build/ExpoCamera", () => ({
  __esModule: true,
  default: ({ ref, ...props }) => {
    ref.current = Object.assign(mockNativeView, { props });
    return null;
  },
}));

test("frames 4:3 in the phone's physical orientation, with flash and zoom", () => {
  render(<Viewfinder label="Viewfinder" isFlashOn zoomLevel={2} />);
  expect(mockNativeView.props).toMatchObject({
    flashMode: "on",
    barcodeScannerEnabled: false,
    ...Platform.select({
      android: { ratio: "4:3", zoom: 0.25 },
      ios: { responsiveOrientationWhenOrientationLocked: true, zoom: 0.15 },
    }),
  });
});

test("resolves only once the picture's file is written", async () => {
  const ref = createRef();
  render(<Viewfinder ref={ref} label="Viewfinder" zoomLevel={0} />);
  expect(await ref.current.takePicture()).toBe("file:///a.jpg");
  expect(mockNativeView.takePicture.mock.calls[0][0]).toEqual({
    quality: 0.92,
    skipProcessing: true,
  });
});
