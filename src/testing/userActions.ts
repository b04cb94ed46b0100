import {screen, userEvent} from '@testing-library/react-native';

export async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function chooseMenuItem(name: string) {
  await userEvent.press(await screen.findByRole('menuitem', {name}));
}

/** Fills the fields, by label, and presses the button. */
export async function submitForm(
  values: Record<string, string>,
  buttonName: string,
) {
  for (const [label, text] of Object.entries(values)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
  await pressButton(buttonName);
}
