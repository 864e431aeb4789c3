import type { HealthRecordResponse, HealthRecordUpdate, MedicationInput } from '../../api/generated'

export type HealthFormValues = {
  // useFieldArray needs objects, not strings.
  allergies: { text: string }[]
  medications: MedicationInput[]
  conditions: string
}

/** The part of the surrounding FormProvider's values that the health fields know about. */
export type HealthFormContext = Record<string, HealthFormValues>

export type HealthFieldsProps = {
  /** The path of a `HealthFormValues` in the form, such as `participants.0`. */
  name: string
}

export const BLANK_ALLERGY = { text: '' }
export const BLANK_MEDICATION = { name: '', dose: '' }

/** An empty list gets one blank row, so that the member can start typing at once. */
export function createHealthFormValues(record: HealthRecordResponse): HealthFormValues {
  const { allergies, medications, conditions } = record
  return {
    allergies: allergies.length > 0 ? allergies.map((text) => ({ text })) : [BLANK_ALLERGY],
    medications: medications.length > 0 ? medications : [BLANK_MEDICATION],
    conditions,
  }
}

/** Drops blank rows. */
export function createHealthRecordUpdate(values: HealthFormValues): HealthRecordUpdate {
  return {
    allergies: values.allergies.map(({ text }) => text).filter((text) => text.trim() !== ''),
    medications: values.medications.filter(({ name }) => name.trim() !== ''),
    conditions: values.conditions,
  }
}

export function describeHealthSection(
  values: HealthFormValues,
  section: keyof HealthFormValues,
): string {
  const entries = {
    allergies: values.allergies.map(({ text }) => text),
    medications: values.medications.map(({ name, dose }) => `${name.trim()} ${dose}`),
    conditions: [values.conditions],
  }
  return entries[section]
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '')
    .join('; ')
}
