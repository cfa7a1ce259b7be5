import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  createFormSchema,
  type FormEnvironment,
  type FormValues,
} from '../../domain/subscriptionForm/formSchema';
import type { SubscriptionInput } from '../../domain/subscriptions/subscriptionInput';
import { useServices } from '../../services/useServices';
import { useDiscardGuard } from '../overlays/useDiscardGuard';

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
  const { haptics } = useServices();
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

  useDiscardGuard(formState.isDirty, isSavedRef);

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
