import { memo } from 'react';
import Card from '../../../Controls/Card';
import Divider from '../../../Controls/Divider';
import ListItem from '../../../Controls/ListItem';
import SectionTitle from '../../../Controls/SectionTitle';
import useOpenRoute from '../../../Hooks/useOpenRoute';
import useProblemCounts from '../../../Hooks/useProblemCounts';
import { formatCount, formatInteger } from '../../../Utils/Format';
import UndoMergeItem from '../Items/UndoMergeItem';

const describeCounts = counts => {
  if (counts === undefined) {
    return { icon: 'alert-outline', subtitle: 'What is left to fix' };
  }
  if (counts.totalCount === 0) {
    return { icon: 'check-all', tone: 'success', subtitle: 'None found' };
  }
  const redoCount = counts.countsByKind.redo;
  const suffix =
    redoCount > 0 ? `, with ${formatCount(redoCount, 'row')} sent back` : '';
  return {
    icon: 'alert-outline',
    tone: 'danger',
    subtitle: `${formatInteger(counts.totalCount)} to fix${suffix}`,
  };
};

const CheckSection = ({ reportId }) => {
  const openRoute = useOpenRoute();
  const { counts } = useProblemCounts({ reportId });

  return (
    <>
      <SectionTitle title="Check" />
      <Card isPadded={false}>
        <ListItem
          hasChevron
          title="Problems"
          {...describeCounts(counts)}
          onPress={() => openRoute('Problems', { reportId })}
        />
        <Divider />
        <ListItem
          hasChevron
          title="Photos"
          subtitle="Every photo in one grid"
          icon="image-multiple-outline"
          onPress={() => openRoute('Photos', { reportId })}
        />
        <Divider />
        <ListItem
          hasChevron
          title="History"
          subtitle="Who changed what"
          icon="history"
          onPress={() => openRoute('History', { reportId })}
        />
        <UndoMergeItem reportId={reportId} />
      </Card>
    </>
  );
};

export default memo(CheckSection);
