"""Create the center's legal details, and add an attachment to outbox messages."""

import sqlalchemy as sa
from alembic import op

revision = "0041"
down_revision = "0040"


def upgrade() -> None:
    op.create_table(
        "centers",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
    )
    op.create_index("uq_centers_single_row", "centers", [sa.text("(true)")], unique=True)
    op.add_column("outbox_messages", sa.Column("attachment_name", sa.Text()))
    op.add_column("outbox_messages", sa.Column("attachment_pdf", sa.LargeBinary()))


def downgrade() -> None:
    op.drop_column("outbox_messages", "attachment_pdf")
    op.drop_column("outbox_messages", "attachment_name")
    op.drop_table("centers")
