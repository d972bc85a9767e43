import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

// Values are wall-clock text ('YYYY-MM-DD' or 'HH:mm'). They pass through the
// picker as UTC, so the phone's own zone and clock changes never shift them.
const pickerProps = ({mode, value, onPick}) => ({
  mode,
  timeZoneName: 'UTC',
  value: new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
  ),
  onValueChange: (event, picked) => {
    const [date, time] = picked.toISOString().split('T');
    onPick(mode === 'date' ? date : time.slice(0, 5));
  },
});

/** Android's picker is a dialog of its own. */
const openAndroidPicker = (options) =>
  DateTimePickerAndroid.open(pickerProps(options));

/** iOS's picker is a view, for the caller to place. */
const SystemPicker = ({language, accentColor, style, ...options}) => (
  <DateTimePicker
    display={options.mode === 'date' ? 'inline' : 'spinner'}
    locale={`${language}-CA`}
    accentColor={accentColor}
    style={style}
    {...pickerProps(options)}
  />
);

export {openAndroidPicker};
export default SystemPicker;
