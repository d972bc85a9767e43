import {View} from 'react-native';

const DateTimePickerAndroid = {open: jest.fn()};

const DateTimePicker = (props) => <View testID="system-picker" {...props} />;

export {DateTimePickerAndroid};
export default DateTimePicker;
