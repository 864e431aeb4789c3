import { createContext, useContext, type ComponentProps, type ReactNode } from 'react'

import { Header, HeaderTabs } from '../components'

type Props = Pick<ComponentProps<typeof Header>, 'trailing'>

type SegmentSelection = { title: string; trailing?: ReactNode } & ComponentProps<
  typeof HeaderTabs<string>
>

export const SegmentContext = createContext<SegmentSelection>({
  title: '',
  tabs: [],
  selectedKey: '',
  onSelect: () => undefined,
})

/** The header of a segment of the Book or Schedule tab, with the segment's own actions. */
export function SegmentHeader(props: Props) {
  const { title, trailing, ...selection } = useContext(SegmentContext)
  return (
    <>
      <Header title={title} leading="menu" trailing={trailing} {...props} />
      {selection.tabs.length > 1 && <HeaderTabs {...selection} />}
    </>
  )
}
