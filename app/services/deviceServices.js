// The interfaces of the services that an entry point passes to <App>. This file has no runtime code.

/**
 * @typedef {object} Services
 * @property {() => Promise<SqlConnection>} openSqlConnection
 * @property {FileStorage} fileStorage
 * @property {MediaPicker} mediaPicker
 * @property {MediaProcessor} mediaProcessor
 * @property {Notifier} notifier
 * @property {DocumentGateway} documentGateway
 * @property {Connectivity} connectivity
 * @property {AppLifecycle} appLifecycle
 * @property {SettingsStorage} settingsStorage
 * @property {{ getLocales: () => { languageCode, regionCode }[] }} localization System locales in order of preference,
 *   such as `en` and `GB`. Either code can be `null`.
 * @property {{ openUrl: (url: string) => Promise<void>, openSettings: () => Promise<void> }} linking
 * @property {{ playSelection: () => void, playSuccess: () => void }} haptics
 * @property {Clock} clock
 * @property {() => string} generateId Returns a random UUID.
 * @property {string} appVersion
 * @property {import('react').ComponentType} Pager react-native-pager-view, limited to the props `style`, `testID`,
 *   `scrollEnabled` and `onPageSelected`.
 * @property {import('./cloudServices').Cloud | null} cloud `null` in a build that has no Firebase settings.
 */

/**
 * The subset of expo-sqlite's `SQLiteDatabase` that the app calls. `parameters` is an array for `?` placeholders.
 * @typedef {object} SqlConnection
 * @property {(sql: string) => Promise<void>} execAsync
 * @property {(sql: string, parameters: unknown[]) => Promise<{ changes: number }>} runAsync
 * @property {(sql: string, parameters: unknown[]) => Promise<object[]>} getAllAsync
 * @property {() => Promise<void>} closeAsync
 */

/**
 * The app's private files. A `path` is relative to the storage root, such as `media/<id>.jpg`. A `uri` is absolute and
 * valid for this launch only. Operations that write create parent directories and replace an existing file.
 * @typedef {object} FileStorage
 * @property {(path: string) => string} getUri Does not check that the file exists.
 * @property {(path: string) => Promise<number | null>} getFileSize Resolves to `null` for a missing file.
 * @property {(temporaryUri: string, path: string) => Promise<void>} importFile Moves a temporary file into storage.
 * @property {(sourcePath: string, destinationPath: string) => Promise<void>} moveFile
 * @property {(path: string) => Promise<void>} deleteFile Accepts a missing file.
 * @property {(path: string) => Promise<void>} deleteDirectory Recursive. Accepts a missing directory.
 * @property {(temporaryUri: string) => Promise<void>} deleteTemporaryFile Accepts a missing file, and never deletes a
 *   file outside the app's temporary directories.
 * @property {(path: string) => Promise<string[]>} listFileNames Resolves to `[]` for a missing directory.
 * @property {() => Promise<number>} getFreeBytes
 * @property {(uri: string) => Promise<FileReader>} openReader Takes a URI from `getUri` or `pickFile`.
 * @property {(path: string) => Promise<FileWriter>} openWriter
 *
 * @typedef {object} FileReader
 * @property {number} size
 * @property {(offset: number, length: number) => Promise<Uint8Array>} read Returns fewer bytes at the end of the file.
 * @property {() => Promise<void>} close
 *
 * @typedef {object} FileWriter
 * @property {(bytes: Uint8Array) => Promise<void>} write Appends.
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} MediaPicker
 * @property {(options: { selectionLimit: number }) => Promise<PickerResult>} pickFromLibrary
 * @property {(kind: 'photo' | 'video') => Promise<PickerResult>} captureWithCamera
 * @property {() => Promise<PickedAsset[]>} getPendingAssets The result of a picker behind which Android killed the app.
 *
 * @typedef {{ status: 'picked' | 'cancelled' | 'permissionDenied', assets: PickedAsset[] }} PickerResult
 *
 * @typedef {object} PickedAsset
 * @property {string} uri A temporary file.
 * @property {'photo' | 'video'} kind
 * @property {number} bytes
 * @property {number | null} durationSec
 * @property {string | null} takenOn The calendar date (YYYY-MM-DD) in the photo's EXIF data.
 */

/**
 * Each result is a new temporary file; the source is left unchanged.
 * @typedef {object} MediaProcessor
 * @property {(uri: string) => Promise<ProcessedFile>} compressPhoto An upright JPEG without metadata.
 * @property {(uri: string, options: { onProgress: (fraction: number) => void, signal: AbortSignal }) =>
 *   Promise<ProcessedFile>} compressVideo A 720p MP4.
 * @property {(uri: string, kind: 'photo' | 'video') => Promise<ProcessedFile>} createThumbnail A JPEG.
 *
 * @typedef {{ uri: string, width: number, height: number }} ProcessedFile
 */

/**
 * Local weekly notifications.
 * @typedef {object} Notifier
 * @property {(options: { shouldRequest: boolean, channelName: string }) =>
 *   Promise<'granted' | 'denied' | 'undetermined'>} permission Shows the system prompt only if `shouldRequest` is true.
 * @property {(request: { weekday: number, hour: number, minute: number, title: string, body: string }) =>
 *   Promise<string>} schedule `weekday` is ISO (1 is Monday). Resolves to the notification id.
 * @property {(notificationId: string) => Promise<void>} cancel
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(listener: () => void) => () => void} subscribeToTaps Also reports, once, a tap that launched the app.
 *   Returns the function that unsubscribes.
 * @property {(() => Promise<void>) | null} openExactAlarmSettings Opens "Alarms & reminders" on Android 14 and later,
 *   and is `null` elsewhere. Until the user allows the app there, a notification can be an hour late. The app cannot read
 *   that setting, and it applies only to notifications that are scheduled afterwards.
 */

/**
 * Exchanges files with other apps.
 * @typedef {object} DocumentGateway
 * @property {() => Promise<{ uri: string } | null>} pickFile Resolves to `null` when cancelled. `uri`
 *   is a temporary copy, which takes time to make and which the caller deletes.
 * @property {(uri: string) => Promise<void>} shareFile Cannot report whether the file was saved.
 * @property {(uri: string) => Promise<boolean>} saveToDirectory Asks for a directory and copies the file into it.
 *   Resolves to `false` when cancelled.
 */

/**
 * @typedef {object} Connectivity
 * @property {() => Promise<boolean>} isConnected
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe
 */

/**
 * @typedef {object} AppLifecycle
 * @property {(listener: (state: 'foreground' | 'background') => void) => () => void} subscribe
 */

/**
 * The subset of AsyncStorage that the app calls.
 * @typedef {object} SettingsStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/**
 * @typedef {object} Clock
 * @property {() => number} now Milliseconds since the epoch.
 * @property {(callback: () => void, delayMs: number) => () => void} startTimer Returns the function that cancels it.
 */
