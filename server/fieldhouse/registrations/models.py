from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    Uuid,
    case,
    false,
    text,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, WriteOnlyMapped, mapped_column, relationship

from fieldhouse.auth.actor import ActorKind
from fieldhouse.auth.models import User
from fieldhouse.billing.models import Invoice
from fieldhouse.catalog.form_models import FormVersion
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity, create_enum_type
from fieldhouse.households.models import Household, Person
from fieldhouse.pricing.calculation import PriceTerms
from fieldhouse.pricing.models import PriceTermsType
from fieldhouse.pricing.quotes import ParticipantPrice, build_agreed_price
from fieldhouse.registrations.mixins import RegistrationMixin
from fieldhouse.registrations.states import STATUS_BY_STATE, RegistrationState, RegistrationStatus


class SkipReason(StrEnum):
    INELIGIBLE = "ineligible"
    PARTIAL_OFFER_DECLINED = "partial_offer_declined"


class Order(Entity):
    """Registrations that share one hold, one wizard and one payment."""

    __tablename__ = "orders"

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"), index=True)
    # The end of the latest hold. A registration that is held before then expires with it.
    hold_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Registration(RegistrationMixin, Entity):
    """Take and free spots only under the offering's lock. Change the state with set_state."""

    __tablename__ = "registrations"
    __table_args__ = (
        CheckConstraint("spot_count > 0", name="positive_spot_count"),
        CheckConstraint(
            "(state IN ('held', 'charging')) = (hold_expires_at IS NOT NULL)",
            name="hold_has_expiry",
        ),
        CheckConstraint(
            "state <> 'offered' OR waitlist_offer_expires_at IS NOT NULL", name="offer_has_expiry"
        ),
        Index(None, "offering_id", "state", "waitlist_sequence"),
        Index(None, "promo_code_id", postgresql_where=text("promo_code_id IS NOT NULL")),
        Index("ix_registrations_planned", "offering_id", postgresql_where=text("is_planned")),
        Index(
            None, "transferred_from_id", postgresql_where=text("transferred_from_id IS NOT NULL")
        ),
        Index(None, "hold_expires_at", postgresql_where=text("hold_expires_at IS NOT NULL")),
        Index(
            "ix_registrations_waitlisted",
            "offering_id",
            postgresql_where=text("waitlist_sequence IS NOT NULL"),
        ),
        Index(
            "ix_registrations_unconfirmed",
            "offering_id",
            postgresql_where=text("state <> 'confirmed'"),
            postgresql_include=["id"],
        ),
    )

    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"))
    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"), index=True)
    # Null for a class booking and a rental, which have no checkout. Joining needs the order's lock.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    created_by: Mapped[ActorKind]
    # Set when created_by is USER.
    created_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    state: Mapped[RegistrationState]
    # The value of `state` before the offering was cancelled, from which its roster is built.
    state_at_offering_cancellation: Mapped[RegistrationState | None]
    # The sum of the participants' quantities.
    spot_count: Mapped[int]
    hold_expires_at: Mapped[datetime | None]
    # Orders the offering's waitlist; positions are derived from it.
    waitlist_sequence: Mapped[int | None]
    # A hold that came from an offer keeps this and waitlist_sequence.
    waitlist_offer_expires_at: Mapped[datetime | None]
    # The size of a partial offer, which is less than spot_count.
    offered_spot_count: Mapped[int | None]
    # Why the entry was skipped for the spots released last. Newly released spots reset it.
    skip_reason: Mapped[SkipReason | None]
    # The id of the overlapping registration that the household was last warned of.
    reported_overlap_id: Mapped[UUID | None]
    # When a promotion confirmed the entry without an offer.
    promoted_at: Mapped[datetime | None]
    # The code that was entered, whether or not it covers this offering.
    promo_code_id: Mapped[UUID | None] = mapped_column(ForeignKey("promo_codes.id"))
    # Shared by the registrations that one use of the code discounted.
    promo_redemption_id: Mapped[UUID | None]
    # Whether this is a draft that was saved before registration opened.
    is_planned: Mapped[bool] = mapped_column(default=False, server_default=false())
    # When the household was told that the registration of a planned draft has opened.
    opening_reported_at: Mapped[datetime | None]
    # The registration that the only participant leaves when this one is confirmed.
    transferred_from_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("registrations.id", ondelete="SET NULL")
    )
    # A draft invoice until the purchase is confirmed.
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Resolves without a query once the session has loaded or locked the offering.
    offering: Mapped[Offering] = relationship(lazy="raise_on_sql")
    household: Mapped[Household] = relationship(lazy="raise")
    order: Mapped[Order | None] = relationship(lazy="raise")
    invoice: Mapped[Invoice | None] = relationship(lazy="raise")
    participants: Mapped[list["Participant"]] = relationship(
        cascade="all, delete-orphan", lazy="raise"
    )
    past_enrollments: WriteOnlyMapped["PastEnrollment"] = relationship(passive_deletes=True)

    @hybrid_property
    def status(self) -> RegistrationStatus:
        """The API's status for `state`. No index covers it, so filter large tables by `state`."""
        return STATUS_BY_STATE[self.state]

    @status.inplace.expression
    @classmethod
    def _build_status_expression(cls) -> ColumnElement[Any]:
        status = case(STATUS_BY_STATE, value=cls.state)
        return type_coerce(status, create_enum_type(RegistrationStatus))

    @property
    def reserved_spot_count(self) -> int:
        """The spots that the registration takes while it is confirmed, held or offered."""
        return self.offered_spot_count or self.spot_count

    @property
    def sorted_participants(self) -> list["Participant"]:
        """The participants in household order. Their persons must be loaded."""
        return sorted(self.participants, key=lambda participant: participant.person.color_index)

    def __str__(self) -> str:
        return self.offering.title


