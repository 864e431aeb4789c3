"""Add the audiences of announcements, and unsubscription from branch-wide mail."""

import sqlalchemy as sa
from alembic import op

revision = "0050"
down_revision = "0049"


def upgrade() -> None:
    for column in (
        sa.Column("audience_kind", sa.String(40), server_default="roster", nullable=False),
        sa.Column("audience_name", sa.Text(), server_default="", nullable=False),
        sa.Column("spanish_subject", sa.Text(), server_default="", nullable=False),
        sa.Column("update_id", sa.Uuid(), sa.ForeignKey("branch_updates.id", ondelete="SET NULL")),
        sa.Column("is_pending", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("batch_cursor", sa.Uuid()),
        sa.Column("unsubscribed_count", sa.Integer(), server_default="0", nullable=False),
    ):
        op.add_column("announcements", column)
    op.create_index(op.f("ix_announcements_update_id"), "announcements", ["update_id"], unique=True)
    op.create_index(
        "ix_announcements_pending",
        "announcements",
        ["sent_at"],
        postgresql_where=sa.text("is_pending"),
    )
    op.add_column("outbox_messages", sa.Column("unsubscribe_url", sa.Text()))
    op.create_table(
        "unsubscriptions",
        sa.Column("address_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("address_hash", name=op.f("pk_unsubscriptions")),
    )


def downgrade() -> None:
    op.drop_table("unsubscriptions")
    op.drop_column("outbox_messages", "unsubscribe_url")
    for column_name in (
        "audience_kind",
        "audience_name",
        "spanish_subject",
        "update_id",
        "is_pending",
        "batch_cursor",
        "unsubscribed_count",
    ):
        op.drop_column("announcements", column_name)
