import type { PeriodResponse, SpaceTimeline, TimelineSegment } from '../../api/generated'
import { containsTime } from '../../branches/openingStatus'
import type { TagProps } from '../../components'
import { formatTime, joinDetails } from '../../formatting'
import { i18n } from '../../i18n'
import { getDuration } from './timeline'

const t = i18n.getFixedT(null, 'branch')

export type SpaceStatus = { tag?: TagProps; summary: string }

/** "Closed", "In use", "Free" or "4 of 6 lanes free". */
export function formatSegmentState(space: SpaceTimeline, segment: TimelineSegment): string {
  const { sectionCount: total, sectionUnit } = space
  if (segment.isClosed) return t('space.closed')
  if (segment.freeSectionCount === 0) return t('space.inUse')
  if (total === 1) return t('space.free')
  return t(`space.freeSections.${sectionUnit}`, { free: segment.freeSectionCount, total })
}

/** Describes the space at `now`, or its whole day when `now` is outside the timeline. */
export function getSpaceStatus(space: SpaceTimeline, now: number, timeZone: string): SpaceStatus {
  const segments = space.segments.filter(({ endsAt }) => Date.parse(endsAt) > now)
  const [current, next] = [segments.at(0), segments.at(1)]
  if (!current || !containsTime(current, now)) return { summary: summarizeDay(space, timeZone) }

  const label = formatSegmentState(space, current)
  const titles = current.titles.join(', ')
  if (current.freeSectionCount === 0) {
    const nextFree = segments.find(({ freeSectionCount }) => freeSectionCount > 0)
    const outlook = nextFree
      ? t(isAllFree(space, nextFree) ? 'space.freeFrom' : 'space.partlyFreeFrom', {
          time: formatTime(nextFree.startsAt, timeZone),
        })
      : t('space.noMoreFreeTime')
    const tone = current.isClosed ? 'warning' : 'neutral'
    return { tag: { label, tone }, summary: joinDetails(titles, outlook) }
  }

  const time = formatTime(current.endsAt, timeZone)
  const nextTitles = next?.titles.length && t('space.next', { titles: next.titles.join(', ') })
  if (space.sectionCount === 1) {
    const tag = { label: t('space.freeUntil', { time }), tone: 'success' } as const
    return { tag, summary: nextTitles || '' }
  }
  const nextAllFree = segments.find((segment) => isAllFree(space, segment))
  const summary =
    nextAllFree && nextAllFree !== current
      ? t('space.allFreeBetween', formatEnds(nextAllFree, timeZone))
      : t('space.until', { time })
  return { tag: { label, tone: 'success' }, summary: joinDetails(titles, summary) }
}

/** For a branch whose hours are free text. It may be closed, so this never calls a space free. */
export function getBookingStatus(space: SpaceTimeline, now: number, timeZone: string): SpaceStatus {
  const usedSegments = space.segments.filter((segment) => !isAllFree(space, segment))
  const segment = usedSegments.find(({ endsAt }) => Date.parse(endsAt) > now)
  if (!segment) {
    return { summary: t(usedSegments.length > 0 ? 'space.nothingMore' : 'space.nothingBooked') }
  }
  const { start, end } = formatEnds(segment, timeZone)
  const state = formatSegmentState(space, segment)
  const titles = segment.titles.join(', ')
  return containsTime(segment, now)
    ? { tag: { label: state }, summary: joinDetails(titles, t('space.until', { time: end })) }
    : { summary: joinDetails(titles || state, `${start} – ${end}`) }
}

function summarizeDay(space: SpaceTimeline, timeZone: string): string {
  const { segments } = space
  const freeSegments = segments.filter((segment) => isAllFree(space, segment))
  if (freeSegments.length === segments.length) return t('space.freeAllDay')
  if (segments.every(({ isClosed }) => isClosed)) return t('space.closedAllDay')
  const longest = freeSegments.sort((a, b) => getDuration(b) - getDuration(a)).at(0)
  if (longest) {
    const key = freeSegments.length === 1 ? 'space.freeBetween' : 'space.freeBetweenAndMore'
    return t(key, formatEnds(longest, timeZone))
  }
  const isPartlyFree = segments.some(({ freeSectionCount }) => freeSectionCount > 0)
  return t(isPartlyFree ? 'space.partlyFree' : 'space.noFreeTime')
}

function isAllFree(space: SpaceTimeline, segment: TimelineSegment): boolean {
  return segment.freeSectionCount === space.sectionCount
}

export function formatEnds({ startsAt, endsAt }: PeriodResponse, timeZone: string) {
  return { start: formatTime(startsAt, timeZone), end: formatTime(endsAt, timeZone) }
}
