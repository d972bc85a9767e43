// Stands in for the vector-icons package, whose font loader only phones need.
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {StyleSheet, Text} from 'react-native';

const MaterialIcon = ({name, size, color, style, testID}) => (
  <Text
    aria-hidden
    testID={testID}
    style={[{fontSize: size, color}, style, styles.glyph]}
  >
    {name in glyphs ? String.fromCodePoint(glyphs[name]) : '?'}
  </Text>
);

const styles = StyleSheet.create({
  glyph: {
    fontFamily: 'MaterialDesignIcons',
    fontWeight: 'normal',
    pointerEvents: 'none',
    userSelect: 'none',
  },
});

export default MaterialIcon;
