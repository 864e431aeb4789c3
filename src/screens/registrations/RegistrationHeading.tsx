import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RegistrationResponse } from '../../api/generated'
import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { CategoryLabel, getStatusTag, TagList, Text } from '../../components'
import { spacing } from '../../theme'

type Props = { registration: RegistrationResponse }

export function RegistrationHeading({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const { category, motif, kind, title } = registration
  return (
    <>
      <CategoryArtwork category={category} motif={motif} height={96} />
      <View style={styles.heading}>
        <CategoryLabel category={category} motif={motif} detail={t(`kinds.${kind}`)} />
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <TagList tags={[getStatusTag(registration)]} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, padding: spacing.gutter, paddingBottom: spacing.sm },
})
