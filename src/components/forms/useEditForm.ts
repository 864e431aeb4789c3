import { useEffect, useRef, useState } from 'react'
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form'

import { isResponseError } from '../../api/errors'
import { useLatestCallback } from '../core/useLatestCallback'
import { isSameValue, mergeEdits } from './mergeEdits'

/** Each field's value as the member reads it, by the field's label. */
type FieldTexts = Record<string, string>

export type RemoteChange = {
  label: string
  previousText: string
  text: string
  /** The member changed the same field, so saving replaces this change. */
  isOverwritten: boolean
}

export type EditFormOptions<Stored, Values> = {
  /** The latest copy from the server. Undefined in a form that creates a record. */
  record: Stored
  /** Used by `saveEdit`. Resolves to undefined if the record no longer exists. */
  reloadRecord?: () => Promise<Stored | undefined>
  createValues: (record: Stored) => Values
  describeValues: (values: Values) => FieldTexts
}

export type EditForm<Stored, Values extends FieldValues> = ReturnType<
  typeof useEditForm<Stored, Values>
>

/**
 * The form of a record that someone else can change at the same time. It merges each newer copy
 * with what was typed. Show `remoteChanges` in a `RemoteChangesNotice`.
 */
export function useEditForm<Stored, Values extends FieldValues>(
  options: EditFormOptions<Stored, Values>,
) {
  const { record, reloadRecord, createValues, describeValues } = options
  const form = useForm<Values>({ defaultValues: createValues(record) as DefaultValues<Values> })
  const { isDirty, isSubmitting } = form.formState
  const [remoteChanges, setRemoteChanges] = useState<RemoteChange[]>([])
  // The copy on which the form's values are based. After a reload it can be newer than `record`.
  const baseRecordRef = useRef(record)
  const receivedRecordRef = useRef(record)
  const isSavedRef = useRef(false)

  function mergeRecord(remoteRecord: Stored): RemoteChange[] {
    const base = createValues(baseRecordRef.current)
    const remote = createValues(remoteRecord)
    baseRecordRef.current = remoteRecord
    if (isSameValue(base, remote)) return []

    const local = form.getValues()
    const merged = mergeEdits(base, local, remote)
    const changes = listRemoteChanges({
      base: describeValues(base),
      local: describeValues(local),
      remote: describeValues(remote),
      merged: describeValues(merged),
    })
    form.reset(remote)
    form.reset(merged, { keepDefaultValues: true })
    return changes
  }

  function showChanges(changes: RemoteChange[]) {
    const labels = changes.map(({ label }) => label)
    setRemoteChanges((shown) => [
      ...shown.filter(({ label }) => !labels.includes(label)),
      ...changes,
    ])
  }

  const followRecord = useLatestCallback((remoteRecord: Stored) => {
    const changes = mergeRecord(remoteRecord)
    if (isDirty) showChanges(changes)
  })

  useEffect(() => {
    if (record === receivedRecordRef.current || isSubmitting || isSavedRef.current) return
    receivedRecordRef.current = record
    followRecord(record)
  }, [followRecord, isSubmitting, record])

  /**
   * Call it inside `form.handleSubmit`. `sendEdit` must send the version of `baseRecord`. Resolves
   * to false, with nothing saved, when the member has `remoteChanges` to check first.
   */
  async function saveEdit(
    sendEdit: (values: Values, baseRecord: Stored) => Promise<unknown>,
  ): Promise<boolean> {
    try {
      await sendEdit(form.getValues(), baseRecordRef.current)
    } catch (error) {
      const remoteRecord = isResponseError(error, 'edit_conflict')
        ? await reloadRecord?.()
        : undefined
      if (remoteRecord === undefined) throw error
      const changes = mergeRecord(remoteRecord)
      if (changes.length > 0) {
        showChanges(changes)
        return false
      }
      // The record changed only where this form does not show it, or to what was typed here.
      await sendEdit(form.getValues(), remoteRecord)
    }
    isSavedRef.current = true
    return true
  }

  return { form, remoteChanges, saveEdit }
}

function listRemoteChanges(
  texts: Record<'base' | 'local' | 'remote' | 'merged', FieldTexts>,
): RemoteChange[] {
  const { base, local, remote, merged } = texts
  return Object.entries(remote)
    .filter(([label, text]) => text !== base[label] && !isSameValue(text, local[label]))
    .map(([label, text]) => ({
      label,
      previousText: base[label],
      text,
      isOverwritten: merged[label] === local[label],
    }))
}
