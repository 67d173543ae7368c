import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import messageApi from "../api/messageApi.js";

const useMessageTemplates = () => useDatabaseQuery(["messageTemplates"], messageApi.getTemplates);

export default useMessageTemplates;
