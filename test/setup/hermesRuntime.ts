// Hermes has no Intl.PluralRules, and i18next resolves plural keys differently without it.
Reflect.deleteProperty(Intl, 'PluralRules');
