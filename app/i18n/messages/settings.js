export default {
  en: {
    title: 'Settings',
    journalSection: 'Journal',
    dataSection: 'Your data',
    language: 'Language',
    followSystem: 'Follow system',
    version: 'Version %{version}',
  },
  ja: {
    title: '設定',
    journalSection: '記録',
    dataSection: 'データ',
    language: '言語',
    followSystem: '端末に合わせる',
    version: 'バージョン %{version}',
  },
}
