import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DeletionBlockerResponse } from '../../api/generated'
import { Icon, ListRow, SectionHeader } from '../../components'
import { useOpenTarget } from '../../navigation/useOpenTarget'
import { tones } from '../../theme'

type Props = { blockers: readonly DeletionBlockerResponse[] }

export function DeletionBlockers({ blockers }: Props) {
  const { t } = useTranslation('settings')
  const openTarget = useOpenTarget()

  return (
    <View>
      <SectionHeader flush title={t('deletion.blockersTitle')} />
      {blockers.map(({ message, target }) => (
        <ListRow
          key={message}
          flush
          leading={<Icon name="alert-outline" color={tones.warning.foreground} />}
          title={message}
          titleVariant="body"
          chevron={target !== null}
          onPress={target ? () => openTarget(target) : undefined}
        />
      ))}
    </View>
  )
}
