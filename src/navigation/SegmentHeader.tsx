import { createContext, useContext, type ComponentProps } from 'react'

import { Header, HeaderTabs } from '../components'

type Props = Pick<ComponentProps<typeof Header>, 'search' | 'trailing'>

type SegmentSelection = { title: string } & ComponentProps<typeof HeaderTabs<string>>

export const SegmentContext = createContext<SegmentSelection>({
  title: '',
  tabs: [],
  selectedKey: '',
  onSelect: () => undefined,
})

/** The header of a segment of the Book or Schedule tab, with the segment's own actions. */
export function SegmentHeader(props: Props) {
  const { title, ...selection } = useContext(SegmentContext)
  return (
    <>
      <Header title={title} leading="menu" {...props} />
      {selection.tabs.length > 1 && <HeaderTabs {...selection} />}
    </>
  )
}
