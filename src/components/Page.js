import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {space} from '../assets/theme';
import useColors from '../hooks/useColors';
import useLayout from '../hooks/useLayout';
import Column from './Column';

/** The scrolling body of a screen or tab. `footer` stays in reach at the foot of a phone, when there is room for it. */
const Page = ({footer, children}) => {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  const {isWide, isCramped} = useLayout();
  const pinned = Boolean(footer) && !isWide && !isCramped;

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.grow,
          !pinned && {paddingBottom: bottom},
        ]}
      >
        <Column style={[styles.grow, styles.body, isWide && styles.wideBody]}>
          {children}
          {footer && !pinned && <View style={styles.actions}>{footer}</View>}
        </Column>
      </ScrollView>
      {pinned && (
        <Column
          style={[
            styles.actions,
            styles.pinned,
            {
              backgroundColor: colors.card,
              borderTopColor: colors.line,
              paddingBottom: Math.max(bottom, space.m),
            },
          ]}
        >
          {footer}
        </Column>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  body: {padding: space.l, paddingBottom: space.xl, gap: space.l},
  wideBody: {paddingTop: space.xl},
  actions: {gap: space.s},
  pinned: {
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingTop: space.m,
    borderTopWidth: 1,
  },
});

export default Page;
