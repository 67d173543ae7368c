import { useMemo } from "react";
import { EmptyState, PagedList, useArrayPages } from "../../../components/index.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { buildGridRows } from "../lib/groupPhotos.js";
import PhotoGridRow from "./PhotoGridRow.js";

const PAGE_ROW_COUNT = 20;

const getRowType = ({ pair }) => (pair ? "pair" : "extras");

/** Every photo of a job, virtualized. `jobPhotos` is as from photoApi.listJobPhotos. */
const JobPhotoList = ({ jobId, jobPhotos }) => {
  const { openPair, openPhoto } = useRecordNavigation();
  const rows = useMemo(() => buildGridRows(jobPhotos), [jobPhotos]);

  return (
    <PagedList
      query={useArrayPages(rows, PAGE_ROW_COUNT)}
      getItemType={getRowType}
      renderItem={({ item: { id, ...row } }) => (
        <PhotoGridRow jobId={jobId} {...row} onPressPair={openPair} onPressPhoto={openPhoto} />
      )}
      emptyState={
        <EmptyState icon="camera-outline" title="No photos yet" message="Start with the Befores." />
      }
    />
  );
};

export default JobPhotoList;
