"""FastAPI dependencies that provide the configured payment gateway."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _


async def get_payment_gateway(connection: HTTPConnection) -> PaymentGateway | None:
    gateway: PaymentGateway | None = connection.app.state.payment_gateway
    return gateway


OptionalGateway = Annotated[PaymentGateway | None, Depends(get_payment_gateway)]


async def require_payment_gateway(gateway: OptionalGateway) -> PaymentGateway:
    if gateway is None:
        raise ConflictError(
            "card_payments_unavailable",
            _("Card payments aren't available in the app. Please pay at the front desk."),
        )
    return gateway


RequiredGateway = Annotated[PaymentGateway, Depends(require_payment_gateway)]
