import { screen, userEvent, within } from '@testing-library/react-native';

/** Presses the button `name` in the confirmation dialog whose title matches `title`. */
export async function answerDialog(
  title: string | RegExp,
  name: string,
): Promise<void> {
  const dialog = await screen.findByLabelText(title);
  await userEvent.press(within(dialog).getByRole('button', { name }));
}
