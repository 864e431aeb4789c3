export { AutopaySheet } from './AutopaySheet'
export { DuesAutopayRow } from './DuesAutopayRow'
export { describeInstallment, InstallmentRow } from './InstallmentRow'
