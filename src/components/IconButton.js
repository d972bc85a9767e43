import {StyleSheet} from 'react-native';

import {radius} from '../assets/theme';
import useColors from '../hooks/useColors';
import Glyph from './Glyph';
import Touchable from './Touchable';

/** `label` is what a screen reader says. */
const IconButton = ({icon, label, color, size, disabled, style, ...props}) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, style]}
      contentStyle={[styles.content, disabled && styles.disabled]}
      {...props}
    >
      <Glyph name={icon} color={color ?? colors.muted} size={size} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {borderRadius: radius.round},
  content: {alignItems: 'center'},
  disabled: {opacity: 0.35},
});

export default IconButton;
