import globals from 'globals';

const words = text => text.trim().split(/\s+/);

const FROM_HERMES = words(`
  atob btoa Intl.Collator Intl.DateTimeFormat Intl.NumberFormat Intl.getCanonicalLocales`);

const FROM_REACT_NATIVE = words(`
  AbortController Blob DOMException FileReader FormData URLSearchParams XMLHttpRequest
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch
  navigator.product performance process process.env queueMicrotask requestAnimationFrame
  requestIdleCallback setImmediate setInterval setTimeout window RN$Bridgeless
  regeneratorRuntime nativePerformanceNow __d __r __METRO_GLOBAL_PREFIX__`);

const FROM_POLYFILLS = words('Intl.PluralRules crypto.getRandomValues');

export const ON_PHONES = new Set([
  ...Object.keys(globals.es2021),
  ...FROM_HERMES,
  ...FROM_REACT_NATIVE,
  ...FROM_POLYFILLS,
]);

/** Other names that libraries use without testing for them, and why that is harmless. */
export const HARMLESS = {
  // It defines this one itself.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  // In its threaded functions, which Linnet does not call.
  fflate: words('URL Worker postMessage'),
  // In its search for numbers inside text, which Linnet does not call.
  'libphonenumber-js': words(`
    Character CountryCodeSource MetadataManager NON_DIGITS_PATTERN formatNumber
    normalizeDigits util`),
  // In its test helpers and its browser version.
  'react-native-reanimated': words(
    'jest location navigator.userAgent navigator.vendor',
  ),
};
