import { useNavigation } from '@react-navigation/native';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import MissingPartsBanner from '../../Controls/MissingPartsBanner';
import Screen from '../../Controls/Screen';
import useDialogs from '../../Hooks/useDialogs';
import useDiscardGuard from '../../Hooks/useDiscardGuard';
import useMergeFlow from '../../Hooks/useMergeFlow';
import useReport from '../../Hooks/useReport';
import { TEXTS_BY_KIND } from './MergeTexts';
import ApplyFooter from './Sections/ApplyFooter';
import ItemList from './Sections/ItemList';
import MatchOffer from './Sections/MatchOffer';
import PreviewSummary from './Sections/PreviewSummary';
import useApplyPreview from './useApplyPreview';
import useConflictChoices from './useConflictChoices';

const PreviewForm = ({ preview, pendingUpdates, onChangeOffer }) => {
  const navigation = useNavigation();
  const { reportId, missingParts, matchOffers } = preview;
  const { report } = useReport(reportId);
  const { confirmAction } = useDialogs();
  const conflicts = useConflictChoices(preview);
  const allowLeave = useDiscardGuard(conflicts.hasChoices);
  const applyPreview = useApplyPreview(preview, pendingUpdates);
  const finishStep = useMergeFlow();
  const texts = TEXTS_BY_KIND[preview.kind];

  const handleApply = async () => {
    // The focus check ignores a second tap during the closing transition.
    if (!navigation.isFocused()) {
      return;
    }
    const { isDone, error } = await applyPreview();
    if (isDone) {
      allowLeave();
      finishStep({ reportId, pendingUpdates });
    } else if (error?.kind === 'previewOutdated') {
      allowLeave();
      navigation.goBack();
    }
  };

  const confirmNewComparison = () =>
    confirmAction({
      title: 'Compare again?',
      message: 'You will choose again for each conflict.',
      confirmLabel: 'Compare',
    });

  const handleChangeOffer = async offer => {
    if (!conflicts.hasChoices || (await confirmNewComparison())) {
      await onChangeOffer(offer);
    }
  };

  if (preview.isEmpty && matchOffers.length === 0) {
    return (
      <Screen
        title={texts.title}
        subtitle={report?.name}
        footer={<Button label="Done" onPress={handleApply} />}
      >
        <EmptyState
          icon="check-all"
          tone="success"
          title="Nothing new"
          hint={texts.emptyHint}
        >
          <MissingPartsBanner missingParts={missingParts} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={texts.title}
      subtitle={report?.name}
      footer={
        <ApplyFooter
          label={texts.applyLabel}
          unresolvedCount={conflicts.unresolvedCount}
          onApply={handleApply}
        />
      }
    >
      <ItemList preview={preview} conflicts={conflicts}>
        <PreviewSummary preview={preview} />
        <MissingPartsBanner missingParts={missingParts} />
        {matchOffers.map(offer => (
          <MatchOffer
            key={offer.tableId}
            offer={offer}
            onChange={handleChangeOffer}
          />
        ))}
      </ItemList>
    </Screen>
  );
};

export default PreviewForm;
