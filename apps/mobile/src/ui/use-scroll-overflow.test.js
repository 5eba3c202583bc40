import { act, renderHook } from "@testing-library/react-native";
import { useScrollOverflow } from "./use-scroll-overflow.js";

test.each([
  [300.33, false],
  [340, true],
])("content of %d pt overflows a 300 pt viewport: %s", (heightPt, expected) => {
  const { result } = renderHook(useScrollOverflow);
  const { onLayout, onContentSizeChange } = result.current.scrollProps;

  act(() => {
    onLayout({ nativeEvent: { layout: { height: 300 } } });
    onContentSizeChange(360, heightPt);
  });

  expect(result.current.isOverflowing).toBe(expected);
});
