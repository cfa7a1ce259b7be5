type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/**
 * The Japanese shape of English messages. Plural keys lose their suffix, because Hermes has no
 * `Intl.PluralRules` and i18next would then look for a `_one` form.
 */
export type Translation<Messages> = {
  [Key in keyof Messages as WithoutPluralSuffix<Key>]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};
