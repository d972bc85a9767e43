import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';

import {largestTextScale, sizes, space, typefaces} from '../assets/theme';
import useColors from '../hooks/useColors';

const {fontFamily, fontSize, lineHeight} = typefaces.body;

/** A bare text box. Its label goes above it (see FieldFrame), since Paper's floating one is cut off in large text. */
const Input = ({multiline = false, contentStyle, ...props}) => {
  const colors = useColors();
  return (
    <TextInput
      mode="outlined"
      multiline={multiline}
      maxFontSizeMultiplier={largestTextScale}
      // Paper's default, the primary colour, is too near the red of an error.
      activeOutlineColor={colors.text}
      placeholderTextColor={colors.muted}
      style={[
        styles.box,
        {backgroundColor: colors.card},
        multiline ? {lineHeight} : styles.oneLine,
      ]}
      contentStyle={[styles.text, multiline && styles.manyLines, contentStyle]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  box: {fontSize},
  oneLine: {height: Math.max(sizes.control, lineHeight + space.l)},
  text: {fontFamily, letterSpacing: 0, minWidth: 0},
  manyLines: {paddingTop: space.m, paddingBottom: space.m},
});

export default Input;
