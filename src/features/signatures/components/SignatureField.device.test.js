import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { GestureDetector } from "react-native-gesture-handler";
import { Path } from "react-native-svg";
import { ThemeProvider } from "../../../assets/theme/index.js";
import SignatureField from "./SignatureField.js";

const TestForm = ({ onRender }) => {
  const form = useForm({ defaultValues: { strokes: [] } });
  onRender(form);
  return <SignatureField form={form} name="strokes" />;
};

const getGesture = () => screen.UNSAFE_getByType(GestureDetector).props.gesture;

const renderField = () => {
  const onRender = jest.fn();
  render(<TestForm onRender={onRender} />, { wrapper: ThemeProvider });
  fireEvent(screen.getByLabelText("Signature pad"), "layout", {
    nativeEvent: { layout: { width: 300, height: 200 } },
  });
  return onRender.mock.lastCall[0];
};

test("draws each point without rendering the field again", () => {
  renderField();
  // Each render of the field creates a new gesture.
  const gesture = getGesture();
  act(() => gesture.handlers.onBegin({ x: 10, y: 10 }));
  act(() => gesture.handlers.onUpdate({ x: 50, y: 20 }));

  expect(screen.UNSAFE_getByType(Path).props.d).toBe("M10 10L50 20");
  expect(getGesture()).toBe(gesture);
});

test("keeps two strokes that end before the next render", async () => {
  const form = renderField();
  const { onBegin, onFinalize } = getGesture().handlers;
  const points = [
    { x: 10, y: 10 },
    { x: 90, y: 40 },
  ];
  await act(async () => {
    for (const point of points) {
      onBegin(point);
      onFinalize();
    }
  });
  expect(form.getValues("strokes")).toEqual(points.map((point) => [point]));
});
