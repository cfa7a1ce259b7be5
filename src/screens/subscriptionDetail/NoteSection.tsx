import { useState } from 'react';
import { View } from 'react-native';

import { Section } from '../../components/layout/Section';
import { TextField } from '../../components/primitives/TextField';
import { useRevealOnFocus } from '../../components/subscriptionForm/FormScrollView';
import { MAX_NOTE_LENGTH, noteSchema } from '../../domain/input/fieldSchemas';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';

/** Saves as the user types, so that leaving the screen or the app loses nothing. */
export function NoteSection({ subscription }: { subscription: Subscription }) {
  const { t } = useLocalization();
  const { setNote } = useAppActions();
  const [text, setText] = useState(subscription.note);
  const { containerRef, focusProps } = useRevealOnFocus();
  const isValid = noteSchema.safeParse(text).success;

  function changeText(newText: string) {
    setText(newText);
    if (noteSchema.safeParse(newText).success) {
      setNote(subscription.id, newText);
    }
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <Section title={t('detail.note')}>
        <TextField
          {...focusProps}
          label={t('detail.note')}
          placeholder={t('detail.notePlaceholder')}
          multiline
          value={text}
          onChangeText={changeText}
          error={isValid ? undefined : t('detail.noteTooLong', { maxLength: MAX_NOTE_LENGTH })}
        />
      </Section>
    </View>
  );
}
