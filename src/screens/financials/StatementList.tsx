import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { StatementSummary } from '../../api/generated'
import { describeStatement, type PdfDocument } from '../../checkout/documents'
import { Text } from '../../components'
import { spacing } from '../../theme'
import { AmountRow } from './AmountRow'

type Props = { statements: StatementSummary[]; onSelect: (pdf: PdfDocument) => void }

export function StatementList({ statements, onSelect }: Props) {
  const { t } = useTranslation('documents')
  return (
    <>
      {statements.map((statement) => {
        const pdf = describeStatement(statement)
        return (
          <AmountRow
            key={statement.year}
            icon="file-document-outline"
            title={pdf.title}
            subtitle={pdf.subtitle}
            amountCents={statement.totalCents}
            currency={statement.currency}
            onPress={() => onSelect(pdf)}
          />
        )
      })}
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {t(statements.length > 0 ? 'statementsHint' : 'noStatements')}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
})
