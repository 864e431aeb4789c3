import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CheckoutParticipant, FormResponseInput } from '../../api/generated'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'
import { RETURN_STATE } from '../checkoutApi'
import { FormSheet } from './FormSheet'
import { listRequiredForms } from './requiredForms'

type Options = {
  registrationId: string
  participants: CheckoutParticipant[]
  onAllSigned?: () => void
}

/** Opens a form in the returned sheet, and the next unsigned one after each signature. */
export function useFormSigning(options: Options) {
  const { registrationId, participants, onAllSigned } = options
  const { t } = useTranslation('requests')
  const [signForms, write] = useAwaitedWrite('signForms', registrationId)
  const [error, setError] = useState<unknown>()
  const [openKey, setOpenKey] = useState<string>()
  const [signerName, setSignerName] = useState('')

  const requiredForms = participants.flatMap(listRequiredForms)
  const unsignedKeys = requiredForms.filter(({ form }) => !form.signature).map(({ key }) => key)
  const currentForm = requiredForms.find(({ key }) => key === openKey)

  // Each signature is saved at once, so a killed app loses at most the open form.
  async function signForm(response: FormResponseInput) {
    const formResponsesCreate = { responses: [response] }
    setError(undefined)
    try {
      await signForms(
        { ...RETURN_STATE, id: registrationId, formResponsesCreate },
        t('subjects.signature'),
      )
    } catch (signingError) {
      setError(signingError)
      return
    }
    const nextKey = unsignedKeys.find((key) => key !== openKey)
    setSignerName(response.signedName)
    setOpenKey(nextKey)
    if (nextKey === undefined) onAllSigned?.()
  }

  function closeForm() {
    setOpenKey(undefined)
    setError(undefined)
  }

  const formSheet = currentForm && (
    <FormSheet
      // The key includes `version`, so a new version resets the answers and `hasAgreed`.
      key={`${currentForm.key}/${currentForm.form.version}`}
      requiredForm={currentForm}
      signerName={signerName}
      write={{ ...write, error }}
      onSign={signForm}
      onClose={closeForm}
    />
  )

  return { unsignedKeys, openForm: setOpenKey, formSheet }
}
