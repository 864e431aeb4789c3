"""Record each move of a payment between invoices."""

import sqlalchemy as sa
from alembic import op

revision = "0048"
down_revision = "0047"

_REFERENCES = {
    "payment_id": "payments.id",
    "source_invoice_id": "invoices.id",
    "target_invoice_id": "invoices.id",
}


def upgrade() -> None:
    op.create_table(
        "payment_reallocations",
        sa.Column("id", sa.Integer(), sa.Identity(), primary_key=True),
        *(
            sa.Column(name, sa.Uuid(), sa.ForeignKey(target), nullable=False, index=True)
            for name, target in _REFERENCES.items()
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("payment_reallocations")
