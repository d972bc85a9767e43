import {useWindowDimensions} from 'react-native';

import {textScale} from '../assets/textScale';
import {sizes} from '../assets/theme';

const narrowestRow = 280;

/** `isCramped`: the text is so large for this screen that things side by side must stack. */
const useLayout = () => {
  const {width, fontScale} = useWindowDimensions();
  return {
    isWide: width >= sizes.wide,
    isCramped: width / (fontScale * textScale) < narrowestRow,
  };
};

export default useLayout;
