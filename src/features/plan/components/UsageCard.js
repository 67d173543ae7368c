import { StyleSheet, View } from "react-native";
import { AppText, Card, ProgressBar, Row } from "../../../components/index.js";
import { FREE_QUOTAS } from "../constants.js";
import { describeUsage } from "../lib/planText.js";

const QUOTA_LABELS = { jobs: "Jobs", pdfs: "PDFs" };

const UsageCard = ({ usage, isPro }) => (
  <Card gap={14}>
    {Object.entries(QUOTA_LABELS).map(([quota, label]) => (
      <View key={quota} style={styles.quota}>
        <Row>
          <AppText style={styles.label}>{label}</AppText>
          <AppText variant="bodyStrong" isTabular>
            {describeUsage(quota, usage[quota], isPro)}
          </AppText>
        </Row>
        {isPro ? null : <ProgressBar fraction={usage[quota] / FREE_QUOTAS[quota]} />}
      </View>
    ))}
    {isPro ? null : (
      <AppText variant="secondary" color="textMuted">
        Both reset on the 1st. Each job holds {FREE_QUOTAS.photos} photos. Backups and the tax
        export are always free.
      </AppText>
    )}
  </Card>
);

export default UsageCard;

const styles = StyleSheet.create({ quota: { gap: 6 }, label: { flex: 1 } });
