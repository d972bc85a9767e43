import {StyleSheet, View} from 'react-native';

import {radius, space, toneColors} from '../assets/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Button from './Button';
import Glyph from './Glyph';
import {useReveal} from './Scroller';

const icons = {
  neutral: 'information-outline',
  brand: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message. `action` is the props of its one button. An `urgent` one is read out and scrolls into view. */
const Notice = ({
  tone = 'neutral',
  urgent = tone === 'danger',
  icon,
  title,
  text,
  action,
  children,
}) => {
  const {fill, ink} = toneColors(useColors(), tone);
  const alert = urgent && (title ?? text);
  const box = useReveal(alert);
  useAnnouncement(alert);

  return (
    <View
      ref={box}
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: fill}]}
    >
      <Glyph name={icon ?? icons[tone]} color={ink} size={20} />
      <View style={styles.words}>
        {title && (
          <AppText variant="label" color={ink}>
            {title}
          </AppText>
        )}
        {text && (
          <AppText variant="detail" color={ink}>
            {text}
          </AppText>
        )}
        {children}
        {action && (
          <Button
            kind="outlined"
            small
            color={ink}
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.m,
    padding: space.m,
    borderRadius: radius.card,
  },
  words: {flex: 1, gap: 2},
  action: {alignSelf: 'flex-start', marginTop: space.s},
});

export default Notice;
