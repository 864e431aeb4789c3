import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Notice, useSnackbar } from '../../components'
import { useCheckoutQuery } from '../../checkout/useCheckoutQuery'
import { useFormSigning } from '../../checkout/forms/useFormSigning'
import { spacing } from '../../theme'

type Props = { registrationId: string }

/** A confirmed program has unsigned forms after a front desk registration or a new form version. */
export function UnsignedFormsNotice({ registrationId }: Props) {
  const { t } = useTranslation('wizard')
  const showSnackbar = useSnackbar()
  const { query } = useCheckoutQuery(registrationId)
  const { unsignedKeys, openForm, formSheet } = useFormSigning({
    registrationId,
    participants: query.currentData?.participants ?? [],
    onAllSigned: () => showSnackbar(t('forms.allSigned')),
  })

  return (
    <>
      {unsignedKeys.length > 0 && (
        <Notice
          tone="warning"
          icon="file-sign"
          message={t('forms.unsignedCount', { count: unsignedKeys.length })}
          action={{ label: t('forms.unsigned'), onPress: () => openForm(unsignedKeys[0]) }}
          style={styles.notice}
        />
      )}
      {formSheet}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
})
