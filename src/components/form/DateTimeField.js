import {useId} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radius, sizes} from '../../assets/theme';
import useColors from '../../hooks/useColors';
import IconButton from '../IconButton';
import DateTimeBox from './DateTimeBox';
import FieldFrame from './FieldFrame';

/**
 * A date ('YYYY-MM-DD') or a time ('HH:mm'). A change also checks the `related` fields again.
 *
 * @param {{mode: 'date'|'time'}} props
 */
const DateTimeField = ({
  name,
  mode,
  label,
  hint,
  suggestion,
  related,
  clearable = false,
  style,
}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {field, fieldState} = useController({name, rules: {deps: related}});
  const {error, invalid} = fieldState;
  const noteId = useId();

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error && (field.value ? error : {message: 'required'})}
      noteId={noteId}
      style={style}
    >
      <View style={styles.line}>
        <DateTimeBox
          ref={field.ref}
          mode={mode}
          label={label}
          value={field.value}
          suggestion={suggestion}
          noteId={noteId}
          invalid={invalid}
          onChange={field.onChange}
          style={[
            styles.box,
            {
              backgroundColor: colors.card,
              borderColor: invalid ? colors.onDanger : colors.outline,
              borderWidth: invalid ? 2 : 1,
            },
          ]}
        />
        {clearable && field.value !== '' && (
          <IconButton
            icon="close"
            label={t('windows.clear', {label})}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  box: {flex: 1, minHeight: sizes.control, borderRadius: radius.card},
});

export default DateTimeField;
