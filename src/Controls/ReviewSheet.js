import { useState } from 'react';
import { MAX_REVIEW_NOTE_LENGTH } from '../Core/Limits';
import { findReviewError } from '../Core/Reviews';
import useDialogs from '../Hooks/useDialogs';
import { describeError } from '../Utils/ErrorMessages';
import { formatCount } from '../Utils/Format';
import { describeOpenProblems } from '../Utils/ProblemTexts';
import Banner from './Banner';
import Button from './Button';
import SegmentedControl from './SegmentedControl';
import Sheet from './Sheet';
import SwitchRow from './SwitchRow';
import TextField from './TextField';

const STATUS_OPTIONS = [
  { value: 'approved', label: 'Approved' },
  { value: 'redo', label: 'Redo' },
  { value: null, label: 'No mark' },
];

const getActionLabel = (status, rowCount) => {
  if (status === null) {
    return `Clear ${formatCount(rowCount, 'mark')}`;
  }
  const rows = formatCount(rowCount, 'row');
  return status === 'approved' ? `Approve ${rows}` : `Send ${rows} back`;
};

/**
 * Marks the rows that `totals` counts, and opens when it mounts.
 * `onSave({ review, keepsRedoMarks })` resolves whether it succeeded.
 */
const ReviewSheet = ({
  subtitle,
  totals,
  initialStatus = 'approved',
  initialReview,
  onSave,
  onClosed,
}) => {
  const { confirmDiscard } = useDialogs();
  const [isVisible, setIsVisible] = useState(true);
  const [status, setStatus] = useState(initialStatus);
  const [typedNote, setTypedNote] = useState(null);
  const [replacesRedoMarks, setReplacesRedoMarks] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  // A stored note belongs to its own status, while a typed one follows any.
  const note =
    typedNote ?? (status === initialReview?.status ? initialReview.note : '');
  const review = status && { status, note };
  const error = findReviewError(review);
  const hasRedoChoice = totals.rowCount > 1 && totals.redoCount > 0;
  const keepsRedoMarks = hasRedoChoice && !replacesRedoMarks;
  const candidateCount = review
    ? totals.rowCount
    : totals.approvedCount + totals.redoCount;
  const targetCount = candidateCount - (keepsRedoMarks ? totals.redoCount : 0);
  const openProblems = describeOpenProblems(totals);

  const handleClose = async () => {
    if (!typedNote || (await confirmDiscard())) {
      setIsVisible(false);
    }
  };

  const handleSave = async () => {
    setHasSubmitted(true);
    if (error === null && (await onSave({ review, keepsRedoMarks }))) {
      setIsVisible(false);
    }
  };

  return (
    <Sheet
      visible={isVisible}
      title="Review"
      subtitle={subtitle}
      footer={
        <Button
          label={getActionLabel(status, targetCount)}
          isDisabled={targetCount === 0}
          onPress={handleSave}
        />
      }
      onClose={handleClose}
      onClosed={onClosed}
    >
      <SegmentedControl
        isLabelHidden
        label="Mark"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      {status === 'approved' && openProblems ? (
        <Banner tone="warning" message={openProblems} />
      ) : null}
      {review ? (
        <TextField
          multiline
          autoCorrect
          label="Note"
          isRequired={status === 'redo'}
          placeholder={
            status === 'redo' ? 'What should the crew redo?' : 'Optional'
          }
          value={note}
          error={hasSubmitted && error ? describeError(error).message : null}
          maxLength={MAX_REVIEW_NOTE_LENGTH}
          onChangeText={setTypedNote}
        />
      ) : null}
      {hasRedoChoice ? (
        <SwitchRow
          label={`Include ${formatCount(totals.redoCount, 'row')} already sent back`}
          hint="Replaces the Redo mark and its note"
          value={replacesRedoMarks}
          onChange={setReplacesRedoMarks}
        />
      ) : null}
    </Sheet>
  );
};

export default ReviewSheet;
