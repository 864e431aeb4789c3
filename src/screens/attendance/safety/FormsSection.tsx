import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { SafetySheetResponse, SheetImmunization } from '../../../api/generated'
import {
  BottomSheet,
  isPdf,
  ListRow,
  PdfPreview,
  PhotoPreview,
  SectionHeader,
  Text,
} from '../../../components'
import { formatCalendarDate } from '../../../formatting'
import { spacing } from '../../../theme'

type Props = { sheet: SafetySheetResponse; personName: string }

export function FormsSection({ sheet: { formAnswers, immunizations }, personName }: Props) {
  const { t } = useTranslation(['safety', 'family', 'common'])
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const count = immunizations.length

  function renderImmunization({ id, vaccine, date, fileUrl, fileMediaType }: SheetImmunization) {
    const attachment = fileUrl && fileMediaType ? { url: fileUrl, mimeType: fileMediaType } : null
    const Preview = attachment && isPdf(attachment) ? PdfPreview : PhotoPreview
    return (
      <ListRow
        key={id}
        title={vaccine}
        subtitle={formatCalendarDate(date)}
        trailing={attachment && <Preview attachment={attachment} name={vaccine} />}
      />
    )
  }

  return (
    <>
      <SectionHeader title={t('sheet.forms')} />
      {formAnswers.map(({ label, answer }, index) => (
        <View key={index} accessible style={styles.answerRow}>
          <Text variant="bodySmall" style={styles.question}>
            {label}
          </Text>
          <Text variant="bodySmallMedium" style={styles.answer}>
            {typeof answer === 'string' ? answer : t(answer ? 'common:yes' : 'common:no')}
          </Text>
        </View>
      ))}
      <ListRow
        icon="needle"
        chevron={count > 0}
        title={t('family:immunizations.title')}
        subtitle={count > 0 ? t('family:immunizations.recordCount', { count }) : t('sheet.none')}
        onPress={count > 0 ? () => setIsSheetOpen(true) : undefined}
      />
      <BottomSheet
        visible={isSheetOpen}
        title={t('family:immunizations.title')}
        subtitle={personName}
        onClose={() => setIsSheetOpen(false)}>
        {immunizations.map(renderImmunization)}
      </BottomSheet>
    </>
  )
}

const styles = StyleSheet.create({
  answerRow: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  question: { flex: 1 },
  answer: { maxWidth: '50%', textAlign: 'right' },
})
