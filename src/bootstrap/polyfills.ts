// Hermes has neither crypto.getRandomValues nor the Intl.PluralRules that i18next needs.
import 'intl-pluralrules';
import 'react-native-get-random-values';
