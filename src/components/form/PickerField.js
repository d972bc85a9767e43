import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';

import {radius, sizes, space} from '../../assets/theme';
import useColors from '../../hooks/useColors';
import AppText from '../AppText';
import Glyph from '../Glyph';
import PickerDialog from '../PickerDialog';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

/** A field that opens a PickerDialog. `onPicked` hears of each change. */
const PickerField = ({
  name,
  label,
  hint,
  placeholder,
  options,
  search,
  onPicked,
}) => {
  const colors = useColors();
  const {field, fieldState} = useController({name});
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === field.value);
  const shown = chosen?.label ?? (field.value || placeholder);

  const openPicker = () => {
    Keyboard.dismiss();
    setOpen(true);
  };

  const pick = (value) => {
    if (value !== field.value) {
      field.onChange(value);
      onPicked?.(value);
    }
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Touchable
        aria-label={`${label}, ${shown}`}
        onPress={openPicker}
        style={[
          styles.box,
          {
            backgroundColor: colors.card,
            borderColor: fieldState.invalid ? colors.onDanger : colors.outline,
          },
          fieldState.invalid && styles.invalid,
        ]}
        contentStyle={styles.content}
      >
        <AppText muted={!field.value} style={styles.value}>
          {shown}
        </AppText>
        <Glyph name="chevron-down" color={colors.muted} />
      </Touchable>
      {open && (
        <PickerDialog
          title={label}
          options={options}
          search={search}
          value={field.value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: {minHeight: sizes.control, borderRadius: radius.card, borderWidth: 1},
  invalid: {borderWidth: 2},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.l,
    paddingRight: space.m,
    paddingVertical: space.s,
  },
  value: {flex: 1},
});

export default PickerField;
