import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import useLayout from '../../hooks/useLayout';

/** Keeps a closed tab out of the keyboard's reach, and tells an open one that the tab bar clears the home bar. */
const TabScene = ({children}) => {
  const insets = useSafeAreaInsets();
  const {isWide} = useLayout();

  return (
    <SafeAreaInsetsContext value={isWide ? insets : {...insets, bottom: 0}}>
      <View style={useIsFocused() ? styles.open : styles.closed}>
        {children}
      </View>
    </SafeAreaInsetsContext>
  );
};

const styles = StyleSheet.create({
  open: {flex: 1},
  closed: {display: 'none'},
});

export default TabScene;
