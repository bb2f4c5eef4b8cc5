import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { ROUTES } from '../../routes'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { ListGroup, ListRow } from '../core/ListGroup'
import { ScrollContent } from '../core/ScrollContent'
import { AccountCard, CardText } from './AccountCard'

function ExplainerRow({ icon, topic }) {
  const { t } = useTranslator()
  return (
    <View style={styles.row}>
      <Icon name={icon} color='primary' />
      <View style={styles.text}>
        <AppText isBold>{t(`account.explainer.${topic}.title`)}</AppText>
        <AppText variant='label' color='textMuted'>
          {t(`account.explainer.${topic}.body`)}
        </AppText>
      </View>
    </View>
  )
}

export function SignedOutContent() {
  const navigation = useNavigation()
  const { t } = useTranslator()
  return (
    <ScrollContent>
      <AccountCard
        icon='cloud-sync-outline'
        title={t('account.explainer.title')}
        action={{ title: t('account.signIn'), onPress: () => navigation.navigate(ROUTES.signIn) }}
      >
        <CardText>{t('account.explainer.message')}</CardText>
      </AccountCard>
      <ExplainerRow icon='cellphone-link' topic='devices' />
      <ExplainerRow icon='lock-outline' topic='audience' />
      <ExplainerRow icon='email-outline' topic='credentials' />
      <ListGroup>
        <ListRow
          icon='shield-lock-outline'
          title={t('account.explainer.privacy')}
          onPress={() => navigation.navigate(ROUTES.privacy)}
        />
      </ListGroup>
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  text: { flex: 1 },
})
