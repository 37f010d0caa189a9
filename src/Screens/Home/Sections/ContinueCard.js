import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import Icon from '../../../Controls/Icon';
import useStyles from '../../../Hooks/useStyles';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import { ellipsizeStart } from '../../../Utils/Format';

const MAX_LOCATION_LENGTH = 90;

/** The screens above Home, so that Back passes the tree and the overview. */
const buildRoutes = ({ routeName, params, hierarchyValues }) => {
  const { reportId, tableId } = params;
  return [
    { name: 'Report', params: { reportId } },
    { name: 'Hierarchy', params: { reportId, tableId, hierarchyValues } },
    ...(routeName === 'Hierarchy' ? [] : [{ name: routeName, params }]),
  ];
};

/** The tree's label names its table, and any other label something in a node. */
const describeLocation = ({ routeName, label, nodeLabels }) =>
  formatNodePath(
    routeName === 'Hierarchy' ? [label, ...nodeLabels] : [...nodeLabels, label],
  );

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
    <Card tone="primary" style={styles.card} onPress={handlePress}>
      <View style={styles.texts}>
        <AppText variant="title">Continue where you stopped</AppText>
        <AppText>
          {ellipsizeStart(describeLocation(location), MAX_LOCATION_LENGTH)}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {report.name}
        </AppText>
      </View>
      <Icon name="arrow-right-circle" tone="primary" size={36} />
    </Card>
  );
};

const createStyles = ({ colors, spacing }) => ({
  card: {
    marginTop: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1, gap: 2 },
});

export default ContinueCard;
