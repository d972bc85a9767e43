import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {sizes} from '../assets/theme';
import {isRepeatTap} from '../native/isRepeatTap';

// Any darker, and a hovered link on the page colour falls under 4.5:1.
const pressedColor = 'rgba(128, 96, 84, 0.12)';

/** Anything that can be tapped: large enough for a thumb, and it shows the press. `style` shapes it; `contentStyle` lays out its children. */
const Touchable = ({
  role = 'button',
  disabled = false,
  onPress,
  style,
  contentStyle,
  children,
  ...props
}) => {
  // Browsers press only buttons with the space bar, though switches and choices are expected to follow.
  const pressOnSpace = (event) => {
    if (event.key === ' ' && role !== 'button' && !disabled) {
      event.preventDefault();
      onPress();
    }
  };

  return (
    <TouchableRipple
      role={role}
      disabled={disabled}
      // The rest of a double tap would land on what the first half brought up, such as Pay.
      onPress={(event) => !isRepeatTap(event) && onPress()}
      onKeyDown={pressOnSpace}
      borderless
      rippleColor={pressedColor}
      underlayColor={pressedColor}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  // A focus ring outside the edge would be cut off by the card around it.
  target: {minHeight: sizes.target, minWidth: sizes.target, outlineOffset: -2},
  content: {flexGrow: 1, justifyContent: 'center'},
});

export default Touchable;
