/** Makes `Date.now` run on from `instant`. Timers and animations stay real. */
export function mockCurrentTime(instant: string): void {
  const offset = Date.parse(instant) - new Date().getTime()
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offset)
}
