import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {largestTextScale, typefaces} from '../assets/theme';
import useColors from '../hooks/useColors';

/** `variant` is a key of `typefaces`. `level` makes it a heading for screen readers. */
const AppText = ({
  variant = 'body',
  muted = false,
  centered = false,
  color,
  level,
  style,
  ...props
}) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={largestTextScale}
      {...(level && {role: 'heading', 'aria-level': level})}
      style={[
        styles.text,
        typefaces[variant],
        {color: color ?? (muted ? colors.muted : colors.text)},
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // Lets a long word break on the web, as it does on phones.
  text: {minWidth: 0},
  centered: {textAlign: 'center'},
});

export default AppText;
