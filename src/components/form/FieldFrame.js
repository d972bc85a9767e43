import {StyleSheet, View} from 'react-native';

import {space} from '../../assets/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useColors from '../../hooks/useColors';
import useProblemText from '../../hooks/useProblemText';
import AppText from '../AppText';
import {useReveal} from '../Scroller';

/** A field's label above it, and below it the hint or, in its place, react-hook-form's `error`. */
const FieldFrame = ({label, hint, error, noteId, style, children}) => {
  const colors = useColors();
  const problemText = useProblemText();
  const problem = error && problemText(error.message);
  const frame = useReveal(error);
  useAnnouncement(problem);

  return (
    <View ref={frame} style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {problem && (
        <AppText
          id={noteId}
          role="alert"
          variant="detail"
          color={colors.onDanger}
        >
          {problem}
        </AppText>
      )}
      {hint && !problem && (
        <AppText id={noteId} variant="detail" muted>
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.xs + 2},
});

export default FieldFrame;
