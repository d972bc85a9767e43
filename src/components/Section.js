import {StyleSheet, View} from 'react-native';

import {space} from '../assets/theme';
import AppText from './AppText';

/** A titled group. `aside` is a few words at the right of the title, and `note` goes underneath. */
const Section = ({title, aside, note, children}) => (
  <View style={styles.section}>
    <View style={styles.heading}>
      <AppText variant="heading" level={2} style={styles.title}>
        {title}
      </AppText>
      {aside && (
        <AppText variant="detail" muted>
          {aside}
        </AppText>
      )}
    </View>
    {children}
    {note && (
      <AppText variant="detail" muted>
        {note}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: space.s, marginTop: space.xs},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  title: {flexShrink: 1},
});

export default Section;
