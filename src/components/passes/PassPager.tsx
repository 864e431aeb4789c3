import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState, type ReactNode } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'

import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { spacing, useIsCompactLayout, useReduceMotion } from '../../theme'
import { Text } from '../core/Text'
import { ScrollContent } from '../layout/ScrollContent'
import { PageControl } from './PageControl'

type Props<Pass> = {
  /** Must not be empty. */
  passes: readonly Pass[]
  renderPass: (pass: Pass) => ReactNode
  getCaption: (pass: Pass) => string
}

/** Shows one pass per page, at maximum brightness. */
export function PassPager<Pass extends { id: string }>({
  passes,
  renderPass,
  getCaption,
}: Props<Pass>) {
  const { brightness } = usePlatformServices()
  const { width } = useWindowDimensions()
  const isMotionReduced = useReduceMotion()
  const paddingHorizontal = useIsCompactLayout() ? spacing.md : spacing.xl
  const listRef = useRef<FlatList<Pass>>(null)
  const [scrolledIndex, setScrolledIndex] = useState(0)
  // A sync can remove the pass that is in view.
  const pageIndex = Math.max(0, Math.min(scrolledIndex, passes.length - 1))

  // `brightness` also restores the level by itself while the app is in the background.
  useFocusEffect(
    useCallback(() => {
      brightness.maximizeBrightness()
      return () => {
        brightness.restoreBrightness()
      }
    }, [brightness]),
  )

  return (
    <ScrollContent>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={passes}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== pageIndex} style={{ width, paddingHorizontal }}>
            {renderPass(item)}
          </View>
        )}
        getItemLayout={(_passes, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={2}
        windowSize={5}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
      {passes.length > 1 && (
        <PageControl
          pageIndex={pageIndex}
          pageCount={passes.length}
          onSelect={(index) =>
            listRef.current?.scrollToIndex({ index, animated: !isMotionReduced })
          }
        />
      )}
      <Text variant="bodySmall" color="textSecondary" align="center" style={styles.caption}>
        {getCaption(passes[pageIndex])}
      </Text>
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginVertical: spacing.sm },
  caption: { paddingHorizontal: spacing.xxl, paddingTop: spacing.sm, paddingBottom: spacing.xl },
})
