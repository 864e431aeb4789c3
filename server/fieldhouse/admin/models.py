from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, ForeignKey, Index, Table, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.auth.models import HashedToken, User
from fieldhouse.billing.models import Invoice, InvoiceLine, Refund
from fieldhouse.branches.models import Branch, BranchUpdate
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity
from fieldhouse.core.search import create_search_index
from fieldhouse.core.versioning import Versioned
from fieldhouse.households.models import Household, Person
from fieldhouse.households.search import HOUSEHOLD_SEARCH_COLUMNS, PERSON_SEARCH_COLUMNS
from fieldhouse.incidents.models import Incident
from fieldhouse.registrations.models import FormSignature, Registration
from fieldhouse.staff_tasks.models import Task

admin_account_branches = Table(
    "admin_account_branches",
    Base.metadata,
    Column("account_id", ForeignKey("admin_accounts.id", ondelete="CASCADE"), primary_key=True),
    Column("branch_id", ForeignKey("branches.id", ondelete="CASCADE"), primary_key=True),
)


class AdminRole(StrEnum):
    FRONT_DESK = "front_desk"
    PROGRAM_MANAGER = "program_manager"
    FINANCE = "finance"
    ADMINISTRATOR = "administrator"


class AdminAccount(Entity, Versioned):
    """A login for the back office. It needs no household, so an empty database can have one."""

    __tablename__ = "admin_accounts"
    __table_args__ = (CheckConstraint("email = lower(btrim(email))", name="normalized_email"),)

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[AdminRole]
    is_active: Mapped[bool] = mapped_column(default=True)
    # Covers future branches and the records that belong to no branch; `branches` is then ignored.
    has_all_branches: Mapped[bool] = mapped_column(default=False)

    branches: Mapped[list[Branch]] = relationship(
        secondary=admin_account_branches, order_by=Branch.name, lazy="raise"
    )

    def __str__(self) -> str:
        return self.name


class AdminSession(HashedToken):
    __tablename__ = "admin_sessions"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("admin_accounts.id", ondelete="CASCADE"), index=True
    )


# A literal, because a generic plan cannot match a parameter to the partial index.
HAS_UNREACHED_PERSONS = text("unreached_person_ids <> '{}'")


class AuditEntry(Entity):
    """One change or export in the back office. It names changed fields, never their values."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "branch_id", "created_at"),
        Index(
            "ix_audit_entries_unreached", "created_at", "id", postgresql_where=HAS_UNREACHED_PERSONS
        ),
    )

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("admin_accounts.id"))
    # When null, only admins of all branches see the entry.
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"))
    action: Mapped[str]
    details: Mapped[str] = mapped_column(default="")
    # The slug of the view that shows the record.
    view_slug: Mapped[str | None]
    record_id: Mapped[UUID | None] = mapped_column(index=True)
    record_label: Mapped[str] = mapped_column(default="")
    # The people whom the change affects and who have neither a login nor an address.
    unreached_person_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )

    account: Mapped[AdminAccount] = relationship(lazy="raise")
    branch: Mapped[Branch | None] = relationship(lazy="raise")

    def __str__(self) -> str:
        return self.action


AUDIT_SEARCH_COLUMNS = (AuditEntry.action, AuditEntry.record_label)
create_search_index("ix_audit_entries_search", AUDIT_SEARCH_COLUMNS)

# Only the back office searches and sorts these tables in these ways.
create_search_index("ix_households_search", HOUSEHOLD_SEARCH_COLUMNS)
create_search_index("ix_persons_search", PERSON_SEARCH_COLUMNS)
Index(None, Household.name, Household.id)
Index(None, Household.branch_id, Household.name, Household.id)
# A branch's list skips the other branches' people without reading their rows.
Index(
    None,
    Person.last_name,
    Person.first_name,
    Person.id,
    postgresql_include=["household_id", "removed_at"],
)
Index(None, Household.membership_status, Household.name, Household.id)
Index("ix_users_disabled", User.person_id, postgresql_where=~User.is_active)
Index("ix_users_invited", User.person_id, postgresql_where=User.password_hash.is_(None))
Index(None, BranchUpdate.posted_at)
Index(None, Incident.status, Incident.occurred_at)
Index(None, Task.status, Task.completed_at)
Index(None, Offering.ends_at)
Index(None, Offering.branch_id, Offering.ends_at, postgresql_include=["id"])
Index(
    "ix_offerings_cancelled", Offering.ends_at, postgresql_where=Offering.cancelled_at.is_not(None)
)
create_search_index("ix_branch_updates_search", [BranchUpdate.title])
create_search_index("ix_offerings_search", [Offering.title])
create_search_index("ix_occurrences_search", [Occurrence.instructor])
Index(None, Registration.created_at, Registration.id)
Index(None, Registration.state, Registration.created_at)
Index(None, FormSignature.sequence)
Index(None, Invoice.serial_number)
Index(None, Invoice.status, Invoice.serial_number)
Index(None, InvoiceLine.type)
Index(None, Refund.created_at, Refund.id)
Index(None, Refund.completed_at)
INVOICE_SEARCH_COLUMNS = (Invoice.number, Invoice.description)
create_search_index("ix_invoices_search", INVOICE_SEARCH_COLUMNS)
