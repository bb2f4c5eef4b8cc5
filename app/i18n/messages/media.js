export default {
  en: {
    photo: 'Photo %{position} of %{total}',
    openHint: 'Opens it full screen',
    playVideo: 'Play video, %{position} of %{total}',
    previous: 'Previous photo',
    next: 'Next photo',
    missing: { photo: 'The full photo isn’t on this phone', video: 'The video isn’t on this phone' },
    failed: { photo: 'Couldn’t download this photo', video: 'Couldn’t download this video' },
  },
  ja: {
    photo: '写真 %{position}/%{total}',
    openHint: '全画面で表示します',
    playVideo: '動画を再生 %{position}/%{total}',
    previous: '前の写真',
    next: '次の写真',
    missing: { photo: '元の写真がこの端末にありません', video: '動画がこの端末にありません' },
    failed: { photo: '写真を読み込めませんでした', video: '動画を読み込めませんでした' },
  },
}
