import { zodResolver } from '@hookform/resolvers/zod';
import {
  handleSchema,
  LONGEST_BIO,
  LONGEST_DISPLAY_NAME,
  profileDetailsSchema,
  type OwnUser,
} from '@svs/api';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { askFirst } from '@/components/ask-first';
import { Button } from '@/components/button';
import { CategoryChips } from '@/components/category-chips';
import { ChipCloud } from '@/components/chip';
import { Page } from '@/components/page';
import { FieldLabel, FieldNote, FormField } from '@/components/text-field';
import { AccountGate, api, storeOwnUser, useOwnUser } from '@/features/session';
import { LimitedField } from '@/features/social/form-parts';
import { asCallFailure } from '@/utils/call-failure';
import { leaveScreen } from '@/utils/leave-screen';

import { AvatarPicker } from './avatar-picker';

const TITLE = 'Edit profile';
const formSchema = profileDetailsSchema.extend({ handle: handleSchema });

async function saveProfile(user: OwnUser, { handle, ...details }: z.output<typeof formSchema>) {
  if (handle !== user.handle) await api.put('/me/handle', { handle, interests: details.interests });
  await storeOwnUser((await api.patch<OwnUser>('/me', details)).data);
}

function useAskBeforeLeaving(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const question = { title: 'Discard your changes?', message: "They haven't been saved." };
    if (await askFirst({ ...question, agreeLabel: 'Discard', destructive: true })) {
      navigation.dispatch(data.action);
    }
  });
}

function ProfileForm({ user }: { user: OwnUser }) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      // Until a name is chosen, the server gives the handle in its place.
      displayName: user.displayName === user.handle ? '' : user.displayName,
      handle: user.handle ?? '',
      bio: user.bio,
      interests: user.interests,
    },
  });
  const { field: interests, fieldState } = useController({ control, name: 'interests' });
  const isTaken = (error: unknown) => asCallFailure(error).code === 'handle_taken';
  const save = useMutation({
    mutationFn: (values: z.output<typeof formSchema>) => saveProfile(user, values),
    onError: (error) =>
      isTaken(error) && setError('handle', { message: error.message }, { shouldFocus: true }),
  });
  useAskBeforeLeaving(formState.isDirty && !save.isSuccess);
  useEffect(() => {
    if (save.isSuccess) leaveScreen();
  }, [save.isSuccess]);

  return (
    <Page
      scrolls
      title={TITLE}
      footer={
        <>
          <FieldNote error={isTaken(save.error) ? undefined : save.error?.message} />
          <Button
            label="Save"
            busy={save.isPending}
            onPress={handleSubmit((values) => save.mutate(values))}
          />
        </>
      }>
      <AvatarPicker user={user} />
      <LimitedField
        control={control}
        name="displayName"
        label="Name"
        limit={LONGEST_DISPLAY_NAME}
      />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LimitedField control={control} name="bio" label="Bio" limit={LONGEST_BIO} multiline />
      <View>
        <FieldLabel label="Interests" />
        <ChipCloud>
          <CategoryChips
            role="checkbox"
            selected={interests.value}
            onPress={(category) => {
              const others = interests.value.filter((each) => each !== category);
              interests.onChange(
                others.length < interests.value.length ? others : [...others, category],
              );
            }}
          />
        </ChipCloud>
        <FieldNote error={fieldState.error?.message} />
      </View>
    </Page>
  );
}

export function EditProfileScreen() {
  const user = useOwnUser();
  return (
    <AccountGate title={TITLE} purpose="edit your profile">
      {user && <ProfileForm user={user} />}
    </AccountGate>
  );
}
