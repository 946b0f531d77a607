import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { nativeDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const { Picker } = nativeDateTimePicker;

function createPicker(onChange = jest.fn()) {
  return <Picker mode="time" value="09:00" onChange={onChange} onDismiss={jest.fn()} />;
}

function getLibraryOnChange() {
  return jest.mocked(DateTimePicker).mock.lastCall?.[0].onChange;
}

it('keeps one onChange across renders, since a new one resets the Android dialog', () => {
  const { rerender } = render(createPicker());
  const firstOnChange = getLibraryOnChange();

  rerender(createPicker());

  expect(getLibraryOnChange()).toBe(firstOnChange);
});

it("reports the wall-clock time to the latest onChange, whatever the phone's zone", () => {
  const latestOnChange = jest.fn();
  render(createPicker()).rerender(createPicker(latestOnChange));

  getLibraryOnChange()?.(
    { type: 'set', nativeEvent: { timestamp: 0, utcOffset: 0 } },
    new Date('2000-01-01T14:30:00Z'),
  );

  expect(latestOnChange).toHaveBeenCalledWith('14:30');
});
