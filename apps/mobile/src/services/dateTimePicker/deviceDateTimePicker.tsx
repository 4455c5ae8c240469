import { getLocalDate, getLocalInstant } from '@moonlap/domain';
import NativePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
  type IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { deviceLocale } from '../locale/deviceLocale';
import type { DateTimePicker, PickerProps } from './dateTimePicker';

/** A date without a clock change, on which every time of day exists. */
const TIME_REFERENCE_DATE = '2020-01-15';

type NativeValueProps = Pick<
  IOSNativeProps,
  'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
>;

function buildValueProps({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
}: PickerProps): NativeValueProps {
  return {
    value: mode === 'date' ? getLocalInstant(value) : getLocalInstant(TIME_REFERENCE_DATE, value),
    minimumDate: minDate ? getLocalInstant(minDate, '00:00') : undefined,
    maximumDate: maxDate ? getLocalInstant(maxDate, '23:59') : undefined,
    onValueChange: (_event, instant) =>
      onChange(mode === 'date' ? getLocalDate(instant) : format(instant, 'HH:mm')),
  };
}

function AndroidPicker(props: PickerProps): null {
  const { mode, onDismiss } = props;
  // The library's component would reset the open dialog on every render of its parent.
  const openDialog = useEffectEvent(() => {
    const { firstWeekday, uses24HourClock } = deviceLocale.getSettings();
    DateTimePickerAndroid.open({
      ...buildValueProps(props),
      mode,
      onDismiss,
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'],
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: PickerProps): ReactElement {
  const { isDark, colours } = useTheme();
  return (
    <NativePicker
      {...buildValueProps(props)}
      mode={props.mode}
      accessibilityLabel={props.accessibilityLabel}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={colours.primary}
      style={styles.iosPicker}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } });
