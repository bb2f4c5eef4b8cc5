export default {
  en: {
    title: 'Privacy',
    audience: {
      title: 'Just for you',
      body: 'Okawari has no sharing, no followers, no ads and no tracking. The location is removed from the photos you add.',
    },
    device: {
      title: 'Without an account',
      body: 'Your dishes, photos and videos stay on this phone, and Okawari sends nothing over the internet. They are left out of iCloud and Google backups too, so create a backup file now and then.',
    },
    cloud: {
      title: 'If you sign in',
      body: 'Your email address, dishes, notes, links, tags, photos, videos and reminders are stored in the cloud, with Google Firebase and our file storage, so that your phones stay in step. They stay there when you sign out. No other user can read them, and dishes that you choose not to merge are never sent.\n\nThey are encrypted on the way, but not end-to-end encrypted: the people who run the servers could access them.\n\nSign-in codes go through our email provider. The servers also see your phone’s IP address, and use it to prevent abuse.',
    },
    backups: {
      title: 'Backup files',
      body: 'A backup file holds your whole journal and has no password. It goes only where you save it, so keep it somewhere private.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'When you delete a dish, Okawari removes its photos and videos from this phone at once. Your photo library is left as it is. The text is erased when you use Okawari 30 days or more later, and any cloud copy about 30 days after the deletion syncs.\n\nTo erase your account and its journal from the cloud now, open Settings, then Account, then “Delete account and cloud data”. To erase the journal on this phone, uninstall Okawari. Backup files stay until you delete them.',
    },
  },
  ja: {
    title: 'プライバシー',
    audience: {
      title: '自分だけの記録',
      body: '「おかわり」には、公開やフォローの機能も、広告も、行動の追跡もありません。追加した写真からは位置情報を取り除きます。',
    },
    device: {
      title: 'ログインしない場合',
      body: '料理の記録、写真、動画はこの端末だけに保存され、インターネットには何も送信しません。iCloudやGoogleの自動バックアップにも含まれないため、ときどきバックアップを作成してください。',
    },
    cloud: {
      title: 'ログインした場合',
      body: '端末間で同期するため、メールアドレス、料理の記録、メモ、リンク、タグ、写真、動画、リマインダーをクラウド（Google Firebaseと運営者のファイル保管先）に保存します。ログアウトしてもクラウドには残ります。ほかのユーザーが見ることはできず、アカウントに追加しなかった記録は送信しません。\n\n通信は暗号化されますが、エンドツーエンド暗号化ではありません。サーバーの運営者は、技術的には内容にアクセスできます。\n\n確認コードはメール配信サービスを通じてお送りします。また、不正利用を防ぐため、端末のIPアドレスを利用します。',
    },
    backups: {
      title: 'バックアップファイル',
      body: 'バックアップファイルにはすべての記録が入っていて、パスワードはかかっていません。自分で選んだ場所にだけ保存されます。ほかの人に見られない場所に保管してください。',
    },
    deletion: {
      title: 'データの削除',
      body: '料理の記録を削除すると、アプリ内の写真と動画はすぐにこの端末から消えます。写真ライブラリの元の写真は残ります。文章は30日を過ぎてからアプリを使ったときに、クラウド上のコピーは削除を同期してから約30日後に消去されます。\n\nアカウントとクラウドの記録を今すぐ消すには、「設定」→「アカウント」→「アカウントとクラウドのデータを削除」を選んでください。この端末の記録をすべて消すには、アプリを削除してください。保存したバックアップファイルは、ご自身で削除するまで残ります。',
    },
  },
}
