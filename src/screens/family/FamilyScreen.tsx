import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useGetHouseholdQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import {
  Header,
  ListSkeleton,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../components'
import { useIsOnline } from '../../redux/connectivity'
import { spacing } from '../../theme'
import { AddButton } from './AddButton'
import { MembershipSection } from './MembershipSection'
import { PersonRow } from './PersonRow'

export function FamilyScreen() {
  const { t } = useTranslation('family')
  const navigation = useNavigation()
  const me = useMe()
  const isOnline = useIsOnline()
  const query = useGetHouseholdQuery()
  const header = <Header title={t('title')} leading="menu" />

  // Of the household's data, only the names in the profile are stored on the phone.
  if (!isOnline && query.currentData === undefined) {
    return (
      <Screen scrollable header={header}>
        <SectionHeader title={t('people')} />
        {me.householdMembers.map((person) => (
          <PersonRow key={person.id} person={person} />
        ))}
      </Screen>
    )
  }

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={4} leading="avatar" />}>
        {(household) => (
          <ScrollContent onRefresh={query.refetch}>
            <SectionHeader title={t('people')} />
            {household.persons.map((person) => (
              <PersonRow key={person.id} person={person} />
            ))}
            {household.canAddPerson ? (
              <AddButton
                label={t('person.add')}
                onPress={() => navigation.navigate('PersonForm', {})}
              />
            ) : (
              <Notice
                style={styles.notice}
                message={me.isHouseholdHead ? t('membership.full') : t('managedByHead')}
              />
            )}
            <MembershipSection household={household} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
})
