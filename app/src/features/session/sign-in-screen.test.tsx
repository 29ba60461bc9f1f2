import { fireEvent, screen } from '@testing-library/react-native';

import { currentPath, openApp } from '@/testing/open-app';

it('asks a guest to sign in before creating', async () => {
  await openApp();
  fireEvent.press(await screen.findByLabelText('Create'));
  await screen.findByText('Create your account');
  expect(currentPath()).toBe('/sign-in');
  fireEvent.press(screen.getByLabelText('Sign up'));
  await screen.findByText('Enter an email address, such as name@example.com.');
});
