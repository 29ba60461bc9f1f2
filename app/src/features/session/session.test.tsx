import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';

import { addUser, signInForTest } from '@/testing/accounts';
import { currentPath, openApp } from '@/testing/open-app';
import { otherServer } from '@/testing/other-server';

import { api, apiGet } from './api-client';
import { serverOrigin, usableOrigin, useServerAddress } from './server-address';
import { currentSession, forgetSession, readStoredSession, storeSession } from './session-store';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (label) => fireEvent.press(screen.getByLabelText(label));

beforeEach(async () => {
  useServerAddress.setState({ origin: process.env.STAND_IN_URL });
  await forgetSession();
});

describe('a newcomer', () => {
  it('signs up, is told that a handle is taken, chooses another and lands on Home', async () => {
    const { handle: taken } = await addUser();
    await openApp();
    fireEvent.press(await screen.findByLabelText('Create'));
    await screen.findByText('Create your account');
    press('Sign up');
    await screen.findByText('Enter an email address, such as name@example.com.');

    type('Email', ` New.${taken}@Example.com `);
    type('Password', 'a long password');
    press('Sign up');
    await screen.findByText('Make it yours');
    type('Handle', taken);
    press('Continue');
    await screen.findByText('Choose 1 to 5 interests.');
    press('Music');
    press('Continue');
    await screen.findByText('That handle is taken.');

    type('Handle', `@N_${taken}`);
    press('Continue');
    await waitFor(() => expect(currentPath()).toBe('/'));
    const { user, refreshToken } = await readStoredSession();
    expect(user).toMatchObject({
      email: `new.${taken}@example.com`,
      handle: `n_${taken}`,
      interests: ['music'],
    });
    expect([...keychain.values()].join()).toContain(refreshToken);
  });

  it('is offered Retry when the server cannot be reached', async () => {
    const gone = await otherServer((request) => request.destroy());
    await openApp('/sign-in');
    act(() => useServerAddress.setState({ origin: gone.origin }));
    type('Email', 'someone@example.com');
    type('Password', 'a long password');
    press('Sign up');
    await screen.findByText("You're offline");
    expect(screen.getByLabelText('Retry')).toBeTruthy();
    expect(screen.getByLabelText('Email').props.value).toBe('someone@example.com');
  });
});

describe('a password', () => {
  it('is changed from Settings, once the current one is right', async () => {
    const { email, password } = await signInForTest();
    await openApp('/settings');
    fireEvent.press(await screen.findByLabelText('Change password'));
    fireEvent.changeText(await screen.findByLabelText('Current password'), 'a wrong guess');
    type('New password', 'a new long password');
    press('Save');
    await screen.findByText('That is not your current password.');

    expect(screen.getByLabelText('Current password').props.secureTextEntry).toBe(true);
    fireEvent.press(screen.getAllByLabelText('Show what you typed')[0]);
    expect(screen.getByLabelText('Current password').props.secureTextEntry).toBe(false);
    type('Current password', password);
    press('Save');
    await screen.findByText('Your password is changed');
    expect((await apiGet('/me')).email).toBe(email);
    const { data } = await api.post('/auth/login', { email, password: 'a new long password' });
    expect(data.user.email).toBe(email);
  });
});

describe('the client', () => {
  it('refreshes once for calls that are refused together, and repeats them', async () => {
    const { id } = await signInForTest();
    await storeSession({ ...currentSession(), accessToken: 'expired' });
    const paths = [];
    const watcher = api.interceptors.request.use((config) => (paths.push(config.url), config));
    const replies = await Promise.all([apiGet('/me'), apiGet('/me'), apiGet('/me')]);
    api.interceptors.request.eject(watcher);
    expect(replies.map((user) => user.id)).toEqual([id, id, id]);
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('signs out when the refresh is refused too', async () => {
    await signInForTest();
    await storeSession({ ...currentSession(), accessToken: 'expired', refreshToken: 'revoked' });
    await expect(apiGet('/me')).rejects.toMatchObject({ status: 401 });
    expect(currentSession()).toBeNull();
    expect(keychain.size).toBe(0);
  });

  it('stays signed in when the refresh only fails to arrive', async () => {
    await signInForTest();
    const flaky = await otherServer((request, response) => {
      if (request.url === '/auth/refresh') return request.destroy();
      response.writeHead(401, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ error: { code: 'unauthorized', message: 'Sign in.' } }));
    });
    useServerAddress.setState({ origin: flaky.origin });
    await expect(apiGet('/me')).rejects.toMatchObject({ code: 'offline' });
    expect(currentSession()).not.toBeNull();
  });

  it('tells a slow server from an absent one', async () => {
    const slow = await otherServer(() => undefined);
    useServerAddress.setState({ origin: slow.origin });
    expect(api.defaults.timeout).toBe(15_000);
    await expect(api.get('/me', { timeout: 50 })).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('a link to another server', () => {
  it('changes nothing until it is confirmed, and takes no token along', async () => {
    const info = { product: 'short-video-sharing', publicUrl: '', googleClientId: null };
    const other = await otherServer((request, response) => {
      response.writeHead(request.url === '/server' ? 200 : 503, {
        'content-type': 'application/json',
      });
      response.end(JSON.stringify(info));
    });
    await signInForTest();
    await openApp(`/connect?server=${encodeURIComponent(other.origin)}`);
    expect((await screen.findByLabelText('Server address')).props.value).toBe(other.origin);
    expect(other.requests).toEqual([]);

    press('Connect');
    await waitFor(() => expect(currentPath()).toBe('/'));
    expect(serverOrigin()).toBe(other.origin);
    expect(currentSession()).toBeNull();
    expect(other.requests.filter((request) => request.authorization)).toEqual([]);
  });

  it('is refused in a release build unless it is https', () => {
    global.__DEV__ = false;
    const origins = [
      'http://videos.example',
      ' Videos.Example/watch ',
      'https://a.example@b.example',
      'ftp://a',
      '',
    ].map(usableOrigin);
    global.__DEV__ = true;
    expect(origins).toEqual([null, 'https://videos.example', 'https://b.example', null, null]);
  });
});
