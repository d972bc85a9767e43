import {View} from 'react-native';
import {Switch} from 'react-native-paper';

/** Only the picture of a switch: what holds it takes the press and speaks to screen readers. */
const SwitchMark = ({value}) => (
  <View aria-hidden pointerEvents="none">
    <Switch value={value} />
  </View>
);

export default SwitchMark;
