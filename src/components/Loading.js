import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {space} from '../assets/theme';
import useColors from '../hooks/useColors';

const Loading = () => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useColors().primary}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: space.xxl},
});

export default Loading;
