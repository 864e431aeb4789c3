from uuid import UUID

from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.billing.cards import add_card, list_saved_cards, remove_card
from fieldhouse.billing.dependencies import RequiredGateway
from fieldhouse.billing.gateway import CardDetails
from fieldhouse.billing.schemas.cards import CardCreate, CardResponse
from fieldhouse.core.dependencies import DatabaseSession

router = APIRouter(tags=["cards"])


@router.get("/cards")
async def list_cards(principal: CurrentPrincipal, session: DatabaseSession) -> list[CardResponse]:
    cards = await list_saved_cards(session, user_id=principal.user_id)
    return [CardResponse.model_validate(card) for card in cards]


@router.post("/cards", status_code=201)
async def create_card(
    body: CardCreate,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: RequiredGateway,
) -> CardResponse:
    """Tokenize a card. Without `shouldSave` it is unlisted and can be charged for one hour."""
    card = await add_card(
        session,
        gateway,
        user_id=principal.user_id,
        details=CardDetails(**body.model_dump(exclude={"should_save"})),
        should_save=body.should_save,
    )
    return CardResponse.model_validate(card)


@router.delete("/cards/{card_id}", status_code=204)
async def delete_card(card_id: UUID, principal: CurrentPrincipal, session: DatabaseSession) -> None:
    await remove_card(session, user_id=principal.user_id, card_id=card_id)
