import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { PersonSummary } from '../../api/generated'
import { Avatar, Text } from '../../components'
import { spacing } from '../../theme'
import { StepSection } from './StepSection'

type Props = { person: PersonSummary; trailing?: ReactNode; children: ReactNode }

export function ParticipantSection({ person, trailing, children }: Props) {
  return (
    <StepSection>
      <View style={styles.heading}>
        <Avatar name={person.firstName} colorIndex={person.colorIndex} size={32} />
        <Text role="heading" variant="heading" style={styles.name}>
          {person.firstName}
        </Text>
        {trailing}
      </View>
      {children}
    </StepSection>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
})
