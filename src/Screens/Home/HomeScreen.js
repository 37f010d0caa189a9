import EmptyState from '../../Controls/EmptyState';
import Screen from '../../Controls/Screen';

const HomeScreen = () => (
  <Screen title="Splicebook">
    <EmptyState
      icon="clipboard-text-outline"
      title="No reports yet"
      hint="Import a CSV from the office, or start a report of your own."
    />
  </Screen>
);

export default HomeScreen;
