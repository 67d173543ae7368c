import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import APP_LOGO from "../../assets/images/splash-icon.png";
import { AppText, Icon, Row } from "../../components/index.js";

const BENEFITS = [
  { icon: "person-circle", label: "No account" },
  { icon: "cloud-offline", label: "Works offline" },
  { icon: "lock-closed", label: "Private" },
];

const WelcomeHeader = () => (
  <View style={styles.header}>
    <Image aria-hidden accessibilityLabel="" source={APP_LOGO} style={styles.logo} />
    <AppText role="heading" variant="title" isCentered>
      Welcome to Doneslip
    </AppText>
    <AppText color="textMuted" isCentered>
      Prove the job. Invoice it. Get paid.
    </AppText>
    <Row gap={14} style={styles.benefits}>
      {BENEFITS.map(({ icon, label }) => (
        <Row key={label} gap={4}>
          <Icon name={icon} size={15} color="primaryText" />
          <AppText variant="captionStrong">{label}</AppText>
        </Row>
      ))}
    </Row>
  </View>
);

export default WelcomeHeader;

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingVertical: 6,
  },
  logo: { width: 72, height: 72, marginBottom: 10 },
  benefits: { flexWrap: "wrap", justifyContent: "center", marginTop: 8 },
});
