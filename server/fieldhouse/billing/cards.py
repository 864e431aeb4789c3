"""Saved and single-use cards. Each belongs to the user who entered it."""

from collections.abc import Collection, Sequence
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


async def list_saved_cards(session: AsyncSession, *, user_id: UUID | None) -> list[Card]:
    result = await session.scalars(
        select(Card)
        .where(Card.user_id == user_id, Card.state == CardState.SAVED)
        .order_by(Card.is_preferred.desc(), Card.created_at, Card.id)
    )
    return list(result)


def find_default_card(saved_cards: Sequence[Card]) -> Card | None:
    """Return the user's choice among the result of `list_saved_cards`, or else the oldest card."""
    return next((card for card in saved_cards if not card.is_expired), None)


async def set_default_card(session: AsyncSession, *, user_id: UUID, card_id: UUID) -> None:
    await lock_user(session, user_id)
    await lock_saved_card(session, user_id=user_id, card_id=card_id)
    await session.execute(
        update(Card).where(Card.user_id == user_id).values(is_preferred=Card.id == card_id)
    )


async def lock_saved_card(session: AsyncSession, *, user_id: UUID, card_id: UUID) -> Card:
    """Like `get_chargeable_card`, but only for a saved card, whose removal waits for the lock."""
    card = await session.scalar(
        select(Card)
        .filter_by(id=card_id, user_id=user_id, state=CardState.SAVED)
        .with_for_update(key_share=True)
    )
    return _ensure_chargeable(card)


async def get_chargeable_card(session: AsyncSession, *, user_id: UUID, card_id: UUID) -> Card:
    """Raise NotFoundError for a removed or another user's card, and ConflictError if expired."""
    card = await session.scalar(
        select(Card).where(
            Card.id == card_id,
            Card.user_id == user_id,
            or_(Card.state == CardState.SAVED, Card.usable_until > get_current_time()),
        )
    )
    return _ensure_chargeable(card)


def _ensure_chargeable(card: Card | None) -> Card:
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
    return await save_card(session, user_id=user_id, card_id=card.id) if should_save else card


async def save_card(session: AsyncSession, *, user_id: UUID, card_id: UUID) -> Card:
    """Save a single-use card, or move its token to an identical saved card."""
    # The lock serializes a retry with an original request that is still running.
    await lock_user(session, user_id)
    card = await get_chargeable_card(session, user_id=user_id, card_id=card_id)
    if card.state is CardState.SAVED:
        return card
    saved_card = await schedule_card_saving(session, card)
    _move_token(card, saved_card)
    return saved_card


async def schedule_card_saving(session: AsyncSession, card: Card) -> Card:
    """Have the next successful payment save `card`. Return the row that will be the saved one."""
    if card.state is CardState.SAVED:
        return card
    saved_cards = await list_saved_cards(session, user_id=card.user_id)
    same_card = _find_same_card(saved_cards, card)
    if same_card is None and len(saved_cards) >= MAX_SAVED_CARDS:
        raise ConflictError(
            "too_many_cards",
            _("You can save up to {limit} cards. Remove one first.", limit=MAX_SAVED_CARDS),
        )
    card.should_save_after_payment = True
    return same_card or card


async def save_card_after_payment(session: AsyncSession, card_id: UUID) -> None:
    card = await session.get(Card, card_id)
    if card is not None and card.should_save_after_payment:
        saved_cards = await list_saved_cards(session, user_id=card.user_id)
        _move_token(card, _find_same_card(saved_cards, card) or card)


def _move_token(card: Card, saved_card: Card) -> None:
    """Save the token of the single-use `card` in `saved_card`, which can be the same row."""
    # An identical saved card keeps its id and takes the new token; purge_cards deletes the old one.
    saved_card.provider_token, card.provider_token = card.provider_token, saved_card.provider_token
    card.should_save_after_payment = False
    saved_card.state = CardState.SAVED
    saved_card.usable_until = None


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
        .values(
            user_id=None,
            state=CardState.REMOVED,
            usable_until=None,
            should_save_after_payment=False,
        )
    )


def _find_same_card(saved_cards: Sequence[Card], card: Card) -> Card | None:
    return next((other for other in saved_cards if _is_same_card(other, card)), None)


def _is_same_card(first: Card, second: Card) -> bool:
    return (
        first.brand == second.brand
        and first.last4 == second.last4
        and (first.exp_year, first.exp_month) == (second.exp_year, second.exp_month)
    )
