// The rendered app, worked by what a person reads on it. The last match is the topmost screen's.
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

const sees = async (words) => (await screen.findAllByText(words)).at(-1);

const control = async (name, role = 'button') =>
  (await screen.findAllByRole(role, {name})).at(-1);

const enter = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const hit = async (name, role = 'button') => {
  await waitFor(() =>
    expect(screen.getAllByRole(role, {name}).at(-1)).toBeEnabled(),
  );
  await userEvent.press(await control(name, role));
};

export {control, enter, hit, sees};
