"""Create membership dues and visits."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0039"
down_revision = "0038"


def upgrade() -> None:
    op.create_table(
        "membership_prices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_type_id", sa.Uuid(), nullable=False),
        sa.Column("effective_on", sa.Date(), nullable=False),
        sa.Column(
            "interval",
            sa.String(40),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("joining_fee_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "amount_cents >= 0 AND joining_fee_cents >= 0",
            name=op.f("ck_membership_prices_valid_amounts"),
        ),
        sa.ForeignKeyConstraint(
            ["membership_type_id"],
            ["membership_types.id"],
            name=op.f("fk_membership_prices_membership_type_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_membership_prices")),
        sa.UniqueConstraint(
            "membership_type_id",
            "effective_on",
            name=op.f("uq_membership_prices_membership_type_id_effective_on"),
        ),
    )
    op.create_table(
        "membership_terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column(
            "origin",
            sa.String(40),
            nullable=False,
        ),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_membership_terms_household_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_membership_terms")),
    )
    op.create_index(op.f("ix_membership_terms_household_id"), "membership_terms", ["household_id"])
    op.create_index(
        "uq_membership_terms_open",
        "membership_terms",
        ["household_id"],
        unique=True,
        postgresql_where=sa.text("ends_on IS NULL"),
    )
    op.create_table(
        "subscriptions",
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("is_billed", sa.Boolean(), nullable=False),
        sa.Column("next_period_on", sa.Date(), nullable=True),
        sa.Column("anchor_day", sa.Integer(), nullable=False),
        sa.Column("next_type_id", sa.Uuid(), nullable=True),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("hold_starts_on", sa.Date(), nullable=True),
        sa.Column("hold_month_count", sa.Integer(), nullable=False),
        sa.Column("held_months", postgresql.ARRAY(sa.Date()), server_default="{}", nullable=False),
        sa.Column("next_event_on", sa.Date(), nullable=True),
        sa.Column("needs_price_notice", sa.Boolean(), nullable=False),
        sa.Column("needs_booking_review", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_subscriptions_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["next_type_id"], ["membership_types.id"], name=op.f("fk_subscriptions_next_type_id")
        ),
        sa.PrimaryKeyConstraint("household_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        "ix_subscriptions_booking_review",
        "subscriptions",
        ["household_id"],
        postgresql_where=sa.text("needs_booking_review"),
    )
    op.create_index(op.f("ix_subscriptions_next_event_on"), "subscriptions", ["next_event_on"])
    op.create_index(
        "ix_subscriptions_price_notice",
        "subscriptions",
        ["household_id"],
        postgresql_where=sa.text("needs_price_notice"),
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column("visited_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "person_id IS NULL OR guest_name IS NULL", name=op.f("ck_visits_member_or_guest")
        ),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_visits_branch_id")),
        sa.ForeignKeyConstraint(["person_id"], ["persons.id"], name=op.f("fk_visits_person_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(op.f("ix_visits_branch_id_visited_at"), "visits", ["branch_id", "visited_at"])
    op.create_index(op.f("ix_visits_person_id_visited_at"), "visits", ["person_id", "visited_at"])
    op.create_table(
        "dues_periods",
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"], ["households.id"], name=op.f("fk_dues_periods_household_id")
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_dues_periods_invoice_id")
        ),
        sa.PrimaryKeyConstraint("household_id", "starts_on", name=op.f("pk_dues_periods")),
        sa.UniqueConstraint("invoice_id", name=op.f("uq_dues_periods_invoice_id")),
    )
    op.add_column(
        "branches", sa.Column("dues_grace_days", sa.Integer(), server_default="30", nullable=False)
    )
    op.add_column(
        "branches", sa.Column("max_hold_months", sa.Integer(), server_default="3", nullable=False)
    )
    op.add_column(
        "outbox_messages",
        sa.Column("is_bulk", sa.Boolean(), server_default="false", nullable=False),
    )
    op.drop_index(op.f("ix_outbox_messages_next_attempt_at"), table_name="outbox_messages")
    op.create_index(
        op.f("ix_outbox_messages_is_bulk_next_attempt_at"),
        "outbox_messages",
        ["is_bulk", "next_attempt_at"],
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_outbox_messages_is_bulk_next_attempt_at"), table_name="outbox_messages")
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
    )
    op.drop_column("outbox_messages", "is_bulk")
    op.drop_column("branches", "max_hold_months")
    op.drop_column("branches", "dues_grace_days")
    op.drop_table("dues_periods")
    op.drop_table("visits")
    op.drop_table("subscriptions")
    op.drop_table("membership_terms")
    op.drop_table("membership_prices")
