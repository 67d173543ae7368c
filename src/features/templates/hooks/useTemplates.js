import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import templateApi from "../api/templateApi.js";

const useTemplates = () => useDatabaseQuery(["templates"], templateApi.listTemplates);

export default useTemplates;
