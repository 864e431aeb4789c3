from dataclasses import dataclass
from uuid import UUID

from fieldhouse.billing.models import Invoice, InvoiceStatus, calculate_balance_cents
from fieldhouse.billing.shares import SHARE_PAIRS_JSON, SharePairs, Shares
from fieldhouse.core.json_views import build_json_object


@dataclass(frozen=True)
class InvoiceView:
    id: UUID
    user_id: UUID | None
    status: InvoiceStatus
    total_cents: int
    paid_cents: int
    refunded_cents: int
    share_pairs: SharePairs

    @property
    def balance_cents(self) -> int:
        return calculate_balance_cents(self.status, self.total_cents, self.paid_cents)

    @property
    def shares(self) -> Shares:
        return dict(self.share_pairs)


AnyInvoice = Invoice | InvoiceView

INVOICE_JSON = build_json_object(InvoiceView, Invoice, share_pairs=SHARE_PAIRS_JSON)
