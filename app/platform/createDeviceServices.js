import * as Linking from 'expo-linking'
import PagerView from 'react-native-pager-view'

import { createConnectivity } from './connectivity'
import { documentGateway } from './documentGateway'
import { fileStorage } from './fileStorage'
import { mediaPicker } from './mediaPicker'
import { mediaProcessor } from './mediaProcessor'
import { createNotifier } from './notifier'
import { openSqlConnection } from './sqlConnection'
import { systemServices } from './systemServices'

/** Returns every member of `Services` except `cloud`. */
export function createDeviceServices() {
  return {
    ...systemServices,
    connectivity: createConnectivity(),
    openSqlConnection,
    fileStorage,
    mediaPicker,
    mediaProcessor,
    notifier: createNotifier(),
    documentGateway,
    linking: { openUrl: Linking.openURL, openSettings: Linking.openSettings },
    Pager: PagerView,
  }
}
