import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import {sizes} from '../assets/theme';

/** A Material icon as decoration: the words beside it, or its button's label, carry the meaning. */
const Glyph = ({name, color, size = sizes.icon}) => (
  <View aria-hidden>
    <Icon source={name} color={color} size={size} />
  </View>
);

export default Glyph;
