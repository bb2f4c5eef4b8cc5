export default {
  en: {},
  ja: {},
}
