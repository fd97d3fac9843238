// The phone's Hermes has Intl.NumberFormat but no Intl.PluralRules, and this VM
// has no Intl at all. The app's PluralRules polyfill needs only this much.
class NumberFormat {
  format(number) {
    return String(number);
  }

  resolvedOptions() {
    return {};
  }
}

global.Intl = {NumberFormat};
