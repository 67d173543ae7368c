import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import searchApi from "../api/searchApi.js";

const useSearchCorpus = () => useDatabaseQuery(["searchCorpus"], searchApi.getCorpus);

export default useSearchCorpus;
