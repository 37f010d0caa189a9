import ErrorState from '../../Controls/ErrorState';
import LoadingState from '../../Controls/LoadingState';
import Screen from '../../Controls/Screen';
import useReport from '../../Hooks/useReport';
import ReportForm from './ReportForm';

const AddTableForm = ({ reportId }) => {
  const { report, error, reload } = useReport(reportId);
  if (report !== undefined) {
    return <ReportForm report={report} />;
  }
  return (
    <Screen title="Add table">
      {error ? <ErrorState error={error} onRetry={reload} /> : <LoadingState />}
    </Screen>
  );
};

const NewReportScreen = ({ route }) =>
  route.params?.reportId ? (
    <AddTableForm reportId={route.params.reportId} />
  ) : (
    <ReportForm />
  );

export default NewReportScreen;
