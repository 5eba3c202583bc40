import { createTestServices } from "../../../test/services.js";
import { getQueryClient, openStorage } from "../../runtime/index.js";
import { getSession, resumeAccountDeletion, startSession } from "./index.js";

async function launchSignedIn() {
  const services = await createTestServices();
  const session = getSession(services);
  await startSession(services);
  await session.signIn({ token: "token", user: { id: "user-1" } });
  session.apiClient.deleteMe = async () => {};
  return { services, session };
}

async function restartApp(services) {
  const newServices = { ...services };
  await openStorage(newServices);
  await startSession(newServices);
  return newServices;
}

test("a keychain that is unreadable at one launch does not end the session", async () => {
  const { services } = await launchSignedIn();
  jest
    .spyOn(services.secureStore, "getItem")
    .mockRejectedValueOnce(new Error("keychain is locked"));
  await restartApp(services);

  const newServices = await restartApp(services);

  expect(getSession(newServices).store.getState().status).toBe("signedIn");
});

test("deleting an account removes its cached server data", async () => {
  const { services, session } = await launchSignedIn();
  const queryClient = getQueryClient(services);
  queryClient.setQueryData(["user-1", "teams"], { teams: [] });

  await session.deleteAccount();

  expect(queryClient.getQueryData(["user-1", "teams"])).toBeUndefined();
});

test("an interrupted account deletion is finished at the next launch", async () => {
  const { services, session } = await launchSignedIn();
  session.subscribeToAccountDeletion(() =>
    Promise.reject(new Error("disk is full")),
  );
  await session.deleteAccount();
  const newServices = await restartApp(services);
  const deleteData = jest.fn();
  getSession(newServices).subscribeToAccountDeletion(deleteData);

  await resumeAccountDeletion(newServices);

  expect(deleteData.mock.calls).toEqual([
    ["user-1", { keepsUnsentWork: false }],
  ]);
});
