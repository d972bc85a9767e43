import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useRef} from 'react';

/** Lets a tab of Unit Home put its one action in the header that the tabs share. */
const useHeaderAction = ({icon, label, disabled, onPress}) => {
  const navigation = useNavigation();
  const latestOnPress = useRef(onPress);

  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      action: {icon, label, disabled, onPress: () => latestOnPress.current()},
    });
  }, [navigation, icon, label, disabled]);
};

export default useHeaderAction;
