export default {
  en: {
    journalSection: 'Journal',
    dataSection: 'Your data',
    language: 'Language',
    followSystem: 'Follow system',
    version: 'Version %{version}',
  },
  ja: {
    journalSection: '記録',
    dataSection: 'データ',
    language: '言語',
    followSystem: '端末に合わせる',
    version: 'バージョン %{version}',
  },
}
