import LoadingScreen from '../../Controls/LoadingScreen';
import useReport from '../../Hooks/useReport';
import ReportForm from './ReportForm';

const AddTableForm = ({ reportId }) => {
  const { report, error, reload } = useReport(reportId);
  if (report !== undefined) {
    return <ReportForm report={report} />;
  }
  return <LoadingScreen title="Add table" error={error} onRetry={reload} />;
};

const NewReportScreen = ({ route }) =>
  route.params?.reportId ? (
    <AddTableForm reportId={route.params.reportId} />
  ) : (
    <ReportForm />
  );

export default NewReportScreen;
