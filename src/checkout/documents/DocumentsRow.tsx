import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useListStatementsQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { ListRow } from '../../components'
import { getToday } from '../../formatting'

/** The link to Statements and receipts, which announces the latest completed year's statement. */
export function DocumentsRow() {
  const { t } = useTranslation('documents')
  const navigation = useNavigation()
  const currentYear = parseInt(getToday(useMe().homeBranch.timezone), 10)
  const statement = useListStatementsQuery().currentData?.find(({ year }) => year < currentYear)
  return (
    <ListRow
      chevron
      icon="file-document-outline"
      title={t('title')}
      subtitle={statement ? t('statementReady', { year: statement.year }) : t('hint')}
      onPress={() => navigation.navigate('Documents')}
    />
  )
}
