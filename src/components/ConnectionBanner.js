import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {space} from '../assets/theme';
import useColors from '../hooks/useColors';
import {selectConnectionProblem} from '../redux/connection';
import {selectSignedIn} from '../redux/session';
import AppText from './AppText';
import Column from './Column';
import Glyph from './Glyph';

const ConnectionBanner = () => {
  const {t} = useTranslation();
  const colors = useColors();
  const problem = useSelector(selectConnectionProblem);
  const signedIn = useSelector(selectSignedIn);
  if (!problem) {
    return null;
  }

  return (
    <View
      role="status"
      aria-live="polite"
      style={{backgroundColor: colors.text}}
    >
      <Column style={styles.banner}>
        <Glyph name="cloud-off-outline" color={colors.page} size={20} />
        <AppText variant="detail" color={colors.page} style={styles.words}>
          {t(`common.connection.${problem}`)}
          {signedIn && ` ${t('common.connection.readOnly')}`}
        </AppText>
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  words: {flex: 1},
});

export default ConnectionBanner;
