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
        typefaces[variant],
        {color: color ?? (muted ? colors.muted : colors.text)},
        centered && {textAlign: 'center'},
        style,
      ]}
      {...props}
    />
  );
};

export default AppText;
