"""Create autopay consents, and add the columns for default cards, late charges and retries."""

import sqlalchemy as sa
from alembic import op

revision = "0036"
down_revision = "0035"


def upgrade() -> None:
    _extend_billing_tables()
    _create_consents()
    _create_collections()


def _extend_billing_tables() -> None:
    for name in ("should_save_after_payment", "is_preferred"):
        op.add_column(
            "cards", sa.Column(name, sa.Boolean(), server_default="false", nullable=False)
        )
    op.add_column("cards", sa.Column("expiry_warned_at", sa.DateTime(timezone=True)))
    op.create_index(op.f("ix_cards_exp_year_exp_month"), "cards", ["exp_year", "exp_month"])
    op.add_column("refunds", sa.Column("next_attempt_at", sa.DateTime(timezone=True)))
    op.add_column(
        "payments", sa.Column("origin", sa.String(40), server_default="member", nullable=False)
    )
    op.add_column("payments", sa.Column("card_id", sa.Uuid()))
    op.add_column("payments", sa.Column("lookup_until", sa.DateTime(timezone=True)))
    op.create_foreign_key(
        op.f("fk_payments_card_id"), "payments", "cards", ["card_id"], ["id"], ondelete="SET NULL"
    )
    for name in ("card_id", "lookup_until"):
        op.create_index(
            op.f(f"ix_payments_{name}"),
            "payments",
            [name],
            postgresql_where=sa.text(f"{name} IS NOT NULL"),
        )
    op.create_index(
        "ix_invoices_open_due_date",
        "invoices",
        ["due_date"],
        postgresql_where=sa.text("status = 'open'"),
    )
    # Each user's default is the saved card with the latest successful payment.
    op.execute(
        """
        UPDATE cards SET is_preferred = true WHERE id IN (
            SELECT DISTINCT ON (cards.user_id) cards.id
            FROM cards JOIN payments ON payments.user_id = cards.user_id
                AND payments.card_brand = cards.brand AND payments.card_last4 = cards.last4
            WHERE cards.state = 'saved' AND payments.status = 'succeeded'
            ORDER BY cards.user_id, payments.created_at DESC, cards.created_at DESC
        )
        """
    )


def _create_consents() -> None:
    op.create_table(
        "autopay_consents",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "household_id", sa.Uuid(), sa.ForeignKey("households.id"), nullable=False, index=True
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("card_id", sa.Uuid(), sa.ForeignKey("cards.id", ondelete="SET NULL"), index=True),
        sa.Column("scope", sa.String(40), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "uq_autopay_consents_dues",
        "autopay_consents",
        ["household_id"],
        unique=True,
        postgresql_where=sa.text("scope = 'dues' AND ended_at IS NULL"),
    )


def _create_collections() -> None:
    op.create_table(
        "invoice_collections",
        sa.Column(
            "invoice_id",
            sa.Uuid(),
            sa.ForeignKey("invoices.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "consent_id",
            sa.Uuid(),
            sa.ForeignKey("autopay_consents.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("announced_consent_id", sa.Uuid()),
        sa.Column("announced_due_date", sa.Date()),
        sa.Column("announced_cents", sa.Integer()),
        sa.Column("charge_date", sa.Date()),
        sa.Column("decline_count", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), sa.ForeignKey("payments.id", ondelete="SET NULL")),
        sa.Column("reminder_date", sa.Date()),
    )
    op.create_index(
        op.f("ix_invoice_collections_payment_id"),
        "invoice_collections",
        ["payment_id"],
        postgresql_where=sa.text("payment_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("invoice_collections")
    op.drop_table("autopay_consents")
    op.drop_index("ix_invoices_open_due_date")
    op.drop_index(op.f("ix_cards_exp_year_exp_month"))
    op.drop_column("refunds", "next_attempt_at")
    for name in ("origin", "card_id", "lookup_until"):
        op.drop_column("payments", name)
    for name in ("should_save_after_payment", "is_preferred", "expiry_warned_at"):
        op.drop_column("cards", name)
