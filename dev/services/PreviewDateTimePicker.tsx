import moment from 'moment'
import { type CSSProperties, useState } from 'react'
import { Modal } from 'react-native'

import type { DateTimePickerProps } from '../../src/platform/PlatformServices'

const { DATE, TIME } = moment.HTML5_FMT

/** Playwright fills the `date-time-input` test id with `2016-03-09` or `14:30`, then presses Enter. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate } = props
  const formatValue = (date: Date) => moment(date).format(mode === 'date' ? DATE : TIME)
  const [text, setText] = useState(formatValue(value))

  function confirmValue() {
    const date = mode === 'date' ? text : moment(value).format(DATE)
    const time = mode === 'time' ? text : moment(value).format(TIME)
    props.onConfirm(moment(`${date}T${time}`).toDate())
  }

  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <div style={styles.backdrop}>
        <form action={confirmValue} style={styles.dialog}>
          <label style={styles.label}>
            {props.title}
            <input
              autoFocus
              required
              data-testid="date-time-input"
              type={mode}
              value={text}
              min={mode === 'date' && minimumDate ? formatValue(minimumDate) : undefined}
              max={mode === 'date' && maximumDate ? formatValue(maximumDate) : undefined}
              onChange={(event) => setText(event.target.value)}
              style={styles.control}
            />
          </label>
          <button type="button" onClick={props.onCancel} style={styles.control}>
            {props.cancelLabel}
          </button>
          <button type="submit" style={styles.control}>
            {props.confirmLabel}
          </button>
        </form>
      </div>
    </Modal>
  )
}

const styles = {
  backdrop: { flex: 1, display: 'grid', placeItems: 'center', background: '#0008' },
  dialog: {
    display: 'grid',
    gridTemplateColumns: '1fr 1fr',
    gap: 12,
    width: 260,
    padding: 20,
    borderRadius: 12,
    background: 'Canvas',
    color: 'CanvasText',
    font: '16px system-ui',
  },
  label: { display: 'grid', gap: 12, gridColumn: 'span 2' },
  control: { minHeight: 44, font: 'inherit' },
} satisfies Record<string, CSSProperties>
