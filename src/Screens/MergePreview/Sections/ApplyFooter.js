import { StyleSheet } from 'react-native';
import AppText from '../../../Controls/AppText';
import Button from '../../../Controls/Button';
import LiveRegion from '../../../Controls/LiveRegion';
import { formatCount } from '../../../Utils/Format';

const ApplyFooter = ({ label, unresolvedCount, onApply }) => (
  <>
    {unresolvedCount > 0 ? (
      <LiveRegion>
        <AppText variant="label" tone="warning" style={styles.status}>
          {formatCount(unresolvedCount, 'conflict needs', 'conflicts need')}{' '}
          your choice
        </AppText>
      </LiveRegion>
    ) : null}
    <Button
      label={label}
      icon="check"
      isDisabled={unresolvedCount > 0}
      onPress={onApply}
    />
  </>
);

const styles = StyleSheet.create({ status: { textAlign: 'center' } });

export default ApplyFooter;
