import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { HouseholdMember } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Logo } from '../../assets/artwork/Logo'
import { PassCard, Text } from '../../components'
import { COMPACT_FONT_SCALE_LIMIT, getPersonColor, spacing } from '../../theme'
import { Barcode } from './Barcode'

type Props = { member: HouseholdMember }

export function MemberCard({ member }: Props) {
  const { t } = useTranslation('memberCards')
  const { membershipType, membershipStatus, homeBranch } = useMe()
  return (
    <PassCard
      cover={
        <View style={[styles.cover, { backgroundColor: getPersonColor(member.colorIndex) }]}>
          <Logo />
          <Text
            variant="subtitle"
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            FIELDHOUSE
          </Text>
        </View>
      }
      title={t('membership', { type: membershipType })}
      subtitle={homeBranch.name}
      holder={member}
      tag={
        membershipStatus === 'active'
          ? undefined
          : { label: t(`status.${membershipStatus}`), tone: 'warning' }
      }>
      <View style={styles.barcode}>
        <Barcode value={member.memberNumber} label={t('barcode', { name: member.firstName })} />
        <Text selectable variant="bodyMedium" align="center" style={styles.memberNumber}>
          {member.memberNumber}
        </Text>
      </View>
    </PassCard>
  )
}

const styles = StyleSheet.create({
  cover: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  barcode: { gap: spacing.sm, paddingVertical: spacing.xl },
  memberNumber: { letterSpacing: 3 },
})
