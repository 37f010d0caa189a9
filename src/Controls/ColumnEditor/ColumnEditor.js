import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findColumnErrors } from '../../Core/ColumnValidation';
import { MAX_COLUMNS_PER_TABLE } from '../../Core/Limits';
import { foldForSearch } from '../../Core/Text';
import { SIZES, SPACING } from '../../Themes/Metrics';
import { formatCount } from '../../Utils/Format';
import AppList from '../AppList';
import AppText from '../AppText';
import Button from '../Button';
import FormScrollView from '../FormScrollView';
import SearchField from '../SearchField';
import SectionTitle from '../SectionTitle';
import ColumnCard from './ColumnCard';
import { describeHierarchy } from './ColumnLabels';
import ColumnSheet from './ColumnSheet';
import useColumnActions from './useColumnActions';

// A list this long gets a search field, and a second add button at its end.
const LONG_LIST_LENGTH = 4;

const filterColumns = (columns, query) => {
  const foldedQuery = foldForSearch(query.trim());
  return columns.filter(({ name }) =>
    foldForSearch(name).includes(foldedQuery),
  );
};

/**
 * A controlled list of draft `columns`. `getFillRatio(column)` returns 0 to 1,
 * or nothing when unknown. `loadDistinctValues(column)` resolves strings, from
 * which choices and date conversions are offered. Both are optional.
 * `header` scrolls with the list. `ref` receives `{ scrollToTop }`.
 */
const ColumnEditor = ({
  ref,
  columns,
  onChange,
  getFillRatio,
  loadDistinctValues,
  header,
}) => {
  const listRef = useRef(null);
  const searchOffsetRef = useRef(0);
  const [query, setQuery] = useState('');
  const errorsById = useMemo(() => findColumnErrors(columns), [columns]);
  const { actions, openColumn } = useColumnActions({
    columns,
    onChange,
    getFillRatio,
    loadDistinctValues,
    onAdded: () => listRef.current?.scrollToEnd(),
  });
  const isLongList = columns.length >= LONG_LIST_LENGTH;
  const isAtLimit = columns.length >= MAX_COLUMNS_PER_TABLE;

  const handleAdd = () => {
    setQuery('');
    actions.addColumn();
  };

  // The search field moves to the top, so that its hits are above the keyboard.
  const handleSearch = text => {
    setQuery(text);
    listRef.current.scrollToOffset({
      offset: searchOffsetRef.current,
      animated: false,
    });
  };

  const handleHeaderLayout = event => {
    searchOffsetRef.current =
      event.nativeEvent.layout.height - SIZES.control - SPACING.md;
  };

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current.scrollToTop({ animated: true }),
  }));

  const renderColumn = ({ item: column }) => {
    const errors = errorsById.get(column.id);
    return (
      <ColumnCard
        column={column}
        fillRatio={getFillRatio?.(column)}
        errorKind={errors?.nameError ?? errors?.settingsError}
        actions={actions}
      />
    );
  };

  const listHeader = (
    <View style={styles.header} onLayout={handleHeaderLayout}>
      {header}
      <View>
        <SectionTitle
          title={formatCount(columns.length, 'column')}
          trailing={
            <Button
              label="Add column"
              icon="plus"
              variant="text"
              isDisabled={isAtLimit}
              onPress={handleAdd}
            />
          }
        />
        <AppText variant="caption">
          {columns.length === 0
            ? 'Add a column for each thing that the crew records.'
            : describeHierarchy(columns)}
        </AppText>
      </View>
      {isLongList || query !== '' ? (
        <SearchField
          label="Find a column"
          value={query}
          onChangeText={handleSearch}
        />
      ) : null}
    </View>
  );

  const listFooter = (
    <View style={styles.footer}>
      {isLongList && !isAtLimit ? (
        <Button
          label="Add another column"
          icon="plus"
          variant="outlined"
          onPress={handleAdd}
        />
      ) : null}
    </View>
  );

  return (
    <>
      <AppList
        ref={listRef}
        data={filterColumns(columns, query)}
        keyExtractor={column => column.id}
        renderItem={renderColumn}
        renderScrollComponent={FormScrollView}
        contentContainerStyle={styles.content}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          query === '' ? null : (
            <AppText tone="neutral">No column has that name.</AppText>
          )
        }
        ListFooterComponent={listFooter}
      />
      <ColumnSheet
        column={openColumn}
        columns={columns}
        errors={errorsById.get(openColumn?.id)}
        actions={actions}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.sm },
});

export default ColumnEditor;