class Participant(Base):
    __tablename__ = "participants"
    __table_args__ = (
        CheckConstraint("quantity > 0", name="positive_quantity"),
        Index(None, "offering_id", "person_id"),
        Index(
            "uq_participants_active_person",
            "offering_id",
            "person_id",
            unique=True,
            postgresql_where=text("is_active AND NOT is_additional"),
        ),
    )

    registration_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrations.id", ondelete="CASCADE"), primary_key=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True, index=True)
    # The number of tickets for an event, otherwise 1.
    quantity: Mapped[int]
    # offering_id and is_active are denormalized from Registration for the unique index.
    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"))
    is_active: Mapped[bool]
    # When the spot was confirmed. On a confirmed registration, null means from the first date.
    enrolled_at: Mapped[datetime | None]
    # The chosen ids among Offering.extras.
    extra_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    # Stored at checkout. Null before it, and for a booking that needed none.
    agreed_terms: Mapped[PriceTerms | None] = mapped_column(PriceTermsType)
    # Whether these tickets may add to those that the person has in another registration.
    is_additional: Mapped[bool] = mapped_column(default=False, server_default=false())

    person: Mapped[Person] = relationship(lazy="raise")

    @property
    def agreed_price(self) -> ParticipantPrice:
        """`person` must be loaded."""
        return build_agreed_price(self.person, self.quantity, self.agreed_terms)

    @property
    def extra_names(self) -> list[str]:
        """The extras that were bought."""
        return [extra.name for extra in self.agreed_terms.extras] if self.agreed_terms else []


class PastEnrollment(Entity):
    """A period in which a person had a confirmed spot. It keeps them on that period's rosters."""

    __tablename__ = "past_enrollments"

    registration_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrations.id", ondelete="CASCADE"), index=True
    )
    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"), index=True)
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"))
    enrolled_at: Mapped[datetime | None]
    ended_at: Mapped[datetime]


class FormSignature(Entity):
    """A signed form with its answers. It is never updated: a correction is a new row."""

    __tablename__ = "form_signatures"

    # Orders the signatures of one person and form version; the highest applies.
    sequence: Mapped[int] = mapped_column(Identity())
    registration_id: Mapped[UUID] = mapped_column(ForeignKey("registrations.id"), index=True)
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    form_version_id: Mapped[UUID] = mapped_column(ForeignKey("form_versions.id"), index=True)
    # By question id.
    answers: Mapped[dict[str, str | bool]] = mapped_column(JSONB)
    signed_name: Mapped[str]
    signed_by_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    signed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The admin who recorded a signature on paper.
    clerk_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_accounts.id"))

    registration: Mapped[Registration] = relationship(lazy="raise")
    person: Mapped[Person] = relationship(lazy="raise")
    form_version: Mapped[FormVersion] = relationship(lazy="raise")
    signed_by_user: Mapped[User | None] = relationship(lazy="raise")

    def __str__(self) -> str:
        return f"Signed by {self.signed_name}"


class HealthConfirmation(Base):
    """Records that a participant's health details were reviewed for a registration."""

    __tablename__ = "health_confirmations"

    registration_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrations.id", ondelete="CASCADE"), primary_key=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True)
    confirmed_at: Mapped[datetime] = mapped_column(default=get_current_time)
