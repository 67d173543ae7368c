import { createTestServices } from "../../../../dev/testing/testServices.js";
import { runWithPendingTarget, takePendingCapture } from "./pendingCapture.js";

let services;

describe("a picker whose process is killed", () => {
  const assets = [{ uri: "file:///cache/ImagePicker/a.jpg", exif: null }];
  const target = { jobId: "job", role: "after", pairIds: ["pair"] };

  beforeEach(async () => {
    services = await createTestServices();
    services.imagePicker = { takePendingAssets: jest.fn().mockResolvedValue(assets) };
  });

  const openUnsettledPicker = () =>
    new Promise((resolve) => {
      runWithPendingTarget(
        services,
        { target, source: "camera" },
        () => new Promise(() => resolve()),
      );
    });

  test("is recovered with its target, once", async () => {
    await openUnsettledPicker();
    expect(await takePendingCapture(services)).toEqual({ target, assets });
    expect(services.imagePicker.takePendingAssets).toHaveBeenCalledWith(expect.any(Number));
    expect(await takePendingCapture(services)).toBeNull();
  });

  test("recovers only the target when the user had cancelled it", async () => {
    await openUnsettledPicker();
    services.imagePicker.takePendingAssets.mockResolvedValue([]);
    expect(await takePendingCapture(services)).toEqual({ target, assets: [] });
  });

  test("is never attached to the job of an earlier picker that failed", async () => {
    await expect(
      runWithPendingTarget(services, { target, source: "camera" }, () =>
        Promise.reject(new Error("No camera")),
      ),
    ).rejects.toThrow("No camera");
    expect(await takePendingCapture(services)).toBeNull();
  });
});
