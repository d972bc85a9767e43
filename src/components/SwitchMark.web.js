import {StyleSheet, View} from 'react-native';

import {radius} from '../assets/theme';
import useColors from '../hooks/useColors';

/** Drawn, because the web's Switch is an input that would take the keyboard's focus inside its row. */
const SwitchMark = ({value}) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        {backgroundColor: value ? colors.primary : colors.outline},
      ]}
    >
      <View
        style={[
          styles.thumb,
          {backgroundColor: colors.card},
          value && styles.on,
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {width: 46, padding: 3, borderRadius: radius.round},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    transitionProperty: 'transform',
    transitionDuration: '150ms',
  },
  on: {transform: 'translateX(18px)'},
});

export default SwitchMark;
