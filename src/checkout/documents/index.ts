export { DocumentSheet } from './DocumentSheet'
export { DocumentsRow } from './DocumentsRow'
export { describeReceipt, describeStatement, hasReceipt, type PdfDocument } from './PdfDocument'
