"""Store registration and card states, and who created a registration."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"

SET_REGISTRATION_STATES = """
UPDATE registrations
SET state = CASE
        WHEN state = 'pending_payment' AND hold_expires_at IS NULL THEN 'charging'
        WHEN state = 'pending_payment' THEN 'held'
        WHEN waitlist_offer_expires_at IS NULL THEN 'waiting'
        ELSE 'offered'
    END,
    hold_expires_at = coalesce(hold_expires_at, suspended_hold_expires_at)
WHERE state IN ('pending_payment', 'waitlisted')
"""

RESTORE_REGISTRATION_STATUSES = """
UPDATE registrations
SET state = CASE WHEN state IN ('held', 'charging') THEN 'pending_payment' ELSE 'waitlisted' END,
    hold_expires_at = CASE WHEN state = 'held' THEN hold_expires_at END,
    suspended_hold_expires_at = CASE WHEN state = 'charging' THEN hold_expires_at END
WHERE state IN ('held', 'charging', 'waiting', 'offered')
"""


def upgrade() -> None:
    op.alter_column("registrations", "status", new_column_name="state")
    op.execute(
        "ALTER INDEX ix_registrations_status_created_at RENAME TO ix_registrations_state_created_at"
    )
    op.execute(
        "ALTER INDEX ix_registrations_offering_id_status_waitlist_sequence"
        " RENAME TO ix_registrations_offering_id_state_waitlist_sequence"
    )
    op.execute(SET_REGISTRATION_STATES)
    op.drop_column("registrations", "suspended_hold_expires_at")
    op.create_check_constraint(
        op.f("ck_registrations_hold_has_expiry"),
        "registrations",
        "(state IN ('held', 'charging')) = (hold_expires_at IS NOT NULL)",
    )
    op.create_check_constraint(
        op.f("ck_registrations_offer_has_expiry"),
        "registrations",
        "state <> 'offered' OR waitlist_offer_expires_at IS NOT NULL",
    )

    op.add_column(
        "registrations",
        sa.Column("created_by", sa.String(40), nullable=False, server_default="user"),
    )
    op.alter_column("registrations", "created_by", server_default=None)
    op.execute(
        "UPDATE registrations SET created_by = 'front_desk' WHERE created_by_user_id IS NULL"
    )

    op.add_column(
        "cards", sa.Column("state", sa.String(40), nullable=False, server_default="saved")
    )
    op.alter_column("cards", "state", server_default=None)
    # A removed card was stored like a single-use card past usable_until. Both are purged.
    op.execute("UPDATE cards SET state = 'single_use' WHERE usable_until IS NOT NULL")
    op.create_check_constraint(
        op.f("ck_cards_single_use_has_expiry"),
        "cards",
        "(state = 'single_use') = (usable_until IS NOT NULL)",
    )
    op.drop_index(op.f("ix_cards_usable_until"), table_name="cards")
    op.create_index(op.f("ix_cards_state"), "cards", ["state"])


def downgrade() -> None:
    op.drop_constraint(op.f("ck_cards_single_use_has_expiry"), "cards")
    op.execute("UPDATE cards SET usable_until = created_at WHERE state = 'removed'")
    op.drop_column("cards", "state")
    op.create_index(
        op.f("ix_cards_usable_until"),
        "cards",
        ["usable_until"],
        postgresql_where=sa.text("usable_until IS NOT NULL"),
    )

    op.drop_column("registrations", "created_by")
    op.drop_constraint(op.f("ck_registrations_offer_has_expiry"), "registrations")
    op.drop_constraint(op.f("ck_registrations_hold_has_expiry"), "registrations")
    op.add_column(
        "registrations", sa.Column("suspended_hold_expires_at", sa.DateTime(timezone=True))
    )
    op.execute(RESTORE_REGISTRATION_STATUSES)
    op.execute(
        "ALTER INDEX ix_registrations_offering_id_state_waitlist_sequence"
        " RENAME TO ix_registrations_offering_id_status_waitlist_sequence"
    )
    op.execute(
        "ALTER INDEX ix_registrations_state_created_at RENAME TO ix_registrations_status_created_at"
    )
    op.alter_column("registrations", "state", new_column_name="status")
