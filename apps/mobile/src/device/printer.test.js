import { Platform } from "react-native";
import { printer } from "./printer.js";

jest.mock("expo-print", () => ({
  printToFileAsync: async () => ({ uri: "file:///report.pdf" }),
}));

test("only Android refuses HTML that it would print as a blank page", async () => {
  const result = await printer
    .printToFile("a".repeat(15_500_001), { widthPt: 595, heightPt: 842 })
    .catch((error) => error.message);

  expect(result).toBe(
    Platform.select({
      ios: "file:///report.pdf",
      android: "html must be at most 15500000 bytes, got 15500001",
    }),
  );
});
