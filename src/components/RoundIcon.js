import {StyleSheet, View} from 'react-native';

import {radius, toneColors} from '../assets/theme';
import useColors from '../hooks/useColors';
import Glyph from './Glyph';

const RoundIcon = ({name, tone = 'brand', size = 40}) => {
  const {fill, ink} = toneColors(useColors(), tone);
  return (
    <View
      style={[styles.disc, {width: size, height: size, backgroundColor: fill}]}
    >
      <Glyph name={name} color={ink} size={Math.round(size * 0.52)} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default RoundIcon;
