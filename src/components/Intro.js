import {StyleSheet, View} from 'react-native';

import {space} from '../assets/theme';
import AppText from './AppText';

/** The question and one sentence that open a step or a form. */
const Intro = ({title, text}) => (
  <View style={styles.intro}>
    <AppText variant="title" level={2}>
      {title}
    </AppText>
    <AppText muted>{text}</AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: {gap: space.xs},
});

export default Intro;
