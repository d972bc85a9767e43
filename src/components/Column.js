import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes} from '../assets/theme';

/** The centred column of wide screens, clear of a notch at the side. */
const Column = ({style, ...props}) => {
  const {left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.column,
        {borderLeftWidth: left, borderRightWidth: right},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderColor: 'transparent',
  },
});

export default Column;
