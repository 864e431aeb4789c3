"""Add price terms, promo codes, financial aid, line types, clerks and payment reversals."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0035"
down_revision = "0034"

STORE_AGREED_TERMS = """
UPDATE participants
SET agreed_terms = jsonb_build_object('unit_price_cents', registrations.agreed_price_cents)
FROM registrations
WHERE registrations.id = participants.registration_id AND agreed_price_cents IS NOT NULL
"""
RESTORE_AGREED_PRICES = """
UPDATE registrations SET agreed_price_cents = (agreed_terms ->> 'unit_price_cents')::integer
FROM participants WHERE participants.registration_id = registrations.id
"""
SET_REVENUE_CATEGORIES = """
UPDATE invoices SET revenue_category = CASE offerings.kind
    WHEN 'event' THEN 'events' WHEN 'rental' THEN 'rentals' ELSE offerings.category END
FROM registrations JOIN offerings ON offerings.id = registrations.offering_id
WHERE registrations.invoice_id = invoices.id
"""
SET_LINE_TYPES = """
UPDATE invoice_lines SET type = CASE
    WHEN amount_cents < 0 AND invoice_lines.description ~ '^(Withdrawal|Baja): ' THEN 'withdrawal'
    WHEN amount_cents < 0 THEN 'credit'
    WHEN revenue_category = 'other' THEN 'charge'
    WHEN person_id IS NOT NULL
        OR starts_with(invoice_lines.description, invoices.description || ': ') THEN 'spot'
    WHEN starts_with(invoice_lines.description, invoices.description || ' – ') THEN 'rental'
    WHEN revenue_category = 'rentals' AND invoice_lines.date = invoices.due_date THEN 'extra'
    ELSE 'charge' END
