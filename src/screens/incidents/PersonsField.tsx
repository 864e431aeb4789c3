import { useState } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useGetRosterQuery } from '../../api/generated'
import {
  BottomSheet,
  Button,
  Checkbox,
  EmptyState,
  FieldFrame,
  ListSkeleton,
  PickerButton,
  QueryFallback,
  toggleValue,
  useFieldController,
  type FieldProps,
} from '../../components'
import { formatFullName, formatList } from '../../formatting'
import { selectRoster } from '../../redux/attendance/selectors'
import { useAppSelector } from '../../redux/hooks'

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = FieldProps<
  Values,
  Name
> & {
  sessionId: string
  /** The people who are already linked, and cannot be unlinked. */
  linkedIds?: string[]
}

/** Chooses people from a session's roster, which is stored on the phone and so works offline. */
export function PersonsField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const { sessionId, label, linkedIds = [] } = props
  const { t } = useTranslation('incidents')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const query = useGetRosterQuery({ id: sessionId }, { skip: !isSheetOpen })
  const persons = useAppSelector((state) => selectRoster(state, sessionId)?.persons)
  const { field, error, containerRef } = useFieldController(props)
  const selectedIds: string[] = field.value
  const selectedNames = (persons ?? [])
    .filter(({ id }) => selectedIds.includes(id))
    .map(formatFullName)
  const closeSheet = () => setIsSheetOpen(false)
  return (
    <FieldFrame ref={containerRef} label={label} error={error}>
      <PickerButton
        label={label}
        value={formatList(selectedNames) || undefined}
        placeholder={t('persons.choose')}
        icon="account-multiple-plus-outline"
        invalid={error !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        title={t('persons.title')}
        onClose={closeSheet}
        footer={<Button label={t('persons.done')} onPress={closeSheet} />}>
        {!persons && <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />}
        {persons?.length === 0 && (
          <EmptyState icon="account-multiple-outline" message={t('persons.empty')} />
        )}
        {persons?.map((person) => (
          <Checkbox
            key={person.id}
            label={formatFullName(person)}
            checked={[...linkedIds, ...selectedIds].includes(person.id)}
            disabled={linkedIds.includes(person.id)}
            onChange={() => field.onChange(toggleValue(selectedIds, person.id))}
          />
        ))}
      </BottomSheet>
    </FieldFrame>
  )
}
