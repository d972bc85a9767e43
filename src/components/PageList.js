import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, space} from '../assets/theme';

/** In place of Page, for a list that can grow long. It takes FlatList's props. */
const PageList = ({contentContainerStyle, ...props}) => {
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    <FlatList
      keyExtractor={({id}) => id}
      style={{marginLeft: left, marginRight: right}}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: space.xl + bottom},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: space.l,
    gap: space.m,
  },
});

export default PageList;
