import {useWindowDimensions} from 'react-native';

import {textScale} from '../assets/textScale';
import {sizes} from '../assets/theme';

const narrowestRow = 280;
const shortestLandscape = 500;

/**
 * `isShort`: a phone on its side.
 * `isCramped`: the text is so large for this screen that things side by side must stack.
 */
const useLayout = () => {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isWide: width >= sizes.wide,
    isShort: width >= shortestLandscape && height < shortestLandscape,
    isCramped: width / (fontScale * textScale) < narrowestRow,
  };
};

export default useLayout;
