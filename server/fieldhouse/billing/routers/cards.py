from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.principal import Principal
from fieldhouse.autopay.consents import end_card_consents
from fieldhouse.billing import cards
from fieldhouse.billing.dependencies import RequiredGateway
from fieldhouse.billing.gateway import CardDetails
from fieldhouse.billing.models import Card
from fieldhouse.billing.schemas.cards import CardCreate, CardResponse, CardSummary
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader

router = APIRouter(tags=["cards"])


@router.get("/cards")
async def list_cards(principal: CurrentPrincipal, session: DatabaseSession) -> list[CardResponse]:
    saved_cards = await cards.list_saved_cards(session, user_id=principal.user_id)
    return [_build_response(card, saved_cards) for card in saved_cards]


@router.post("/cards", status_code=201)
async def create_card(
    body: CardCreate,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: RequiredGateway,
) -> CardResponse:
    """Tokenize a card. Without `shouldSave` it is unlisted and can be charged for one hour.

    With `shouldSaveAfterPayment`, its first successful payment saves it.
    """
    card = await cards.add_card(
        session,
        gateway,
        user_id=principal.user_id,
        details=CardDetails(
            **body.model_dump(exclude={"should_save", "should_save_after_payment"})
        ),
        should_save=body.should_save,
    )
    if body.should_save_after_payment:
        await cards.schedule_card_saving(session, card)
    return _build_response(card, await cards.list_saved_cards(session, user_id=principal.user_id))


async def _load_saved_card(
    session: AsyncSession, principal: Principal, card_id: UUID
) -> CardResponse:
    saved_cards = await cards.list_saved_cards(session, user_id=principal.user_id)
    card = next((card for card in saved_cards if card.id == card_id), None)
    if card is None:
        raise NotFoundError
    return _build_response(card, saved_cards)


@router.put("/cards/{card_id}/saved")
@register_result_loader(_load_saved_card)
async def save_card(
    card_id: UUID, write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> CardResponse:
    """Save a tokenized card. If the same card is already saved, the response has that card's id."""
    if await write.claim_key(session):
        saved_card = await cards.save_card(session, user_id=principal.user_id, card_id=card_id)
        write.record_result(saved_card.id)
    return await _load_saved_card(session, principal, *write.result_ids)


@router.put("/cards/{card_id}/default", status_code=204)
@register_result_loader(load_empty_result)
async def set_default_card(
    card_id: UUID, write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    if await write.claim_key(session):
        await cards.set_default_card(session, user_id=principal.user_id, card_id=card_id)


@router.delete("/cards/{card_id}", status_code=204)
@register_result_loader(load_empty_result)
async def delete_card(
    card_id: UUID, principal: CurrentPrincipal, write: OptionalKeyWrite, session: DatabaseSession
) -> None:
    """Remove a saved card and end every autopay consent on it."""
    if not await write.claim_key(session):
        return
    await cards.remove_card(session, user_id=principal.user_id, card_id=card_id)
    await end_card_consents(session, card_id)


def _build_response(card: Card, saved_cards: list[Card]) -> CardResponse:
    return CardResponse(
        **dict(CardSummary.model_validate(card)),
        provider_token=card.provider_token,
        is_default=card is cards.find_default_card(saved_cards),
    )
