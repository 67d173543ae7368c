import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import appConfig from "../../../app.json";
import { AppText, ListRow, RowGroup, Screen, ScreenScrollView } from "../../components/index.js";
import { LEGAL_DOCUMENTS, showLegalDocument } from "../../features/about/index.js";
import ROUTES from "../../routes/routeNames.js";

const AboutScreen = ({ navigation }) => (
  <Screen title="About">
    <ScreenScrollView>
      <View style={styles.header}>
        <Image
          accessibilityLabel="Doneslip's icon"
          source={require("../../assets/images/icon.png")}
          style={styles.icon}
        />
        <AppText variant="subtitle">Doneslip</AppText>
        <AppText color="textMuted" selectable>
          Version {appConfig.expo.version}
        </AppText>
      </View>
      <RowGroup>
        {Object.entries(LEGAL_DOCUMENTS).map(([name, { title, icon }]) => (
          <ListRow key={name} icon={icon} title={title} onPress={() => showLegalDocument(name)} />
        ))}
        <ListRow
          icon="code-slash"
          title="Open-source licenses"
          onPress={() => navigation.navigate(ROUTES.LICENSES)}
        />
      </RowGroup>
    </ScreenScrollView>
  </Screen>
);

export default AboutScreen;

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: 4, paddingVertical: 20 },
  icon: { width: 80, height: 80, borderRadius: 18, marginBottom: 8 },
});
