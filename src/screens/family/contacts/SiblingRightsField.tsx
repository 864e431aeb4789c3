import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { PersonSummary } from '../../../api/generated'
import { Avatar, Chip, ListRow, toggleValue } from '../../../components'
import { joinDetails } from '../../../formatting'
import { spacing } from '../../../theme'
import type { ContactFormValues } from './contactFormValues'
import { CONTACT_ROLES } from './contactRoles'

type Props = { control: Control<ContactFormValues>; sibling: PersonSummary }

export function SiblingRightsField({ control, sibling }: Props) {
  const { t } = useTranslation('safety')
  const { field } = useController({
    control,
    name: `rolesBySiblingId.${sibling.id}`,
    defaultValue: [],
  })
  return (
    <ListRow
      flush
      title={sibling.firstName}
      leading={<Avatar name={sibling.firstName} colorIndex={sibling.colorIndex} size={36} />}>
      <View style={styles.chips}>
        {CONTACT_ROLES.map((role) => (
          <Chip
            key={role}
            role="checkbox"
            label={t(`rights.${role}`)}
            aria-label={joinDetails(sibling.firstName, t(`rights.${role}`))}
            selected={field.value.includes(role)}
            onPress={() => field.onChange(toggleValue(field.value, role))}
          />
        ))}
      </View>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
