import { useMemo, useState } from "react";
import { EmptyState, PagedList } from "../../../components/index.js";
import { buildGridRows } from "../lib/groupPhotos.js";
import PhotoGridRow from "./PhotoGridRow.js";

const PAGE_ROW_COUNT = 20;

const getRowType = ({ pair }) => (pair ? "pair" : "extras");

/** Every photo of a job, virtualized. `jobPhotos` is as from photoApi.listJobPhotos. */
const JobPhotoList = ({ jobId, jobPhotos }) => {
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const items = useMemo(() => {
    const { pairRows, extraRows } = buildGridRows(jobPhotos);
    return [...pairRows, ...extraRows].slice(0, rowLimit);
  }, [jobPhotos, rowLimit]);

  return (
    <PagedList
      query={{
        data: jobPhotos,
        items,
        loadNextPage: () => setRowLimit(items.length + PAGE_ROW_COUNT),
      }}
      getItemType={getRowType}
      renderItem={({ item: { id, ...row } }) => <PhotoGridRow jobId={jobId} {...row} />}
      emptyState={
        <EmptyState icon="camera-outline" title="No photos yet" message="Start with the Befores." />
      }
    />
  );
};

export default JobPhotoList;
