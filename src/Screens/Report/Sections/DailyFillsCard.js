import moment from 'moment';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import ErrorBanner from '../../../Controls/ErrorBanner';
import IconButton from '../../../Controls/IconButton';
import LoadingState from '../../../Controls/LoadingState';
import { sumBy } from '../../../Core/Sums';
import useControllers from '../../../Hooks/useControllers';
import useStoredData from '../../../Hooks/useStoredData';
import { formatCount, formatDate } from '../../../Utils/Format';
import DailyFillsChart from './DailyFillsChart';

const DAYS_PER_WEEK = 7;

const formatPeriod = days =>
  `${moment(days[0].startsAt).format('D MMM')} to ${formatDate(days[days.length - 1].startsAt)}`;

const DailyFillsCard = ({ reportId }) => {
  const { progress } = useControllers();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const { data, error, reload } = useStoredData(
    useCallback(
      () =>
        progress.loadDailyFills(reportId, {
          lastDay: moment().subtract(weeksAgo, 'weeks').toDate(),
          dayCount: DAYS_PER_WEEK,
        }),
      [progress, reportId, weeksAgo],
    ),
    { keepsPreviousData: true },
  );

  return (
    <Card>
      <AppText variant="title">Fields filled per day</AppText>
      {error ? <ErrorBanner error={error} onRetry={reload} /> : null}
      {!data && !error ? <LoadingState /> : null}
      {data ? (
        <>
          <DailyFillsChart days={data.days} />
          <View style={styles.pager}>
            <IconButton
              icon="chevron-left"
              label="Earlier week"
              variant="tonal"
              isDisabled={!data.hasEarlierChanges}
              onPress={() => setWeeksAgo(weeksAgo + 1)}
            />
            <View style={styles.period}>
              <AppText variant="label" style={styles.centered}>
                {formatCount(
                  sumBy(data.days, day => day.filledCount),
                  'field',
                )}
              </AppText>
              <AppText variant="caption" style={styles.centered}>
                {formatPeriod(data.days)}
              </AppText>
            </View>
            <IconButton
              icon="chevron-right"
              label="Later week"
              variant="tonal"
              isDisabled={weeksAgo === 0}
              onPress={() => setWeeksAgo(weeksAgo - 1)}
            />
          </View>
        </>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1 },
  centered: { textAlign: 'center' },
});

export default DailyFillsCard;
