import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { PickupRestrictionResponse } from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import { EmptyState, ListRow, ScrollContent, Text, useSnackbar } from '../../../components'
import type { ScreenProps } from '../../../navigation/params'
import { useAwaitedWrite } from '../../../writes/useAwaitedWrite'
import { AddButton } from '../AddButton'
import { PersonFrame } from '../PersonFrame'
import { PersonIntro } from '../PersonIntro'
import { RemoveButton } from '../RemoveButton'

export function RestrictionsScreen({ route }: ScreenProps<'Restrictions'>) {
  const { personId } = route.params
  const { t } = useTranslation(['safety', 'family', 'requests'])
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const { isHouseholdHead } = useMe()
  const [deleteRestriction, deletion] = useAwaitedWrite('deletePickupRestriction', personId)
  const addAction = isHouseholdHead
    ? {
        label: t('restrictions.add'),
        onPress: () => navigation.navigate('RestrictionForm', { personId }),
      }
    : undefined

  function renderRestriction({ id, name, note, isFromDesk }: PickupRestrictionResponse) {
    return (
      <ListRow
        key={id}
        icon="hand-back-right-outline"
        title={name}
        titleColor="error"
        subtitle={note}
        trailing={
          isHouseholdHead &&
          !isFromDesk && (
            <RemoveButton
              iconOnly
              label={t('restrictions.remove', { name })}
              title={t('family:removeTitle', { name })}
              message={t('restrictions.removeMessage', { name })}
              write={deletion}
              onRemove={() =>
                deleteRestriction(
                  { restrictionId: id },
                  t('requests:subjects.removedRecord', { name }),
                )
              }
              onRemoved={() => showSnackbar(t('family:removed'))}
            />
          )
        }>
        {(isFromDesk || !isHouseholdHead) && (
          <Text variant="caption" color="textSecondary">
            {t(isFromDesk ? 'restrictions.fromDesk' : 'restrictions.headOnly')}
          </Text>
        )}
      </ListRow>
    )
  }

  return (
    <PersonFrame personId={personId} title={t('restrictions.title')}>
      {(person, refetch) => (
        <ScrollContent onRefresh={refetch}>
          <PersonIntro
            person={person}
            description={t('restrictions.description', { name: person.firstName })}
          />
          {person.pickupRestrictions.map(renderRestriction)}
          {person.pickupRestrictions.length === 0 ? (
            <EmptyState
              icon="hand-back-right-outline"
              message={t(isHouseholdHead ? 'restrictions.empty' : 'restrictions.headOnly')}
              action={addAction}
            />
          ) : (
            addAction && <AddButton {...addAction} />
          )}
        </ScrollContent>
      )}
    </PersonFrame>
  )
}
