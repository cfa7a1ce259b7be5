import { useState } from 'react';

import { Section } from '../../components/layout/Section';
import { TextField } from '../../components/primitives/TextField';
import { MAX_NOTE_LENGTH, noteSchema } from '../../domain/input/fieldSchemas';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';

/** Saves as the user types, so that leaving the screen or the app loses nothing. */
export function NoteSection({ subscription }: { subscription: Subscription }) {
  const { t } = useLocalization();
  const { setNote } = useAppActions();
  const [text, setText] = useState(subscription.note);
  const isValid = noteSchema.safeParse(text).success;

  function changeText(newText: string) {
    setText(newText);
    if (noteSchema.safeParse(newText).success) {
      setNote(subscription.id, newText);
    }
  }

  return (
    <Section title={t('detail.note')}>
      <TextField
        label={t('detail.note')}
        placeholder={t('detail.notePlaceholder')}
        multiline
        value={text}
        onChangeText={changeText}
        error={isValid ? undefined : t('detail.noteTooLong', { maxLength: MAX_NOTE_LENGTH })}
      />
    </Section>
  );
}
