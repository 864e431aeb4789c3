"""Saved and single-use cards. Each belongs to the user who entered it."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.throttling import Throttle
from fieldhouse.auth.users import lock_user
from fieldhouse.billing.card_expiry import is_card_expired
from fieldhouse.billing.gateway import CardDetails, CardRejectedError, PaymentGateway
from fieldhouse.billing.gateway_calls import call_gateway
from fieldhouse.billing.models import Card, CardState
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _

MAX_SAVED_CARDS = 10
SINGLE_USE_CARD_LIFETIME = timedelta(hours=1)
# Limits card testing: each attempt reveals whether the processor accepts a number.
CARD_ENTRY_THROTTLE = Throttle("card_entry", max_attempt_count=20)


async def list_saved_cards(session: AsyncSession, *, user_id: UUID) -> list[Card]:
    result = await session.scalars(
        select(Card)
        .where(Card.user_id == user_id, Card.state == CardState.SAVED)
        .order_by(Card.created_at.desc(), Card.id)
    )
    return list(result)


async def get_chargeable_card(session: AsyncSession, *, user_id: UUID, card_id: UUID) -> Card:
    """Raise NotFoundError for a removed or another user's card, and ConflictError if expired."""
    card = await session.scalar(
        select(Card).where(
            Card.id == card_id,
            Card.user_id == user_id,
            or_(Card.state == CardState.SAVED, Card.usable_until > get_current_time()),
        )
    )
    if card is None:
        raise NotFoundError
    if card.is_expired:
        raise ConflictError("card_expired", _("This card has expired."))
    return card


async def add_card(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    user_id: UUID,
    details: CardDetails,
    should_save: bool,
) -> Card:
    """Tokenize a card. Without `should_save` it is unlisted and usable for a short time only."""
    if is_card_expired(details.exp_year, details.exp_month):
        raise InvalidInputError({"expMonth": _("This card has expired.")})
    await CARD_ENTRY_THROTTLE.consume_attempt(session, str(user_id))
    # Return the connection to the pool for the duration of the gateway call.
    await session.commit()
    try:
        tokenized_card = await call_gateway("tokenize_card", gateway.tokenize_card(details))
    except CardRejectedError:
        raise InvalidInputError(
            {"number": _("This card wasn't accepted. Check the details or use another card.")}
        ) from None

    card = Card(
        user_id=user_id,
        provider_token=tokenized_card.token,
        brand=tokenized_card.brand,
        last4=details.number[-4:],
        exp_month=details.exp_month,
        exp_year=details.exp_year,
        state=CardState.SINGLE_USE,
        usable_until=get_current_time() + SINGLE_USE_CARD_LIFETIME,
    )
    session.add(card)
    # Committed as single-use first, so that purge_cards deletes the token if saving is refused.
    await session.commit()
    return await _save_card(session, user_id=user_id, card=card) if should_save else card


async def _save_card(session: AsyncSession, *, user_id: UUID, card: Card) -> Card:
    """Save the single-use `card`, or move its token to an identical saved card."""
    # The lock serializes a retry with an original request that is still running.
    await lock_user(session, user_id)
    saved_cards = await list_saved_cards(session, user_id=user_id)
    saved_card = next((other for other in saved_cards if _is_same_card(other, card)), None)
    if saved_card:
        # The saved row keeps its id and takes the new token; purge_cards deletes the old token.
        saved_card.provider_token, card.provider_token = (
            card.provider_token,
            saved_card.provider_token,
        )
        return saved_card
    if len(saved_cards) >= MAX_SAVED_CARDS:
        raise ConflictError(
            "too_many_cards",
            _("You can save up to {limit} cards. Remove one first.", limit=MAX_SAVED_CARDS),
        )
    card.state = CardState.SAVED
    card.usable_until = None
    return card


async def remove_card(session: AsyncSession, *, user_id: UUID, card_id: UUID) -> None:
    """Make a saved card unusable at once; `purge_cards` deletes its token afterwards."""
    removed_id = await session.scalar(
        update(Card)
        .where(Card.id == card_id, Card.user_id == user_id, Card.state == CardState.SAVED)
        .values(state=CardState.REMOVED)
        .returning(Card.id)
    )
    if removed_id is None:
        raise NotFoundError


async def remove_user_cards(session: AsyncSession, *, user_ids: Collection[UUID]) -> None:
    await session.execute(
        update(Card)
        .where(Card.user_id.in_(user_ids))
        .values(user_id=None, state=CardState.REMOVED, usable_until=None)
    )


def _is_same_card(first: Card, second: Card) -> bool:
    return (
        first.brand == second.brand
        and first.last4 == second.last4
        and (first.exp_year, first.exp_month) == (second.exp_year, second.exp_month)
    )
