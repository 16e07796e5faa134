import { act, fireEvent, screen } from '@testing-library/react-native';

export const see = (text) => screen.findByText(text);

export async function press(name, role = 'button') {
  const [button] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}
