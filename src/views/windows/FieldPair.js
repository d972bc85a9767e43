import {StyleSheet, View} from 'react-native';

import {space} from '../../assets/theme';
import useLayout from '../../hooks/useLayout';

/** Two fields side by side, where both fit. */
const FieldPair = ({children}) => (
  <View style={[styles.pair, !useLayout().isCramped && styles.sideBySide]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  pair: {columnGap: space.m, rowGap: space.l},
  sideBySide: {flexDirection: 'row', flexWrap: 'wrap'},
});

export default FieldPair;
