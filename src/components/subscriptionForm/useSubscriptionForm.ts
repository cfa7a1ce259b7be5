import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  createFormSchema,
  type FormEnvironment,
  type FormValues,
} from '../../domain/subscriptionForm/formSchema';
import type { SubscriptionInput } from '../../domain/subscriptions/subscriptionInput';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { useOverlayActions } from '../overlays/overlayStore';

export interface SubscriptionFormOptions {
  environment: FormEnvironment;
  /** Read on mount only. */
  initialValues: FormValues;
  /** Returns false if nothing was saved, which keeps the form open. */
  save: (input: SubscriptionInput) => boolean;
  /** Runs once, after `save` has succeeded. */
  onSaved: (input: SubscriptionInput) => void;
}

/** Owns the form state, saves at most once, and confirms before unsaved changes are discarded. */
export function useSubscriptionForm(options: SubscriptionFormOptions) {
  const { environment, initialValues, save, onSaved } = options;
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { haptics } = useServices();
  const { showDialog } = useOverlayActions();
  const isSavedRef = useRef(false);

  const resolver = useMemo(() => zodResolver(createFormSchema(environment)), [environment]);
  const form = useForm({ resolver, defaultValues: initialValues, mode: 'onChange' });
  const { trigger, handleSubmit, formState } = form;

  // A name that is prefilled from a search query can be too long.
  const hasPrefilledName = initialValues.name !== '';
  useEffect(() => {
    if (hasPrefilledName) {
      void trigger('name');
    }
  }, [hasPrefilledName, trigger]);

  usePreventRemove(formState.isDirty, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      leaveScreen();
      return;
    }
    showDialog({
      title: t('subscriptionForm.discardTitle'),
      message: t('subscriptionForm.discardMessage'),
      actions: [
        { label: t('subscriptionForm.keepEditing') },
        { label: t('subscriptionForm.discard'), variant: 'dangerText', onPress: leaveScreen },
      ],
    });
  });

  function saveOnce(input: SubscriptionInput) {
    if (isSavedRef.current || !save(input)) {
      return;
    }
    isSavedRef.current = true;
    Keyboard.dismiss();
    haptics.playLightImpact();
    onSaved(input);
  }

  return {
    form,
    hasErrors: Object.keys(formState.errors).length > 0,
    submitForm: () => void handleSubmit(saveOnce)(),
  };
}
