import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import {sizes} from '../assets/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import useColors from '../hooks/useColors';
import {toastDismissed} from '../redux/toast';
import AppText from './AppText';

const Toast = () => {
  const dispatch = useDispatch();
  const colors = useColors();
  const {text, visible} = useSelector((state) => state.toast);
  useAnnouncement(visible && text);

  return (
    <Snackbar
      key={text}
      visible={visible}
      duration={5000}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={styles.aboveTabs}
      style={styles.toast}
    >
      <AppText variant="detail" color={colors.page}>
        {text}
      </AppText>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  aboveTabs: {bottom: 72, alignItems: 'center'},
  toast: {width: '92%', maxWidth: sizes.column, pointerEvents: 'none'},
});

export default Toast;
