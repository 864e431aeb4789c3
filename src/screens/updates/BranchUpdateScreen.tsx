import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useBranchUpdate } from '../../api/storedQueries'
import { DetailSkeleton, Header, QueryView, Screen, ScrollContent, Text } from '../../components'
import { formatDateTime } from '../../formatting'
import type { ScreenProps } from '../../navigation/params'
import { spacing, useStyles, type Theme } from '../../theme'

export function BranchUpdateScreen({ route }: ScreenProps<'BranchUpdate'>) {
  const { t } = useTranslation('updates')
  const styles = useStyles(createStyles)
  const query = useBranchUpdate(route.params.updateId)
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {({ body, branch, postedAt, title }) => (
          <ScrollContent padded onRefresh={query.refetch}>
            <View style={styles.heading}>
              <Text variant="label" color="link">
                {branch.name}
              </Text>
              <Text role="heading" variant="headline">
                {title}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {formatDateTime(postedAt, branch.timezone)}
              </Text>
            </View>
            <Text selectable>{body}</Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    heading: {
      gap: spacing.xs,
      paddingBottom: spacing.lg,
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
  })
}
