import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { FormResponseInput } from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import { useMe } from '../../api/MeContext'
import {
  BottomSheet,
  Button,
  CheckboxField,
  FormLock,
  Text,
  TextField,
  useOfflineReason,
  useSheetDiscardGuard,
  WriteNotice,
  type WriteStatus,
} from '../../components'
import { formatFullName } from '../../formatting'
import { radii, spacing, useStyles, type Theme } from '../../theme'
import { QuestionField, type SignatureValues } from './QuestionField'
import type { RequiredForm } from './requiredForms'

const SIGNATURE_PATTERN = /\p{Letter}.*\p{Letter}/u

type Props = {
  requiredForm: RequiredForm
  /** The name typed on the previous form, or an empty string. */
  signerName: string
  write: WriteStatus
  onSign: (response: FormResponseInput) => Promise<void>
  onClose: () => void
}

export function FormSheet({ requiredForm, signerName, write, onSign, onClose }: Props) {
  const { participant, form } = requiredForm
  const { formId, version, questions, signature, lastAnswers } = form
  const { t } = useTranslation('wizard')
  const styles = useStyles(createStyles)
  const isOwnForm = participant.id === useMe().personId
  const offlineReason = useOfflineReason()
  const { control, formState, handleSubmit } = useForm<SignatureValues>({
    defaultValues: {
      answers: questions.map(({ id }) => (signature?.answers ?? lastAnswers)[id] ?? ''),
      hasAgreed: false,
      signedName: signerName,
    },
  })
  const { isDirty, isSubmitting } = formState
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty,
    isSubmitting,
    onClose,
  })
  const name = participant.firstName

  function submitSignature({ answers, signedName }: SignatureValues) {
    return onSign({
      personId: participant.id,
      formId,
      version,
      answers: Object.fromEntries(questions.map(({ id }, index) => [id, answers[index]])),
      signedName,
    })
  }

  return (
    <BottomSheet
      visible
      padded
      title={form.title}
      subtitle={t('forms.forPerson', { name: formatFullName(participant) })}
      onClose={requestClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={signature ? t('forms.signAgain') : t('forms.sign')}
            loading={isSubmitting || write.isLocked}
            disabledReason={offlineReason}
            onPress={handleSubmit(submitSignature)}
          />
        </>
      }>
      <View style={styles.body}>
        <Text selectable variant="bodySmall">
          {form.body}
        </Text>
      </View>
      <FormLock isLocked={write.isLocked}>
        {questions.map((question, index) => (
          <QuestionField key={question.id} control={control} question={question} index={index} />
        ))}
        <CheckboxField
          control={control}
          name="hasAgreed"
          label={isOwnForm ? t('forms.agree') : t('forms.agreeFor', { name })}
          hint={form.isAnnual ? t('forms.annual') : undefined}
          required={t('forms.agreementRequired')}
        />
        <TextField
          control={control}
          name="signedName"
          label={t('forms.signedName')}
          hint={t('forms.signedNameHint')}
          required={t('forms.signedNameRequired')}
          rules={{ pattern: { value: SIGNATURE_PATTERN, message: t('forms.signedNameRequired') } }}
          maxLength={requestLimits.FormResponseInput.signedName.maxLength}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormLock>
      {discardSheet}
    </BottomSheet>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    body: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  })
}
