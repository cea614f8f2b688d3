import { editAbout, setName } from '@friends/core/people/commands';
import { interestsIn, TypedInterests } from '@friends/core/people/interests';
import { AboutDetails, aboutOf, PersonName } from '@friends/core/people/rows';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { useGo } from '../../navigation/useGo';
import { useScreenForm } from '../../navigation/useScreenForm';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useSave } from '../../session/useRun';
import { FormFooter } from '../../ui/FormFooter';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { hueOf, space } from '../../ui/theme';
import { changedFields } from '../../ui/useForm';
import { BirthdayField, birthdayField } from '../friends/BirthdayField';
import { Interests } from '../friends/Interests';
import { useMe } from './useMe';

const Entered = AboutDetails.extend({ name: PersonName, interests: TypedInterests });

export function EditProfileScreen(): ReactNode {
  const { view } = useSession();
  const { zone } = useDates();
  const go = useGo();
  const save = useSave();
  const me = useMe();
  const [before] = useState(() => {
    const { bio = '', interests = [], birthday = null } = aboutOf(view, me.id)?.data ?? {};
    // Parsed, so that its keys are in the form's order and it counts as unchanged.
    return { name: me.name, bio, interests, birthday: AboutDetails.shape.birthday.parse(birthday) };
  });
  const form = useScreenForm({
    schema: Entered,
    initial: { ...before, interests: before.interests.join(', ') },
    save: saveChanges,
    onSaved: () => go.back(),
  });

  function saveChanges(entered: z.output<typeof Entered>): string | undefined {
    const { name, ...changes } = changedFields(before, entered);
    return (
      (Object.keys(changes).length > 0 ? save(editAbout, { changes, zone }) : undefined) ??
      (name ? save(setName, { name }) : undefined)
    );
  }

  return (
    <Screen
      header={<Header title="Edit profile" onBack={go.back} />}
      footer={<FormFooter form={form} label="Save" />}
    >
      <Section title="Seen by your groups and whoever adds you">
        <TextField label="Your name" autoCapitalize="words" autoComplete="name" {...form.field('name')} />
      </Section>
      <Section title="Seen only by friends">
        <View style={styles.fields}>
          <TextField label="Bio" placeholder="A line or two about you" multiline {...form.field('bio')} />
          <TextField
            label="Interests, with commas between them"
            placeholder="Bouldering, jazz, baking"
            {...form.field('interests')}
          />
          <Interests interests={interestsIn(form.values.interests)} hue={hueOf(me.id)} />
          <BirthdayField {...birthdayField(form)} />
        </View>
      </Section>
      <Text variant="detail" color="muted">
        Friends get a reminder on your birthday. Leave the year out to keep your age to yourself. Nobody is
        shown your e-mail address or number.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.gutter } });
