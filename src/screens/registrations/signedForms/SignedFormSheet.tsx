import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SignedForm } from '../../../api/generated'
import { BottomSheet, Notice, Text } from '../../../components'
import { formatFullName } from '../../../formatting'

type Props = { form: SignedForm; signatureText: string; onClose: () => void }

export function SignedFormSheet({ form, signatureText, onClose }: Props) {
  const { t } = useTranslation(['registrations', 'wizard', 'common'])

  function formatAnswer(answer: string | boolean | undefined): string {
    if (typeof answer === 'boolean') return t(answer ? 'common:yes' : 'common:no')
    return answer ?? t('signedForms.unanswered')
  }

  return (
    <BottomSheet
      visible
      padded
      title={form.title}
      subtitle={t('wizard:forms.forPerson', { name: formatFullName(form.person) })}
      onClose={onClose}>
      <Text selectable variant="bodySmall">
        {form.body}
      </Text>
      {form.questions.map(({ id, label }) => (
        <View key={id} accessible>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="bodyMedium">{formatAnswer(form.signature.answers[id])}</Text>
        </View>
      ))}
      <Notice tone="success" message={signatureText} />
    </BottomSheet>
  )
}
