// Hermes has no Intl.PluralRules, and without it Arabic silently gets the wrong plural.
import 'intl-pluralrules';
