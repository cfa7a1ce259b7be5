import { useState } from 'react';
import { View } from 'react-native';

import { Section } from '../../components/layout/Section';
import { useDiscardGuard } from '../../components/overlays/useDiscardGuard';
import { TextField } from '../../components/primitives/TextField';
import { useRevealOnFocus } from '../../components/subscriptionForm/FormScrollView';
import { MAX_NOTE_LENGTH, noteSchema } from '../../domain/input/fieldSchemas';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { selectSubscription } from '../../store/selectors/subscriptionSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';

/** Saves as the user types, and asks before text that could not be saved is discarded. */
export function NoteSection({ subscription }: { subscription: Subscription }) {
  const { t } = useLocalization();
  const { setNote } = useAppActions();
  const { containerRef, focusProps } = useRevealOnFocus();
  const isDeleted = useAppStore((state) => selectSubscription(state, subscription.id) === null);
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const text = unsavedText ?? subscription.note;
  const isValid = noteSchema.safeParse(text).success;

  useDiscardGuard(unsavedText !== null && !isDeleted);

  function changeText(newText: string) {
    const isSaved = noteSchema.safeParse(newText).success && setNote(subscription.id, newText);
    setUnsavedText(isSaved ? null : newText);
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
