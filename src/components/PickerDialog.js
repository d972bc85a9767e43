import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {space} from '../assets/theme';
import AppText from './AppText';
import Dialog from './Dialog';
import RadioRow from './RadioRow';
import SearchBox from './SearchBox';

/**
 * A sheet that picks one of many options. `search(text)` gives the options that match, and adds a search box.
 *
 * @param {{options: {value: any, label: string, detail?: string}[]}} props
 */
const PickerDialog = ({title, options, search, value, onPick, onClose}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const shown = typed.trim() ? search(typed.trim()) : options;

  const pick = (option) => {
    onClose();
    onPick(option.value);
  };

  const searchBox = search && (
    <SearchBox
      label={t('common.search')}
      value={typed}
      onChangeText={setTyped}

      onSubmitEditing={() => shown.length === 1 && pick(shown[0])}
    />
  );

  return (
    <Dialog
      sheet
      tall={Boolean(search)}
      title={title}
      top={searchBox}
      onClose={onClose}
    >
      {shown.length === 0 ? (
        <AppText muted centered style={styles.nothing}>
          {t('common.noMatch')}
        </AppText>
      ) : (
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {shown.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              detail={option.detail}
              checked={option.value === value}
              onPress={() => pick(option)}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  options: {marginHorizontal: -space.l},
  nothing: {padding: space.xl},
});

export default PickerDialog;
