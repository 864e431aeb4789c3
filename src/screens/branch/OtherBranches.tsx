import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useListBranchesQuery } from '../../api/generated'
import { ListRow, SectionHeader } from '../../components'

type Props = { branchId: string }

export function OtherBranches({ branchId }: Props) {
  const { t } = useTranslation('branch')
  const navigation = useNavigation()
  const branches = useListBranchesQuery().data?.filter(({ id }) => id !== branchId)
  if (!branches?.length) return null
  return (
    <>
      <SectionHeader title={t('otherBranches')} />
      {branches.map(({ id, name, address }) => (
        <ListRow
          key={id}
          chevron
          title={name}
          subtitle={address}
          onPress={() => navigation.navigate('Branch', { branchId: id })}
        />
      ))}
    </>
  )
}
