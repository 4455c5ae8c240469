import { TextInput } from 'react-native';
import type { DateTimePicker } from '../../src/services/dateTimePicker/dateTimePicker';

export const fakeDateTimePicker: DateTimePicker = {
  presentation: 'dialog',
  Picker: ({ value, onChange }) => (
    <TextInput testID="date-time-picker" value={value} onChangeText={onChange} />
  ),
};
