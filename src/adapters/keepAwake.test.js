import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createKeepAwake } from "./keepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test("releases the tag that it activated", async () => {
  const keepAwake = createKeepAwake();

  await keepAwake.activate();
  await keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("session");
  expect(deactivateKeepAwake).toHaveBeenCalledWith("session");
});

test("does not reject when the activity is gone", async () => {
  deactivateKeepAwake.mockRejectedValueOnce(
    new Error("The current activity is no longer available"),
  );

  await expect(createKeepAwake().deactivate()).resolves.toBeUndefined();
});
