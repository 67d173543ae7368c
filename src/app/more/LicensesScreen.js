import OPEN_SOURCE_PACKAGES from "../../assets/openSourcePackages.json";
import {
  ListRow,
  PagedList,
  RowGroup,
  Screen,
  useAction,
  useArrayPages,
} from "../../components/index.js";
import { joinDetails } from "../../helpers/text.js";

const LicensesScreen = () => {
  const openAction = useAction(({ linking }, url) => linking.openUrl(url));
  const renderPackage = ({ item: { id, license, copyright } }) => (
    <RowGroup>
      <ListRow
        title={id}
        subtitle={joinDetails(license, copyright)}
        accessibilityHint="Opens the license text"
        onPress={() =>
          openAction.run(`https://spdx.org/licenses/${/[\w.-]+/.exec(license)[0]}.html`)
        }
      />
    </RowGroup>
  );

  return (
    <Screen title="Open-source licenses">
      <PagedList query={useArrayPages(OPEN_SOURCE_PACKAGES)} renderItem={renderPackage} />
    </Screen>
  );
};

export default LicensesScreen;
