import {useTheme} from 'react-native-paper';

const useColors = () => useTheme().colors;

export default useColors;
