import {StyleSheet, View} from 'react-native';

import {space} from '../assets/theme';
import useColors from '../hooks/useColors';
import useLayout from '../hooks/useLayout';
import useReadOnly from '../hooks/useReadOnly';
import AppText from './AppText';
import Glyph from './Glyph';
import RoundIcon from './RoundIcon';
import Touchable from './Touchable';

/**
 * A row of a card: round `icon`, bold `title`, grey `detail`, then `children` underneath.
 * At the right come `aside` (words or a chip), `mark` (a drawn switch or tick) and `endIcon`, all inside what
 * `onPress` covers, and last `controls`, which are pressed by themselves.
 */
const Row = ({
  icon,
  tone,
  title,
  detail,
  aside,
  mark,
  endIcon,
  controls,
  danger = false,
  edits = false,
  disabled = false,
  onPress,
  children,
  ...props
}) => {
  const colors = useColors();
  const {isCramped} = useLayout();
  const unavailable = (useReadOnly() && edits) || disabled;
  const dangerColor = danger ? colors.onDanger : undefined;
  const asideView =
    typeof aside === 'string' ? (
      <AppText variant="detail" muted>
        {aside}
      </AppText>
    ) : (
      aside
    );

  const content = (
    <>
      {icon && !isCramped && <RoundIcon name={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="strong" color={dangerColor}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" muted>
            {detail}
          </AppText>
        ) : null}
        {children}
        {isCramped && <View style={styles.stacked}>{asideView}</View>}
      </View>
      {!isCramped && asideView && <View>{asideView}</View>}
      {mark}
      {endIcon && <Glyph name={endIcon} color={dangerColor ?? colors.muted} />}
    </>
  );

  return (
    <View style={!isCramped && styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={unavailable}
          style={!isCramped && styles.main}
          contentStyle={[styles.content, unavailable && styles.unavailable]}
          {...props}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          style={[!isCramped && styles.main, styles.content]}
          {...props}
        >
          {content}
        </View>
      )}
      {controls && (
        <View style={[styles.controls, isCramped && styles.controlsBelow]}>
          {controls}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  main: {flex: 1},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: {flex: 1, gap: 2},
  stacked: {alignItems: 'flex-start'},
  controls: {flexDirection: 'row', alignItems: 'center', paddingRight: space.s},
  controlsBelow: {paddingLeft: space.l, paddingBottom: space.m},
  unavailable: {opacity: 0.5},
});

export default Row;
