import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes this screen. After a slow reply the user may have left it, and then nothing closes. */
const useLeave = () => {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
};

export default useLeave;
