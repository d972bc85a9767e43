import {useEffect, useImperativeHandle, useRef} from 'react';
import {StyleSheet, unstable_createElement} from 'react-native';

import {space, typefaces} from '../../assets/theme';
import useColors from '../../hooks/useColors';

// A browser reports a half-typed date as empty, and an empty end date means
// "never". This value fails validation instead.
const halfTyped = 'half-typed';

const Input = (props) => unstable_createElement('input', props);

const DateTimeBox = ({
  ref,
  mode,
  label,
  value,
  noteId,
  invalid,
  style,
  onChange,
}) => {
  const colors = useColors();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);

  useEffect(() => {
    if (value === '') {
      input.current.value = '';
    }
  }, [value]);

  const report = ({target}) => {
    const typed = target.validity.badInput ? halfTyped : target.value;
    if (typed !== value) {
      onChange(typed);
    }
  };

  return (
    <Input
      ref={input}
      type={mode}
      max={mode === 'date' ? '2999-12-31' : undefined}
      aria-label={label}
      aria-describedby={noteId}
      aria-invalid={invalid}
      value={value === halfTyped ? '' : value}
      onChange={report}
      onBlur={report}
      style={[
        styles.input,
        {
          color: value ? colors.text : colors.muted,
          outlineColor: colors.primary,
        },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    ...typefaces.body,
    boxSizing: 'border-box',
    minWidth: 0,
    width: '100%',
    paddingLeft: space.m,
    paddingRight: space.s,
    borderStyle: 'solid',
  },
});

export default DateTimeBox;
