import { StyleSheet, View } from 'react-native';

/**
 * While a touch is held, react-native-web never offers the responder to the
 * outermost view with responder props, as a phone does. This is that view.
 */
const ResponderRoot = ({ children }) => (
  <View style={styles.root} onStartShouldSetResponder={() => false}>
    {children}
  </View>
);

const styles = StyleSheet.create({ root: { flex: 1 } });

export default ResponderRoot;
