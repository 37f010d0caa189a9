import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../../../Controls/Banner';
import Button from '../../../Controls/Button';
import CompletionCard from '../../../Controls/CompletionCard';
import SectionTitle from '../../../Controls/SectionTitle';
import { SPACING } from '../../../Themes/Metrics';
import { formatCount, formatInteger } from '../../../Utils/Format';
import useAddTable from '../useAddTable';
import useTableMenu from '../useTableMenu';

const describeProgress = ({ rowCount, filledCount, countedCount }) =>
  rowCount === 0
    ? 'Open it to add rows'
    : `${formatInteger(filledCount)} / ${formatInteger(countedCount)} fields filled`;

const TablesSection = ({ report }) => {
  const navigation = useNavigation();
  const addTable = useAddTable(report);
  const openTableMenu = useTableMenu(report);

  const openTable = table =>
    navigation.navigate('Hierarchy', {
      reportId: report.id,
      tableId: table.id,
    });

  return (
    <>
      <SectionTitle
        title="Tables"
        style={styles.title}
        trailing={
          <Button
            label="Add table"
            icon="plus"
            variant="text"
            onPress={addTable}
          />
        }
      />
      {report.tables.length === 0 ? (
        <Banner
          title="No tables"
          message="Add a table from a template, from scratch or from a CSV."
        />
      ) : null}
      {report.tables.map(table => (
        <CompletionCard
          key={table.id}
          title={table.name}
          subtitle={`${formatCount(table.totals.rowCount, 'row')} · ${formatCount(table.columns.length, 'column')}`}
          caption={describeProgress(table.totals)}
          icon="table"
          totals={table.totals}
          onPress={() => openTable(table)}
          onOpenMenu={() => openTableMenu(table)}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  title: { marginTop: 0, marginBottom: -SPACING.sm },
});

export default memo(TablesSection);
