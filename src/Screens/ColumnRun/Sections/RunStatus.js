import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Icon from '../../../Controls/Icon';
import ProgressBar from '../../../Controls/ProgressBar';
import StatusTag from '../../../Controls/StatusTag';
import Touchable from '../../../Controls/Touchable';
import { getPercentage } from '../../../Core/Completion';
import useStyles from '../../../Hooks/useStyles';
import { formatCount, formatInteger } from '../../../Utils/Format';
import { formatPosition } from '../RunTexts';
import useRunState from '../useRunState';

const MAX_FONT_SCALE = 1.2;

const RunProgress = ({ session }) => {
  const styles = useStyles(createStyles);
  const rowIndex = useRunState(session, state => state.rowIndex);
  const rowCount = useRunState(session, state => state.rowCount);
  const blankCount = useRunState(session, state => state.blankCount);
  const percentage = getPercentage({
    filledCount: rowCount - blankCount,
    countedCount: rowCount,
  });

  return (
    <View style={styles.progress}>
      <AppText
        testID="run-position"
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatPosition({ rowIndex, rowCount })}
      </AppText>
      <ProgressBar
        label="Rows with a value"
        percentage={percentage}
        tone={blankCount === 0 ? 'success' : 'primary'}
      />
    </View>
  );
};

const RunStatus = ({ session }) => {
  const styles = useStyles(createStyles);
  const outOfRangeCount = useRunState(session, state => state.outOfRangeCount);
  const skipsFilled = useRunState(session, state => state.skipsFilled);

  return (
    <View style={styles.bar}>
      <RunProgress session={session} />
      {outOfRangeCount > 0 ? (
        <Touchable
          aria-label={`Check ${formatCount(outOfRangeCount, 'entry', 'entries')} out of range`}
          style={styles.control}
          onPress={session.moveToOutOfRangeRow}
        >
          <StatusTag
            icon="alert"
            tone="warning"
            label={formatInteger(outOfRangeCount)}
          />
        </Touchable>
      ) : null}
      <Touchable
        role="checkbox"
        aria-label="Skip filled rows"
        aria-checked={skipsFilled}
        style={styles.control}
        onPress={session.toggleSkipFilled}
      >
        <Icon
          name={skipsFilled ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          tone={skipsFilled ? 'primary' : 'neutral'}
        />
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {'Skip filled\nrows'}
        </AppText>
      </Touchable>
    </View>
  );
};

const createStyles = ({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  progress: { flex: 1, gap: spacing.xs },
  control: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});

export default memo(RunStatus);
