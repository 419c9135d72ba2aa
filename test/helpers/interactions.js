import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited, because it may wait for the answer to a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function openTab(name) {
  await act(async () => fireEvent.press(screen.getByLabelText(`${name} tab`)));
}

export async function enterText(fieldLabel, text) {
  const field = await screen.findByLabelText(fieldLabel);
  await act(async () => fireEvent.changeText(field, text));
}
