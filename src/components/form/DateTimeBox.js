import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet} from 'react-native';

import {formatWallClock} from '../../../rules/time';
import {space} from '../../assets/theme';
import useColors from '../../hooks/useColors';
import SystemPicker, {openAndroidPicker} from '../../native/SystemPicker';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import Glyph from '../Glyph';
import Touchable from '../Touchable';

/** Shows a date or time, and opens the system's picker: at `suggestion` while there is no value. */
const DateTimeBox = ({mode, label, value, suggestion, style, onChange}) => {
  const {t, i18n} = useTranslation();
  const colors = useColors();
  const [draft, setDraft] = useState(null);
  const shown = value
    ? formatWallClock({[mode]: value}, i18n.language)
    : t('windows.choose');

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      openAndroidPicker({mode, value: value || suggestion, onPick: onChange});
    } else {
      setDraft(value || suggestion);
    }
  };

  const keepDraft = () => {
    onChange(draft);
    setDraft(null);
  };

  return (
    <>
      <Touchable
        aria-label={`${label}, ${shown}`}
        onPress={open}
        style={style}
        contentStyle={styles.content}
      >
        <AppText muted={!value} style={styles.value}>
          {shown}
        </AppText>
        <Glyph
          name={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
          color={colors.muted}
          size={20}
        />
      </Touchable>
      {draft && (
        <Dialog sheet title={label} onClose={() => setDraft(null)}>
          <SystemPicker
            mode={mode}
            value={draft}
            language={i18n.language}
            accentColor={colors.primary}
            style={styles.picker}
            onPick={setDraft}
          />
          <Button label={t('windows.done')} onPress={keepDraft} />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  value: {flex: 1},
  picker: {alignSelf: 'center'},
});

export default DateTimeBox;
