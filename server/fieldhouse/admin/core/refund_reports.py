"""Sends the refunds that a form created, and tells the admin their outcome."""

from collections.abc import Sequence

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.flash_messages import Tone, add_flash_message
from fieldhouse.billing.gateway_calls import MAX_CONCURRENT_CALLS
from fieldhouse.billing.models import Refund, RefundStatus
from fieldhouse.billing.refunds import send_refunds

_REPORT_BY_STATUS = {
    RefundStatus.SUCCEEDED: (Tone.SUCCESS, "{amount} was refunded to the card."),
    RefundStatus.PENDING: (
        Tone.WARNING,
        "The card processor hasn't confirmed the refund of {amount} yet. We'll keep trying.",
    ),
    RefundStatus.DUE: (Tone.WARNING, "{amount} is due to the member. Pay it out under Refunds."),
}
_QUEUED_REPORT = (Tone.SUCCESS, "{amount} will be refunded to members' cards in a few minutes.")


async def send_and_report_refunds(context: AdminContext, refunds: Sequence[Refund]) -> None:
    """Send the card refunds among the committed `refunds` and flash the total of each outcome.

    More than MAX_CONCURRENT_CALLS of them are all left to the worker's `send_pending_refunds`.
    """
    pending_count = sum(refund.status is RefundStatus.PENDING for refund in refunds)
    if context.payment_gateway is not None and pending_count > MAX_CONCURRENT_CALLS:
        reports = _REPORT_BY_STATUS | {RefundStatus.PENDING: _QUEUED_REPORT}
    else:
        reports = _REPORT_BY_STATUS
        await send_refunds(context.session, context.payment_gateway, refunds=refunds)
    for status, (tone, message) in reports.items():
        if total_cents := sum(item.amount_cents for item in refunds if item.status is status):
            text = message.format(amount=context.format_money(total_cents))
            add_flash_message(context.request, text, tone)
