import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, raised, space} from '../assets/theme';
import useColors from '../hooks/useColors';
import PageList from './PageList';

const Slice = memo(function Slice({item, isFirst, isLast, renderRow}) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.slice,
        {backgroundColor: colors.card, borderTopColor: colors.line},
        isFirst ? styles.first : styles.later,
        isLast && styles.last,
      ]}
    >
      {renderRow(item)}
    </View>
  );
});

/** A page with one Card of any length: only the rows near the screen are drawn, and only again when their item or `renderRow` changes. */
const CardList = ({items, renderRow, header, empty, footer, ...props}) => {
  const lastIndex = items.length - 1;
  const renderItem = useCallback(
    ({item, index}) => (
      <Slice
        item={item}
        isFirst={index === 0}
        isLast={index === lastIndex}
        renderRow={renderRow}
      />
    ),
    [lastIndex, renderRow],
  );

  return (
    <PageList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: {gap: 0},
  header: {gap: space.m, marginBottom: space.m},
  footer: {marginTop: space.m},
  slice: {overflow: 'hidden', ...raised},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  later: {borderTopWidth: 1},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

export default CardList;
