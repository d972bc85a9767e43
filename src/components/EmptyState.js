import {StyleSheet, View} from 'react-native';

import {space} from '../assets/theme';
import AppText from './AppText';
import Button from './Button';
import RoundIcon from './RoundIcon';

/** What a list says when it has nothing. `action` is the props of its one button. */
const EmptyState = ({icon, tone, title, text, action}) => (
  <View style={styles.empty}>
    <RoundIcon name={icon} tone={tone} size={72} />
    <AppText variant="title" level={2} centered style={styles.title}>
      {title}
    </AppText>
    {text && (
      <AppText muted centered style={styles.text}>
        {text}
      </AppText>
    )}
    {action && <Button style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.xl,
  },
  title: {marginTop: space.s, alignSelf: 'stretch'},
  text: {width: '100%', maxWidth: 360},
  action: {marginTop: space.m, minWidth: 200},
});

export default EmptyState;
