import { ApiError } from "@flankline/api-client";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { pressButton, renderWithServices } from "../../../test/render.js";
import { createTestServices } from "../../../test/services.js";
import { getApiClient } from "../session/index.js";
import { SignInScreen } from "./SignInScreen.js";

const SMTP_ERROR = new ApiError({ code: "code_not_sent", status: 503 });

const enterCode = (text) =>
  act(async () =>
    fireEvent.changeText(screen.getByLabelText("Sign-in code"), text),
  );
const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTime(durationMs));

async function requestCode(requestError) {
  jest.useRealTimers();
  const services = await createTestServices();
  const apiClient = Object.assign(getApiClient(services), {
    requestCode: jest.fn(),
    verifyCode: jest
      .fn()
      .mockRejectedValue(new ApiError({ code: "invalid_code", status: 400 })),
  });
  if (requestError) apiClient.requestCode.mockRejectedValueOnce(requestError);

  renderWithServices(<SignInScreen />, services);
  fireEvent.changeText(screen.getByLabelText("Email"), " Ann@Example.org ");
  await pressButton("Send me a code");
  return apiClient;
}

test("an SMTP failure shows Could not send code", async () => {
  await requestCode(SMTP_ERROR);

  expect(screen.getByText("Could not send code")).toBeOnTheScreen();
});

test("a retry is disabled 29 s after a failure", async () => {
  await requestCode(SMTP_ERROR);

  advanceTime(29_000);

  expect(
    screen.getByRole("button", { name: "Try again in 0:01" }),
  ).toBeDisabled();
});

test("a retry 30 s after a failure leads to the code step", async () => {
  await requestCode(SMTP_ERROR);
  advanceTime(30_000);

  await pressButton("Send me a code");

  expect(screen.getByText("Enter your code")).toBeOnTheScreen();
});

test("a code that arrived although the response was lost can be entered", async () => {
  await requestCode(new ApiError({ code: "network_error" }));

  await pressButton("I already have a code");

  expect(screen.getByLabelText("Sign-in code")).toBeOnTheScreen();
});

test("a code pasted after a wrong one replaces it", async () => {
  const apiClient = await requestCode();
  await enterCode("1111 2222");

  await enterCode("11112222Your Flankline sign-in code is 48207513.");

  expect(apiClient.verifyCode).toHaveBeenLastCalledWith({
    email: "ann@example.org",
    code: "48207513",
  });
});
