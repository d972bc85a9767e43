import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {space} from '../assets/theme';
import useColors from '../hooks/useColors';
import useLayout from '../hooks/useLayout';
import Column from './Column';
import Scroller from './Scroller';

/**
 * The scrolling body of a screen or tab. `footer` stays in view: at the foot of a phone, and right under
 * the content on a wide screen. Where it would leave too little room, it scrolls with the rest.
 */
const Page = ({footer, children}) => {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  const {isWide, isShort, isCramped} = useLayout();
  const pinned = Boolean(footer) && !isShort && !isCramped;
  const bar = {backgroundColor: colors.card, borderTopColor: colors.line};

  return (
    <>
      <Scroller
        style={pinned && isWide && styles.snug}
        contentContainerStyle={[
          styles.grow,
          !pinned && {paddingBottom: bottom},
        ]}
      >
        <Column style={[styles.grow, styles.body, isWide && styles.wideBody]}>
          {children}
          {footer && !pinned && <View style={styles.actions}>{footer}</View>}
        </Column>
      </Scroller>
      {pinned && (
        <Column
          style={[
            styles.actions,
            styles.pinned,
            !isWide && [styles.bar, bar],
            {paddingBottom: Math.max(bottom, space.m)},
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
  snug: {flexGrow: 0},
  body: {padding: space.l, gap: space.l},
  wideBody: {paddingTop: space.xl},
  actions: {gap: space.s},
  pinned: {paddingHorizontal: space.l, paddingTop: space.m},
  bar: {maxWidth: '100%', borderTopWidth: 1},
});

export default Page;
