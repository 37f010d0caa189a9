import { useState } from 'react';
import Banner from '../../../Controls/Banner';
import Button from '../../../Controls/Button';
import ButtonRow from '../../../Controls/ButtonRow';
import KeyColumnsField from '../../../Controls/KeyColumnsField';
import Sheet from '../../../Controls/Sheet';
import { formatCount } from '../../../Utils/Format';

const describeOffer = ({
  tableName,
  rowCount,
  columns,
  keyColumnIds,
  isApplied,
}) => {
  const keyNames = columns
    .filter(column => keyColumnIds.includes(column.id))
    .map(column => column.name)
    .join(', ');
  return isApplied
    ? {
        tone: 'success',
        title: `${formatCount(rowCount, 'row')} matched`,
        message: `In ${tableName}, rows with the same ${keyNames} become one row.`,
      }
    : {
        tone: 'warning',
        title: `${formatCount(rowCount, 'row looks', 'rows look')} like yours`,
        message: `The hand-over adds rows to ${tableName} with the same ${keyNames} as rows on this phone. Unless you match them, both are kept.`,
      };
};

/** `onChange` gets `offer` with the `isApplied` and `keyColumnIds` to preview. */
const MatchOffer = ({ offer, onChange }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [keyColumnIds, setKeyColumnIds] = useState(offer.keyColumnIds);
  const [changedOffer, setChangedOffer] = useState(null);

  const closeSheet = result => {
    setChangedOffer(result);
    setIsSheetOpen(false);
  };

  return (
    <>
      <Banner
        {...describeOffer(offer)}
        action={{
          label: offer.isApplied ? 'Change matching' : 'Match by key',
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <Sheet
        visible={isSheetOpen}
        title="Match by key"
        subtitle={offer.tableName}
        onClose={() => closeSheet(null)}
        onClosed={() => changedOffer && onChange(changedOffer)}
        footer={
          <ButtonRow>
            <Button
              label="Keep both"
              variant="outlined"
              onPress={() =>
                closeSheet(
                  offer.isApplied ? { ...offer, isApplied: false } : null,
                )
              }
            />
            <Button
              label="Match"
              isDisabled={keyColumnIds.length === 0}
              onPress={() =>
                closeSheet({ ...offer, keyColumnIds, isApplied: true })
              }
            />
          </ButtonRow>
        }
      >
        <KeyColumnsField
          columns={offer.columns}
          value={keyColumnIds}
          onChange={setKeyColumnIds}
        />
      </Sheet>
    </>
  );
};

export default MatchOffer;
