import { createNextState } from '@reduxjs/toolkit'
import type { PersistedState } from 'redux-persist'

type StoredAdult = { id: string; name: string; phone: string | null; relationship: string | null }
type StoredSheet = {
  personId: string
  emergencyContacts: StoredAdult[]
  pickupAdults: StoredAdult[]
}
type StoredState = NonNullable<PersistedState> & {
  safetySheets?: { sheets: StoredSheet[] }[]
  incidentDraft?: { values: object } | null
}

/** Gives stored safety sheets and the incident draft the fields that they have since gained. */
export function addSafetyFields(state: StoredState | undefined): PersistedState {
  return createNextState(state, (draft) => {
    draft?.safetySheets
      ?.flatMap(({ sheets }) => sheets)
      .forEach((sheet) => Object.assign(sheet, deriveSheetFields(sheet)))
    if (draft?.incidentDraft) Object.assign(draft.incidentDraft.values, { personIds: [] })
  })
}

function deriveSheetFields({ personId, emergencyContacts, pickupAdults }: StoredSheet) {
  const emergencyIds = emergencyContacts.map(({ id }) => id)
  const pickupOnlyContacts = pickupAdults
    .filter(({ id, relationship }) => relationship !== null && !emergencyIds.includes(id))
    .map((adult) => ({ ...adult, personId, isEmergency: false, isPickup: true }))
  return {
    guardians: pickupAdults
      .filter(({ relationship }) => relationship === null)
      .map(({ id, name, phone }) => ({ personId: id, name, phone, isPickup: true })),
    otherContacts: [...emergencyContacts, ...pickupOnlyContacts],
    photoUri: null,
    hasPickupAlert: false,
    isPhoneMissing: false,
    pickupRestrictions: [],
    formAnswers: [],
    immunizations: [],
    doses: [],
  }
}
