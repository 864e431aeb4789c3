from uuid import UUID

from fastapi import APIRouter, Depends

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.autopay.consents import end_consent, set_consent_card, set_dues_card
from fieldhouse.autopay.responses import load_autopay_response
from fieldhouse.autopay.schemas import AutopayCardUpdate, AutopayResponse
from fieldhouse.billing.dependencies import OptionalGateway, require_payment_gateway
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader

router = APIRouter(tags=["autopay"])


@router.get("/autopay", tags=["billing", "cards"])
async def get_autopay(
    principal: CurrentPrincipal, session: DatabaseSession, gateway: OptionalGateway
) -> AutopayResponse:
    if gateway is None:
        return AutopayResponse(dues=None, purchases=[])
    return await load_autopay_response(session, principal)


@router.put("/autopay/dues", dependencies=[Depends(require_payment_gateway)])
@register_result_loader(load_autopay_response)
async def set_dues_autopay(
    body: AutopayCardUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> AutopayResponse:
    """Consent to the charge of the household's dues to a saved card, or change that card."""
    if await write.claim_key(session):
        await set_dues_card(session, principal, card_id=body.card_id)
    return await load_autopay_response(session, principal)


@router.put("/autopay/consents/{consent_id}", dependencies=[Depends(require_payment_gateway)])
@register_result_loader(load_autopay_response)
async def set_purchase_autopay(
    consent_id: UUID,
    body: AutopayCardUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> AutopayResponse:
    """Change the card for a purchase's balance, or turn its autopay on again."""
    if await write.claim_key(session):
        await set_consent_card(session, principal, consent_id=consent_id, card_id=body.card_id)
    return await load_autopay_response(session, principal)


@router.delete("/autopay/consents/{consent_id}")
@register_result_loader(load_autopay_response)
async def end_autopay(
    consent_id: UUID, write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> AutopayResponse:
    if await write.claim_key(session):
        await end_consent(session, principal, consent_id=consent_id)
    return await load_autopay_response(session, principal)
