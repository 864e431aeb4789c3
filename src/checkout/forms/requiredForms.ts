import type { CheckoutParticipant, ParticipantForm } from '../../api/generated'

/** One form of one participant. */
export type RequiredForm = { key: string; participant: CheckoutParticipant; form: ParticipantForm }

export function listRequiredForms(participant: CheckoutParticipant): RequiredForm[] {
  return participant.forms.map((form) => ({
    key: `${participant.id}/${form.formId}`,
    participant,
    form,
  }))
}
