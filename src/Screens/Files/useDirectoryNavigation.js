import { useNavigation, useRoute } from '@react-navigation/native';
import { REPORTS_DIRECTORY } from '../../Core/Paths';
import useOpenRoute from '../../Hooks/useOpenRoute';

const getDirectory = route => route.params?.directory ?? REPORTS_DIRECTORY;

/** Each open directory is a route, so going back restores its scroll position. */
const useDirectoryNavigation = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const openRoute = useOpenRoute();
  const directory = getDirectory(route);

  const openDirectory = path => openRoute(route.name, { directory: path });

  /** Returns to the ancestor's route if the user came through it. */
  const openAncestor = depth => {
    const path = directory.split('/', depth + 1).join('/');
    const history = [...navigation.getState().routes].reverse();
    const distance = history.findIndex(
      other => other.name !== route.name || getDirectory(other) === path,
    );
    if (history[distance]?.name !== route.name) {
      openDirectory(path);
    } else if (navigation.isFocused()) {
      navigation.pop(distance);
    }
  };

  return { directory, openDirectory, openAncestor };
};

export default useDirectoryNavigation;
