import { useAction } from "../../../components/index.js";
import clientExportApi from "../api/clientExportApi.js";

const useClientExportAction = () =>
  useAction(async (services) =>
    services.shareSheet.shareFile(await clientExportApi.createCsvFile(services), {
      mimeType: "text/csv",
      title: "Clients",
    }),
  );

export default useClientExportAction;
