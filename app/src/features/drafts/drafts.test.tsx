import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fileStore } from '@/features/media';
import { storedTakeNotes } from '@/features/camera/takes/unsaved-takes';
import { loadPosts } from '@/features/posting/stored-posts';
import { secretStore } from '@/features/session/secret-store';
import { serverOrigin } from '@/features/session/server-address';
import { readStoredSession } from '@/features/session/session-store';
import { signInForTest } from '@/testing/accounts';
import { draftOf } from '@/testing/drafts';
import { keepClip } from '@/testing/footage';
import { openApp } from '@/testing/open-app';
import STORED from '@/testing/stored/format-1.json';

import { sweepFiles } from './clear-files';
import { changeDraft, discardDraft, findDraft, loadDrafts, useShelf } from './draft-store';

const press = async (label) => fireEvent.press(await screen.findByLabelText(label));
const storedNames = async (ownerId) => {
  await act(() => loadDrafts(ownerId));
  return Object.values(useShelf.getState().drafts)
    .map(({ name }) => name)
    .sort();
};

let account;
let clip;
beforeEach(async () => {
  jest.restoreAllMocks();
  account = await signInForTest();
  clip = await keepClip();
});

it('lists drafts, and renames, duplicates, swipes away and brings back one', async () => {
  await draftOf({ clip }, { name: 'होली <b>' });
  await openApp('/drafts');
  await screen.findByText(/^1 clip · 0:04 · /);

  await press('More for होली <b>');
  await press('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Holi ');
  await press('Save');
  await press('More for Holi');
  await press('Duplicate');
  await screen.findByText('Holi copy');

  const swipe = (translationX) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('swipe Holi'), [
        { translationX },
        { state: 5, translationX },
      ]),
    );
  await swipe(-40);
  expect(await storedNames(account.id)).toEqual(['Holi', 'Holi copy']);
  await swipe(-200);
  const undo = await screen.findByText('Undo');
  expect(await storedNames(account.id)).toEqual(['Holi copy']);
  fireEvent.press(undo);
  await screen.findByText('Holi');
  expect(await storedNames(account.id)).toEqual(['Holi', 'Holi copy']);
});

it('explains a damaged draft and a missing clip, and shows each account only its own', async () => {
  await draftOf({ clip }, { name: 'Theirs' });
  const { id } = await signInForTest();
  await draftOf({ clip }, { name: 'Whole' });
  const lost = await draftOf({}, { name: 'Lost' });
  await fileStore.remove(lost.edit.segments[0].uri);
  await AsyncStorage.setItem(`draft:${id}:torn`, '{"version":1,"edit":{"segm');
  await loadDrafts(id);

  await openApp('/drafts');
  await screen.findByText("This draft can't be opened");
  await screen.findByText(/^1 file no longer on this device/);
  expect(screen.getByText('Whole')).toBeTruthy();
  expect(screen.queryByText('Theirs')).toBeNull();
});

it('says so when a draft cannot be stored, and keeps it open', async () => {
  const { id } = await draftOf({ clip });
  await openApp('/drafts');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await act(() =>
    expect(changeDraft(id, (draft) => ({ ...draft, name: 'Kept' }))).rejects.toThrow(),
  );
  await waitFor(() => expect(screen.getByText(/couldn't be saved/)).toBeTruthy());
  expect(findDraft(id).name).toBe('Kept');
});

it('clears away only the files that nothing uses', async () => {
  const [deleted, damaged] = [await keepClip(), await keepClip()];
  await draftOf({ clip });
  await discardDraft((await draftOf({ clip: deleted })).id);
  await AsyncStorage.setItem(
    `draft:${account.id}:torn`,
    `{"edit":{"segments":[{"uri":"${damaged.uri}`,
  );
  await signInForTest();

  await sweepFiles();
  expect(await fileStore.list()).toContain(deleted.uri);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 60 * 60 * 1000);
  await sweepFiles();
  const left = await fileStore.list();
  expect([clip, damaged, deleted].map(({ uri }) => left.includes(uri))).toEqual([
    true,
    true,
    false,
  ]);
});

it('opens whole a draft and a queued post that format 1 stored', async () => {
  const [draft, post] = [STORED.draft, STORED.post].map((record) => ({
    ...record,
    ownerId: account.id,
  }));
  await AsyncStorage.setItem(`draft:${account.id}:${draft.id}`, JSON.stringify(draft));
  await AsyncStorage.setItem(`post:${account.id}:${post.id}`, JSON.stringify(post));
  await loadDrafts(account.id);
  expect(findDraft(draft.id)).toMatchObject(draft);
  expect(await loadPosts(post.ownerId)).toMatchObject([post]);
});

it('opens the note of an interrupted take, and a sign-in, that format 1 stored', async () => {
  const { takeNote, tokens, user } = STORED;
  const note = { ...takeNote, ownerId: user.id };
  await AsyncStorage.setItem(`unsaved-take:${user.id}:${note.plan.takeId}`, JSON.stringify(note));
  expect(await storedTakeNotes(user.id)).toMatchObject([note]);

  await secretStore.setItem(
    'session-tokens',
    JSON.stringify({ ...tokens, origin: serverOrigin() }),
  );
  await AsyncStorage.setItem('session-user', JSON.stringify(user));
  expect(await readStoredSession()).toMatchObject({ ...tokens, user });
});
