import { screen } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { SubscriptionScreen } from "./SubscriptionScreen.js";

async function renderSubscription({
  billingResult = "success",
  ...billingMethods
} = {}) {
  jest.useRealTimers();
  const services = await createTestServices({ device: { billingResult } });
  Object.assign(services.billing, billingMethods);
  renderWithServices(<SubscriptionScreen />, services, {
    initialUrl: "/?reason=pdf_export",
  });
}

test("a purchase gives Pro", async () => {
  await renderSubscription();

  await pressButton("Subscribe for $49.99 a year");

  expect(screen.getByText("You have Pro")).toBeOnTheScreen();
});

test("a purchase removes the notice of the locked feature", async () => {
  await renderSubscription();
  const notice = screen.getByText("PDF export is part of Pro");

  await pressButton(/Subscribe/);

  expect(notice).not.toBeOnTheScreen();
});

test("a failed purchase is reported", async () => {
  await renderSubscription({ billingResult: "purchase_failed" });

  await pressButton(/Subscribe/);

  expect(screen.getByText("Pro was not added")).toBeOnTheScreen();
});

test("a cancelled purchase is not reported as a failure", async () => {
  await renderSubscription({ billingResult: "purchase_cancelled" });

  await pressButton(/Subscribe/);

  expect(screen.queryByText("Pro was not added")).not.toBeOnTheScreen();
});

test.each([
  [null, /has no Flankline subscription/],
  [{ expiresAt: 0 }, /That subscription has ended/],
])(
  "restoring the purchase %j says why it gave no Pro",
  async (purchase, expected) => {
    await renderSubscription({ restore: async () => purchase });

    await pressButton("Restore");

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test("a build with no billing says that purchases are unavailable", async () => {
  await renderSubscription({ billingResult: "billing_unavailable" });

  expect(
    await screen.findByText("Store purchases are unavailable"),
  ).toBeOnTheScreen();
});

test("an unreachable store offers a retry", async () => {
  await renderSubscription({
    getPlans: () => Promise.reject(new Error("timeout")),
  });

  expect(
    await screen.findByRole("button", { name: "Try again" }),
  ).toBeOnTheScreen();
});
