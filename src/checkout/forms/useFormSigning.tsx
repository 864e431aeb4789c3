import { useState } from 'react'

import {
  useSignFormsMutation,
  type CheckoutParticipant,
  type FormResponseInput,
} from '../../api/generated'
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
  const [signForms, { error, reset: resetError }] = useSignFormsMutation()
  const [openKey, setOpenKey] = useState<string>()
  const [signerName, setSignerName] = useState('')

  const requiredForms = participants.flatMap(listRequiredForms)
  const unsignedKeys = requiredForms.filter(({ form }) => !form.signature).map(({ key }) => key)
  const currentForm = requiredForms.find(({ key }) => key === openKey)

  // Each signature is saved at once, so a killed app loses at most the open form.
  async function signForm(response: FormResponseInput) {
    const formResponsesCreate = { responses: [response] }
    const result = await signForms({ ...RETURN_STATE, id: registrationId, formResponsesCreate })
    if (result.error) return
    const nextKey = unsignedKeys.find((key) => key !== openKey)
    setSignerName(response.signedName)
    setOpenKey(nextKey)
    if (nextKey === undefined) onAllSigned?.()
  }

  function closeForm() {
    setOpenKey(undefined)
    resetError()
  }

  const formSheet = currentForm && (
    <FormSheet
      // The key includes `version`, so a new version resets the answers and `hasAgreed`.
      key={`${currentForm.key}/${currentForm.form.version}`}
      requiredForm={currentForm}
      signerName={signerName}
      error={error}
      onSign={signForm}
      onClose={closeForm}
    />
  )

  return { unsignedKeys, openForm: setOpenKey, formSheet }
}
