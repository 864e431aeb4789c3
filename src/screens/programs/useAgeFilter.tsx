import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { FieldFrame, Input, OptionGroup } from '../../components'
import type { Filter } from '../../offerings/list/Filter'

/** At most one of the two is set. */
type AgeParams = { personId?: string; age?: number }

export function useAgeFilter(): Filter<AgeParams> {
  const { t } = useTranslation(['programs', 'common'])
  const { householdMembers } = useMe()
  const [params, setParams] = useState<AgeParams>({})
  const { personId, age } = params
  const person = householdMembers.find(({ id }) => id === personId)
  const ageLabel = age === undefined ? undefined : t('common:ages.exact', { count: age })

  function changeAge(text: string) {
    const digits = text.replace(/\D/g, '')
    setParams(digits === '' ? {} : { age: Number(digits) })
  }

  return {
    title: t('age.title'),
    valueLabel: person ? t('age.forPerson', { name: person.firstName }) : ageLabel,
    isDefault: personId === undefined && age === undefined,
    params,
    resetValue: () => setParams({}),
    controls: (
      <>
        <OptionGroup
          label={t('age.household')}
          options={householdMembers.map(({ id, firstName }) => ({ value: id, label: firstName }))}
          value={personId}
          onChange={(id) => setParams({ personId: id })}
        />
        <FieldFrame label={t('age.input')} hint={t('age.hint')}>
          <Input
            aria-label={t('age.input')}
            inputMode="numeric"
            maxLength={2}
            returnKeyType="done"
            value={String(age ?? '')}
            onChangeText={changeAge}
          />
        </FieldFrame>
      </>
    ),
  }
}
