import { act, fireEvent, screen } from '@testing-library/react-native';

/** Picks `localDateTime`, such as "2027-01-13T09:30", in the date picker that has `label`. */
export async function pickDate(label, localDateTime) {
  const picker = await screen.findByLabelText(label);
  await act(async () => fireEvent(picker, 'valueChange', new Date(localDateTime)));
}
