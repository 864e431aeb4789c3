"""Index invoices, refunds and registrations."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_index(
        "ix_invoices_search",
        "invoices",
        [
            sa.literal_column("fold_text(number)").label("number"),
            sa.literal_column("fold_text(description)").label("description"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"number": "gin_trgm_ops", "description": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_invoices_serial_number"), "invoices", ["serial_number"], unique=False)
    op.create_index(
        op.f("ix_invoices_status_serial_number"),
        "invoices",
        ["status", "serial_number"],
        unique=False,
    )
    op.create_index(op.f("ix_refunds_completed_at"), "refunds", ["completed_at"], unique=False)
    op.create_index(op.f("ix_refunds_created_at_id"), "refunds", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_registrations_created_at_id"), "registrations", ["created_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_registrations_created_at_id"), table_name="registrations")
    op.drop_index(op.f("ix_refunds_created_at_id"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_completed_at"), table_name="refunds")
    op.drop_index(op.f("ix_invoices_status_serial_number"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_serial_number"), table_name="invoices")
    op.drop_index(
        "ix_invoices_search",
        table_name="invoices",
        postgresql_using="gin",
        postgresql_ops={"number": "gin_trgm_ops", "description": "gin_trgm_ops"},
    )
