const { CODE_LIFETIME_MINUTES } = require('./SignInCodeStore')

function buildEnglishMail(code) {
  return {
    subject: 'Your Okawari sign-in code',
    text: [
      'Enter this code in Okawari to sign in:',
      code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for a code, you can ignore this email.',
    ].join('\n\n'),
  }
}

function buildJapaneseMail(code) {
  return {
    subject: '「おかわり」の確認コード',
    text: [
      '「おかわり」アプリに、次の確認コードを入力してください。',
      code,
      `このコードは${CODE_LIFETIME_MINUTES}分間、1回だけ使えます。ほかの人には教えないでください。`,
      'お心当たりがない場合は、このメールを破棄してください。',
    ].join('\n\n'),
  }
}

function buildSignInMail(language, code) {
  return language === 'ja' ? buildJapaneseMail(code) : buildEnglishMail(code)
}

module.exports = { buildSignInMail }
