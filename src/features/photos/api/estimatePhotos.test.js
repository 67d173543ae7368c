import { createTestEstimate, signTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { createPhotoFile } from "../../../../dev/testing/imageFixtures.js";
import { createTestJob, deleteTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices, listMediaFiles } from "../../../../dev/testing/testServices.js";
import photoApi from "./photoApi.js";
import { copyEstimatePhotos } from "./photoRows.js";

let services;
let estimateId;
let photoId;

const addPhoto = async () => {
  const uri = await createPhotoFile(services, { width: 80, height: 60 });
  return photoApi.addPhoto(services, { estimateId, role: "extra", caption: "Oil stain", uri });
};

beforeEach(async () => {
  services = await createTestServices();
  estimateId = await createTestEstimate(services);
  photoId = (await addPhoto()).id;
});

test("a job gets each photo once, as a Before, and its deletion keeps the estimate's", async () => {
  const jobId = await createTestJob(services);
  await services.database.runTransaction(async (transaction) => {
    await copyEstimatePhotos(services, transaction, estimateId, { jobId });
    await copyEstimatePhotos(services, transaction, estimateId, { jobId });
  });
  expect(await photoApi.listPhotos(services, { jobId })).toMatchObject([
    { role: "before", caption: "Oil stain" },
  ]);

  await deleteTestJob(services, jobId);
  const [photo] = await photoApi.listPhotos(services, { estimateId });
  expect(await listMediaFiles(services)).toEqual([photo.originalFile, photo.thumbnailFile].sort());
});

test("a signed estimate rejects every change to its photos", async () => {
  await signTestEstimate(services, estimateId);
  const error = { code: "READ_ONLY" };
  await expect(addPhoto()).rejects.toMatchObject(error);
  await expect(photoApi.updateCaption(services, photoId, {})).rejects.toMatchObject(error);
  await expect(photoApi.deletePhoto(services, photoId)).rejects.toMatchObject(error);
});
