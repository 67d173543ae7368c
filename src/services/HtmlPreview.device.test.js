import { act, render, screen } from "@testing-library/react-native";
import { Linking, NativeModules } from "react-native";

const shouldStartLoad = jest.fn();
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: shouldStartLoad };
// Loaded after its native module is defined.
const HtmlPreview = require("./HtmlPreview.js").default;

const getNativeProps = () => screen.getByLabelText("PDF preview").props;

beforeEach(() => {
  render(<HtmlPreview html="<p>Invoice</p>" label="PDF preview" />);
});

test("shows the HTML with scripts disabled", () => {
  expect(getNativeProps()).toMatchObject({
    javaScriptEnabled: false,
    newSource: { html: "<p>Invoice</p>" },
  });
});

test.each([
  ["about:blank", true],
  ["https://pay.example/", false],
  ["tel:5550100142", false],
])("answers a request to load %s with %s, and opens no other app", (url, isAllowed) => {
  const nativeEvent = { url, lockIdentifier: 7 };
  act(() => getNativeProps().onShouldStartLoadWithRequest({ nativeEvent }));
  expect(shouldStartLoad).toHaveBeenLastCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
