import {StyleSheet, View} from 'react-native';

import {radius, space, toneColors} from '../assets/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';

const StatusChip = ({label, tone = 'neutral'}) => {
  const {fill, ink} = toneColors(useColors(), tone);
  return (
    <View style={[styles.chip, {backgroundColor: fill}]}>
      <AppText variant="caption" color={ink}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radius.sheet,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
});

export default StatusChip;
