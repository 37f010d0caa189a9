import Banner from '../../../Controls/Banner';

/** The row's review mark, and whether the latest design still has it. */
const RowNotices = ({
  row: { review, isGoneFromDesign },
  style,
  onRedoDone,
}) => (
  <>
    {review?.status === 'redo' ? (
      <Banner
        tone="danger"
        icon="replay"
        title="Redo"
        message={review.note}
        action={{ label: 'Mark as done', icon: 'check', onPress: onRedoDone }}
        style={style}
      />
    ) : null}
    {review?.status === 'approved' ? (
      <Banner
        tone="success"
        icon="check-decagram"
        title="Approved"
        message={`${review.note}\nEditing this row clears the approval.`.trim()}
        style={style}
      />
    ) : null}
    {isGoneFromDesign ? (
      <Banner
        tone="warning"
        message="This row is no longer in the design."
        style={style}
      />
    ) : null}
  </>
);

export default RowNotices;