FROM invoices WHERE invoices.id = invoice_lines.invoice_id
"""
# Several renamed participants cannot be matched by name. Their lines have the same price per spot,
# so they are paired by size.
LINK_REMAINING_SPOT_LINES = """
WITH lines AS (
    SELECT id, invoice_id,
        row_number() OVER (PARTITION BY invoice_id ORDER BY amount_cents, id) AS position
    FROM invoice_lines WHERE type = 'spot' AND person_id IS NULL
), unlinked AS (
    SELECT invoice_id, person_id,
        row_number() OVER (PARTITION BY invoice_id ORDER BY quantity, color_index) AS position
    FROM participants
    JOIN registrations ON registrations.id = participants.registration_id
    JOIN persons ON persons.id = participants.person_id
    LEFT JOIN invoice_lines USING (invoice_id, person_id)
    WHERE invoice_id IN (SELECT invoice_id FROM lines) AND invoice_lines.id IS NULL
)
UPDATE invoice_lines SET person_id = unlinked.person_id
FROM lines JOIN unlinked USING (invoice_id, position) WHERE lines.id = invoice_lines.id
"""

CLERK_COLUMNS = (
    ("payments", "clerk_id"),
    ("payments", "reversal_clerk_id"),
    ("refunds", "clerk_id"),
    ("refunds", "payout_clerk_id"),
)


def upgrade() -> None:
    _create_discount_tables()
    _add_price_columns()
    _add_billing_columns()


def downgrade() -> None:
    op.add_column("registrations", sa.Column("agreed_price_cents", sa.Integer()))
    op.execute(RESTORE_AGREED_PRICES)
    op.execute("UPDATE payments SET status = 'failed' WHERE status = 'reversed'")
    for table_name, column_name in (
        *CLERK_COLUMNS,
        ("payments", "reversed_at"),
        ("payments", "reversal_reason"),
        ("invoice_lines", "type"),
        ("invoices", "revenue_category"),
        ("participants", "extra_ids"),
        ("participants", "agreed_terms"),
        ("registrations", "promo_code_id"),
        ("registrations", "promo_redemption_id"),
        ("offerings", "membership_prices"),
        ("offerings", "extras"),
        ("offerings", "sibling_discount_percent"),
        ("offerings", "deposit_cents"),
        ("offerings", "balance_due_days"),
        ("offerings", "is_childcare"),
    ):
        op.drop_column(table_name, column_name)
    for table_name in ("invoices", "payments"):
        op.alter_column(table_name, "household_id", nullable=False)
    op.drop_table("aid_grants")
    op.drop_table("promo_codes")


def _create_discount_tables() -> None:
    op.create_table(
        "promo_codes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("branch_id", sa.Uuid(), sa.ForeignKey("branches.id"), nullable=False, index=True),
        sa.Column("code", sa.Text(), nullable=False, unique=True),
        sa.Column("percent", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("offering_ids", ARRAY(sa.Uuid()), nullable=False),
        sa.Column("use_limit", sa.Integer()),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint(
            "(percent = 0) <> (amount_cents = 0)", name=op.f("ck_promo_codes_one_discount")
        ),
        sa.CheckConstraint("starts_on <= ends_on", name=op.f("ck_promo_codes_ordered_dates")),
    )
    op.create_table(
        "aid_grants",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "household_id", sa.Uuid(), sa.ForeignKey("households.id"), nullable=False, unique=True
        ),
        sa.Column("percent", sa.Integer(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint("percent BETWEEN 1 AND 100", name=op.f("ck_aid_grants_valid_percent")),
    )


def _add_price_columns() -> None:
    for column in (
        sa.Column("membership_prices", JSONB(), server_default="{}", nullable=False),
        sa.Column("extras", JSONB(), server_default="[]", nullable=False),
        sa.Column("sibling_discount_percent", sa.Integer(), server_default="0", nullable=False),
        sa.Column("deposit_cents", sa.Integer()),
        sa.Column("balance_due_days", sa.Integer()),
        sa.Column("is_childcare", sa.Boolean(), server_default="false", nullable=False),
    ):
        op.add_column("offerings", column)
    op.add_column(
        "registrations", sa.Column("promo_code_id", sa.Uuid(), sa.ForeignKey("promo_codes.id"))
    )
    op.add_column("registrations", sa.Column("promo_redemption_id", sa.Uuid()))
    op.create_index(
        op.f("ix_registrations_promo_code_id"),
        "registrations",
        ["promo_code_id"],
        postgresql_where=sa.text("promo_code_id IS NOT NULL"),
    )
    op.add_column(
        "participants",
        sa.Column("extra_ids", ARRAY(sa.Uuid()), server_default="{}", nullable=False),
    )
    op.add_column("participants", sa.Column("agreed_terms", JSONB()))
    op.execute(STORE_AGREED_TERMS)
    op.drop_column("registrations", "agreed_price_cents")


def _add_billing_columns() -> None:
    op.add_column(
        "invoices",
        sa.Column("revenue_category", sa.String(length=40), server_default="other", nullable=False),
    )
    op.add_column("invoice_lines", sa.Column("type", sa.String(length=40)))
    for statement in (SET_REVENUE_CATEGORIES, SET_LINE_TYPES, LINK_REMAINING_SPOT_LINES):
        op.execute(statement)
    op.alter_column("invoice_lines", "type", nullable=False)
    for table_name in ("invoices", "payments"):
        op.alter_column(table_name, "household_id", nullable=True)
    for table_name, column_name in CLERK_COLUMNS:
        op.add_column(
            table_name, sa.Column(column_name, sa.Uuid(), sa.ForeignKey("admin_accounts.id"))
        )
    op.add_column("payments", sa.Column("reversed_at", sa.DateTime(timezone=True)))
    op.add_column("payments", sa.Column("reversal_reason", sa.Text()))
    op.create_index(
        op.f("ix_payments_reversed_at"),
        "payments",
        ["reversed_at"],
        postgresql_where=sa.text("reversed_at IS NOT NULL"),
    )
