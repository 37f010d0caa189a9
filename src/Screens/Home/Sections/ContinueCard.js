import { useNavigation, useRoute } from '@react-navigation/native';
import Card from '../../../Controls/Card';
import Icon from '../../../Controls/Icon';
import ListItem from '../../../Controls/ListItem';
import useStyles from '../../../Hooks/useStyles';

/** The screens above Home, so that Back passes the tree and the overview. */
const buildRoutes = ({ routeName, params, hierarchyValues }) => {
  const { reportId, tableId } = params;
  return [
    { name: 'Report', params: { reportId } },
    { name: 'Hierarchy', params: { reportId, tableId, hierarchyValues } },
    ...(routeName === 'Hierarchy' ? [] : [{ name: routeName, params }]),
  ];
};

const ContinueCard = ({ location, reports }) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const homeRoute = useRoute();
  const report = reports.find(({ id }) => id === location.params.reportId);

  const handlePress = () => {
    if (navigation.isFocused()) {
      const routes = [homeRoute, ...buildRoutes(location)];
      navigation.reset({ index: routes.length - 1, routes });
    }
  };

  return (
    <Card tone="primary" isPadded={false} style={styles.card}>
      <ListItem
        title="Continue where you stopped"
        subtitle={`${report.name}\n${location.label}`}
        trailing={<Icon name="arrow-right-circle" tone="primary" size={36} />}
        onPress={handlePress}
      />
    </Card>
  );
};

const createStyles = ({ colors, spacing }) => ({
  card: {
    marginTop: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
});

export default ContinueCard;
