import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { BranchUpdateResponse } from '../../api/generated'
import { BranchUpdateRow, SectionHeader } from '../../components'

type Props = { updates: BranchUpdateResponse[] }

export function LatestUpdates({ updates }: Props) {
  const { t } = useTranslation(['home', 'common'])
  const navigation = useNavigation()
  if (updates.length === 0) return null
  return (
    <>
      <SectionHeader
        large
        title={t('updates', { branch: updates[0].branch.name })}
        action={{ label: t('common:viewAll'), onPress: () => navigation.navigate('BranchUpdates') }}
      />
      {updates.map((update) => (
        <BranchUpdateRow
          key={update.id}
          update={update}
          onPress={() => navigation.navigate('BranchUpdate', { updateId: update.id })}
        />
      ))}
    </>
  )
}
