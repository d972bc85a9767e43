import {StyleSheet, View} from 'react-native';

import {radius, space} from '../assets/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * A few options in view at once. With `multiple`, `value` is an array. `tight` fits seven short ones across a small phone.
 *
 * @param {{options: {value: any, label: string, spokenLabel?: string}[]}} props
 */
const Choices = ({
  label,
  options,
  value,
  onChange,
  multiple = false,
  tight = false,
  variant = 'label',
  optionStyle,
}) => {
  const colors = useColors();
  const isChosen = (option) =>
    multiple ? value.includes(option.value) : value === option.value;
  const toggled = (option) =>
    options
      .filter((other) => isChosen(other) !== (other === option))
      .map((other) => other.value);

  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, tight && styles.tightGroup]}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={isChosen(option)}
          aria-label={option.spokenLabel}
          onPress={() => onChange(multiple ? toggled(option) : option.value)}
          style={[
            styles.option,
            optionStyle,
            isChosen(option)
              ? {backgroundColor: colors.primary, borderColor: colors.primary}
              : {backgroundColor: colors.card, borderColor: colors.outline},
          ]}
          contentStyle={[styles.content, tight && styles.tightContent]}
        >
          <AppText
            variant={variant}
            centered
            color={isChosen(option) ? colors.onPrimary : colors.text}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: radius.card,
    borderWidth: 1,
  },
  content: {paddingHorizontal: space.m, paddingVertical: space.xs},
  tightGroup: {gap: 3},
  tightContent: {paddingHorizontal: space.xs},
});

export default Choices;
