import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import Divider from '../../../Controls/Divider';
import ErrorBanner from '../../../Controls/ErrorBanner';
import SectionTitle from '../../../Controls/SectionTitle';
import useControllers from '../../../Hooks/useControllers';
import useStoredData from '../../../Hooks/useStoredData';
import { SPACING } from '../../../Themes/Metrics';
import { formatBytes } from '../../../Utils/Format';

/** `byteCount` is undefined while it is being measured. */
const UsageRow = ({ label, byteCount, variant }) => (
  <View accessible style={styles.row}>
    <AppText variant={variant} style={styles.label}>
      {label}
    </AppText>
    <AppText variant={variant}>
      {byteCount === undefined ? '…' : formatBytes(byteCount)}
    </AppText>
  </View>
);

const StorageSection = () => {
  const { usage } = useControllers();
  const { data, error, reload } = useStoredData(usage.loadStorageUsage);

  return (
    <>
      <SectionTitle title="Storage used" />
      {error ? (
        <ErrorBanner error={error} onRetry={reload} />
      ) : (
        <Card>
          <UsageRow label="Rows and history" byteCount={data?.databaseBytes} />
          <UsageRow label="Photos" byteCount={data?.photoBytes} />
          <UsageRow label="Photos kept for undo" byteCount={data?.trashBytes} />
          <UsageRow label="Exported files" byteCount={data?.exportBytes} />
          <Divider />
          <UsageRow
            label="Total"
            byteCount={data?.totalBytes}
            variant="title"
          />
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});

export default StorageSection;
